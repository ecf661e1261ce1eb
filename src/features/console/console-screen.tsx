import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '../../components/banner';
import { IconButton } from '../../components/icon-button';
import { InlineMessage } from '../../components/inline-message';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { useToast } from '../../components/toast';
import { ConnectionBanner } from '../connection/connection-banner';
import { useIsHttpControl } from '../connection/use-is-http-control';
import { useServices, useSession } from '../runtime/runtime-context';
import { useIsConnected } from '../runtime/use-client-state';
import { useSelectedState } from '../runtime/use-observable';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { CommandBar } from './command-bar';
import { formatLog } from './format-log';
import { LogList } from './log-list';

function ConsoleHeader({ onClear }: { onClear: () => void }): ReactElement {
  const router = useRouter();
  const showToast = useToast();
  const { copyText } = useServices();
  const { trafficLog } = useSession().client;
  const isEmpty = useSelectedState(trafficLog, (entries) => entries.length === 0);
  const copyLog = (): void =>
    void copyText(formatLog(trafficLog.getState())).then(
      () => showToast({ message: 'Log copied.', tone: 'success' }),
      () => showToast({ message: 'The log couldn’t be copied. Try again.', tone: 'danger' }),
    );
  return (
    <CompactHeader
      title="Console"
      onBack={() => router.back()}
      action={{ label: 'Clear', onPress: onClear, isDisabled: isEmpty }}
    >
      <IconButton
        icon={Copy}
        label="Copy log"
        variant="plain"
        iconSize={20}
        iconColor={isEmpty ? 'textPrimary' : 'accentText'}
        isDisabled={isEmpty}
        onPress={copyLog}
      />
    </CompactHeader>
  );
}

function ReceiverConsole(): ReactElement {
  const { client, volumeSupervisor } = useSession();
  const isConnected = useIsConnected();
  const isHttpControl = useIsHttpControl();
  const [isFollowing, setIsFollowing] = useState(true);
  useEffect(() => volumeSupervisor.guard.pauseGuard(), [volumeSupervisor]);

  const clearLog = (): void => {
    client.trafficLog.clearEntries();
    setIsFollowing(true);
  };
  return (
    <Screen
      isScrollable={false}
      header={<ConsoleHeader onClear={clearLog} />}
      footer={
        <CommandBar canSend={isConnected && !isHttpControl} onSent={() => setIsFollowing(true)} />
      }
    >
      <InlineMessage tone="warning" message="Your volume limit doesn’t apply here." />
      <ConnectionBanner />
      {isHttpControl && (
        <Banner
          tone="warning"
          icon={MonitorSmartphone}
          title="Commands can’t be sent"
          message="Another app is controlling the receiver."
        />
      )}
      <LogList isFollowing={isFollowing} onFollowingChange={setIsFollowing} />
    </Screen>
  );
}

/** A typed command and the history belong to one receiver. */
export function ConsoleScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <ReceiverConsole />
    </ResetOnReceiverSwitch>
  );
}
