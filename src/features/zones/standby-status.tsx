import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { StatusView } from '../../components/status-view';
import { useClientState } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';

/** True while connected to a main zone that is off or does not accept commands yet. */
export function useIsInStandby(): boolean {
  return useClientState(
    ({ connection, displayed, isTurningOn }) =>
      connection.status === 'connected' && (displayed.zones.main.power === false || isTurningOn),
  );
}

/** Replaces a sheet's controls while `useIsInStandby()` is true. */
export function StandbyStatus({ message }: { message: string }): ReactElement {
  const executeAction = useExecuteAction();
  const isOff = useClientState(({ displayed }) => displayed.zones.main.power === false);
  const turnOn = (): void => void executeAction({ type: 'setPower', zone: 'main', isOn: true });
  return (
    <StatusView
      isCompact
      icon={Power}
      isPulsing={!isOff}
      title={isOff ? 'In standby' : 'Turning on…'}
      message={isOff ? message : 'This takes a few seconds.'}
      action={isOff ? { label: 'Turn on', onPress: turnOn } : undefined}
    />
  );
}
