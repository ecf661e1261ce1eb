import type { ReactElement } from 'react';

import { PowerButton } from '../../components/power-button';
import type { ZoneId } from '../../domain/zones';
import { useServices } from '../runtime/runtime-context';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';

interface ZonePowerButtonProps {
  zone: ZoneId;
  label?: string;
}

/** Renders nothing on a receiver that does not answer power commands. */
export function ZonePowerButton({ zone, label }: ZonePowerButtonProps): ReactElement | null {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const hasPower = useReceiver((receiver) => receiver.capabilities.hasPower);
  const isOn = useDisplayedState((state) => state.zones[zone].power === true);
  if (!hasPower) return null;

  function setPower(newIsOn: boolean): void {
    haptics.playStep();
    void executeAction({ type: 'setPower', zone, isOn: newIsOn });
  }

  return <PowerButton label={label} isOn={isOn} isDisabled={!isConnected} onChange={setPower} />;
}
