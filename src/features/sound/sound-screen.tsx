import { router, useFocusEffect } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { canCaptureSoundSnapshot } from '../../domain/sound-snapshot';
import type { StateKey } from '../../protocol/control/queries';
import { ConnectionBanner, useHasConnectionFailed } from '../connection/connection-banner';
import { useSession } from '../runtime/runtime-context';
import { useReceiver } from '../runtime/use-stored';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { ChannelLevels } from './channel-levels';
import { SETTING_SECTIONS } from './setting-presentation';
import { SettingRow } from './setting-row';
import { SoundFavorites } from './sound-favorites';
import { SoundStatusView } from './sound-status-view';
import { SoundTools } from './sound-tools';
import { hasSoundValues, useSoundStatus } from './use-sound-status';

/** The probe that follows power-on reaches the settings within this time. */
const PROBE_TIMEOUT_MS = 3_000;

/** The receiver does not report every change that is made in its own menu. */
function useRefreshOnFocus(): void {
  const { client, record } = useSession();
  useFocusEffect(
    useCallback(() => {
      const { settingIds, hasChannelTrims } = record.getReceiver().capabilities;
      const keys = settingIds.map((settingId): StateKey => `setting.${settingId}`);
      if (hasChannelTrims) keys.push('channelTrims');
      if (settingIds.includes('diracSlot')) keys.push('diracSlots');
      client.refreshValues(keys);
    }, [client, record]),
  );
}

function SettingSection({ title }: { title: keyof typeof SETTING_SECTIONS }): ReactElement | null {
  const settingIds = useReceiver(({ capabilities }) =>
    SETTING_SECTIONS[title].filter((settingId) => capabilities.settingIds.includes(settingId)),
  );
  if (settingIds.length === 0) return null;
  return (
    <ListSection header={title}>
      {settingIds.map((settingId) => (
        <SettingRow key={settingId} settingId={settingId} />
      ))}
    </ListSection>
  );
}

/** An unsupported query is silent, so only a timeout shows that no setting will be reported. */
function NoSettingsView(): ReactElement {
  const name = useReceiver((receiver) => receiver.name);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), PROBE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!hasTimedOut) return <SoundStatusView status="loading" />;
  return (
    <StatusView
      isCompact
      isCentered
      icon={SlidersHorizontal}
      color="textSecondary"
      title="Nothing to adjust here"
      message={`${name} offers no sound settings over the network. Use its own menu or remote.`}
    />
  );
}

function SoundControls(): ReactElement {
  const capabilities = useReceiver((receiver) => receiver.capabilities);
  if (capabilities.settingIds.length === 0 && !capabilities.hasChannelTrims) {
    return <NoSettingsView />;
  }
  return (
    <>
      {canCaptureSoundSnapshot(capabilities) && <SoundFavorites />}
      <SettingSection title="Audyssey" />
      <SettingSection title="Dirac Live" />
      {capabilities.hasChannelTrims && <ChannelLevels />}
      <SettingSection title="Tone" />
      <SettingSection title="Speakers" />
      <SettingSection title="Receiver" />
    </>
  );
}

export function SoundScreen(): ReactElement {
  const status = useSoundStatus();
  const hasConnectionFailed = useHasConnectionFailed();
  useRefreshOnFocus();
  return (
    <Screen
      header={<CompactHeader title="Sound" onBack={() => router.back()} />}
      footer={hasConnectionFailed ? <ConnectionBanner /> : undefined}
    >
      <ResetOnReceiverSwitch>
        {hasSoundValues(status) ? <SoundControls /> : <SoundStatusView status={status} />}
      </ResetOnReceiverSwitch>
      <SoundTools />
    </Screen>
  );
}
