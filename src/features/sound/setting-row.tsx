import { type ReactElement, useState } from 'react';

import { ActionMenu } from '../../components/action-menu';
import { ListRow } from '../../components/list-row';
import { Stepper } from '../../components/stepper';
import { SwitchRow } from '../../components/switch-row';
import {
  type ChoiceSetting,
  getLevelRange,
  type LevelSetting,
  RECEIVER_SETTINGS,
  type SettingDefinition,
  type SettingId,
  type SettingValue,
} from '../../domain/receiver-settings';
import { getSettingBlockReason } from '../../domain/setting-blockers';
import { useServices } from '../runtime/runtime-context';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';
import {
  formatLevel,
  getOptionLabel,
  getSettingTitle,
  isSwitchSetting,
  listSettingOptions,
  SETTING_DESCRIPTIONS,
} from './setting-presentation';

const UNKNOWN_VALUE_TEXT = '–';

interface ControlProps<Setting> {
  settingId: SettingId;
  setting: Setting;
  /** Undefined until the receiver has reported it. */
  value: SettingValue | undefined;
  title: string;
  isDisabled: boolean;
  disabledReason: string | undefined;
  onChange: (value: SettingValue) => void;
}

function ChoiceRow({
  settingId,
  setting,
  value,
  onChange,
  ...rowProps
}: ControlProps<ChoiceSetting>): ReactElement {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const options = useDisplayedState(({ diracSlots }) => listSettingOptions(setting, diracSlots));
  return (
    <>
      <ListRow
        {...rowProps}
        value={value === undefined ? UNKNOWN_VALUE_TEXT : getOptionLabel(options, value)}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={setting.label}
        message={SETTING_DESCRIPTIONS[settingId]}
        items={options.map((option) => ({
          label: option.label,
          isChecked: option.value === value,
          disabledReason: option.isEmpty ? 'No filter in this slot' : undefined,
          onPress: () => {
            if (option.value !== value) onChange(option.value);
          },
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

function LevelRow({
  setting,
  value,
  onChange,
  ...rowProps
}: Omit<ControlProps<LevelSetting>, 'settingId'>): ReactElement {
  const { haptics } = useServices();
  const hasDbScale = useReceiver(({ capabilities }) => capabilities.hasDbScale);
  const valueTexts =
    typeof value === 'number'
      ? formatLevel(setting, value)
      : { valueText: UNKNOWN_VALUE_TEXT, spokenValue: 'unknown' };
  // Beside a stepper, the reason would wrap to four lines.
  if (rowProps.disabledReason !== undefined) {
    return <ListRow {...rowProps} value={valueTexts.valueText} />;
  }
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Stepper
          {...valueTexts}
          label={rowProps.title}
          value={typeof value === 'number' ? value : setting.min}
          {...getLevelRange(setting, hasDbScale)}
          isDisabled={rowProps.isDisabled}
          onChange={(level) => {
            haptics.playStep();
            onChange(level);
          }}
        />
      }
    />
  );
}

/** The control for any entry of `RECEIVER_SETTINGS`: a stepper, a switch or a menu. */
export function SettingRow({ settingId }: { settingId: SettingId }): ReactElement {
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const value = useDisplayedState((state) => state.settings[settingId]);
  const blockReason = useDisplayedState((state) => getSettingBlockReason(settingId, state));
  const title = useReceiver(({ profileId }) => getSettingTitle(settingId, profileId));
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  const rowProps = {
    title,
    isDisabled: !isConnected || value === undefined || blockReason !== null,
    disabledReason: blockReason ?? undefined,
  };
  const setValue = (newValue: SettingValue): void =>
    void executeAction({ type: 'setSetting', settingId, value: newValue });
  const controlProps = { ...rowProps, value, onChange: setValue };

  if (setting.type === 'level') return <LevelRow {...controlProps} setting={setting} />;
  if (!isSwitchSetting(setting))
    return <ChoiceRow {...controlProps} settingId={settingId} setting={setting} />;
  return (
    <SwitchRow
      {...rowProps}
      subtitle={SETTING_DESCRIPTIONS[settingId]}
      isOn={value === 'ON'}
      onChange={(isOn) => setValue(isOn ? 'ON' : 'OFF')}
    />
  );
}
