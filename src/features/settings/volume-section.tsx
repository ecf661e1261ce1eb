import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/circle-gauge';
import Hash from 'lucide-react-native/icons/hash';
import Moon from 'lucide-react-native/icons/moon';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { SegmentedControl } from '../../components/segmented-control';
import { SwitchRow } from '../../components/switch-row';
import { hasNightRange } from '../../domain/night-mode';
import { DB_SCALE_MAX_RAW } from '../../domain/volume';
import { formatVolume } from '../../domain/volume-format';
import { getPreferences, updatePreferences } from '../../storage/preferences';
import { useRuntime } from '../runtime/runtime-context';
import { useExecuteAction } from '../runtime/use-execute-action';
import {
  useIsNightModeActive,
  usePreference,
  useReceiver,
  useStored,
  useVolumeUnit,
} from '../runtime/use-stored';
import { formatMinuteOfDay, formatNightRange, getNextSwitchMinute } from './night-schedule-text';
import { useIs24HourClock } from './use-is-24-hour-clock';
import { useCeilings, useLimitOwnerName, useNightSchedule } from './use-limit-settings';

const CONTROL_STYLE_OPTIONS = [
  { value: 'dial', label: 'Dial' },
  { value: 'fader', label: 'Fader' },
] as const;

const VOLUME_UNIT_OPTIONS = [
  { value: 'db', label: 'dB' },
  { value: 'raw', label: `0–${DB_SCALE_MAX_RAW}` },
] as const;

function NightModeRow(): ReactElement {
  const executeAction = useExecuteAction();
  const isActive = useIsNightModeActive();
  const is24HourClock = useIs24HourClock();
  const switchMinute = useStored((store) => getNextSwitchMinute(getPreferences(store), Date.now()));
  return (
    <SwitchRow
      title="Night Mode"
      subtitle={
        switchMinute === null
          ? undefined
          : `${isActive ? 'On' : 'Off'} until ${formatMinuteOfDay(switchMinute, is24HourClock)}`
      }
      icon={Moon}
      iconColor={isActive ? 'nightModeAccent' : undefined}
      isOn={isActive}
      onChange={(isOn) => void executeAction({ type: 'setNightMode', isOn })}
    />
  );
}

function LimitRows(): ReactElement {
  const { ceilingRaw, nightCeilingRaw } = useCeilings();
  const unit = useVolumeUnit();
  const ownerName = useLimitOwnerName();
  const schedule = useNightSchedule();
  const is24HourClock = useIs24HourClock();
  const scheduleText = hasNightRange(schedule)
    ? formatNightRange(schedule, is24HourClock)
    : 'No schedule';
  return (
    <>
      <ListRow
        title="Volume limit"
        subtitle={ownerName}
        value={formatVolume(ceilingRaw, unit)}
        icon={ShieldCheck}
        onPress={() => router.navigate('/volume-limit')}
      />
      <NightModeRow />
      <ListRow
        title="Night limit"
        subtitle={[ownerName, scheduleText].filter(Boolean).join('\n')}
        value={formatVolume(nightCeilingRaw, unit)}
        icon={Volume1}
        onPress={() => router.navigate('/night-mode')}
      />
    </>
  );
}

export function VolumeSection(): ReactElement {
  const { store } = useRuntime();
  const hasSeveralReceivers = useLimitOwnerName() !== undefined;
  const hasDbScale = useReceiver((receiver) => receiver.capabilities.hasDbScale);
  const isVolumeGuardOn = usePreference('isVolumeGuardOn');
  const controlStyle = usePreference('controlStyle');
  const volumeUnit = usePreference('volumeUnit');
  return (
    <ListSection
      header="Volume"
      footer={
        hasSeveralReceivers
          ? 'Each receiver has its own two limits. To set another receiver’s, switch to it on Home.'
          : undefined
      }
    >
      <LimitRows />
      <SwitchRow
        title="Volume Guard"
        subtitle="Lowers any volume above the limit while the app is open"
        icon={ShieldAlert}
        isOn={isVolumeGuardOn}
        onChange={(isOn) => updatePreferences(store, { isVolumeGuardOn: isOn })}
      />
      <ListRow
        title="Control"
        icon={Gauge}
        accessory={
          <SegmentedControl
            label="Volume control"
            options={CONTROL_STYLE_OPTIONS}
            value={controlStyle}
            onChange={(value) => updatePreferences(store, { controlStyle: value })}
            isInline
          />
        }
      />
      {hasDbScale && (
        <ListRow
          title="Display"
          icon={Hash}
          accessory={
            <SegmentedControl
              label="Volume display"
              options={VOLUME_UNIT_OPTIONS}
              value={volumeUnit}
              onChange={(value) => updatePreferences(store, { volumeUnit: value })}
              isInline
            />
          }
        />
      )}
    </ListSection>
  );
}
