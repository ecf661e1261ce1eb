import { type ReactElement, useState } from 'react';

import { ListRow } from '../../src/components/list-row';
import { ListSection } from '../../src/components/list-section';
import { SwitchRow } from '../../src/components/switch-row';
import { NO_FAULTS, type SimulatorFaults } from '../../src/demo/simulator-faults';
import { CONTROL_PORT } from '../../src/domain/network';
import { useObservable } from '../../src/features/runtime/use-observable';
import type { StandIns } from '../stand-ins/stand-ins';

const LIVING_ROOM_HOSTS = ['192.168.1.42', '192.168.1.77'];

export function NetworkSection({ standIns }: { standIns: StandIns }): ReactElement {
  const { network, livingRoom, study } = standIns;
  const conditions = useObservable(network.conditions);
  const isForeground = useObservable(standIns.isForeground);
  const [faults, setFaults] = useState(NO_FAULTS);

  const applyFaults = (changedFaults: Partial<SimulatorFaults>): void => {
    setFaults({ ...faults, ...changedFaults });
    for (const receiver of [livingRoom, study]) {
      receiver.setFaults(changedFaults);
      if (changedFaults.isControlPortRefused) receiver.closeConnections(CONTROL_PORT);
    }
  };
  const moveLivingRoom = (): void => {
    const otherHost = LIVING_ROOM_HOSTS.find((host) => host !== livingRoom.options.host);
    if (otherHost !== undefined) network.moveReceiver(livingRoom, otherHost);
  };

  return (
    <>
      <ListSection header="Phone">
        <SwitchRow
          title="No Wi-Fi"
          isOn={!conditions.isOnWifi}
          onChange={(isOn) => network.setConditions({ isOnWifi: !isOn })}
        />
        <SwitchRow
          title="Permission denied"
          isOn={conditions.isPermissionDenied}
          onChange={(isPermissionDenied) => network.setConditions({ isPermissionDenied })}
        />
        <SwitchRow
          title="mDNS blocked"
          isOn={conditions.isMdnsBlocked}
          onChange={(isMdnsBlocked) => network.setConditions({ isMdnsBlocked })}
        />
        <SwitchRow
          title="App in the background"
          isOn={!isForeground}
          onChange={(isOn) => standIns.isForeground.setState(!isOn)}
        />
      </ListSection>
      <ListSection header="Simulated receivers">
        <SwitchRow
          title="Port 23 refused"
          isOn={faults.isControlPortRefused}
          onChange={(isControlPortRefused) => applyFaults({ isControlPortRefused })}
        />
        <SwitchRow
          title="HTTP refused"
          isOn={faults.isHttpDisabled}
          onChange={(isHttpDisabled) => applyFaults({ isHttpDisabled })}
        />
        <SwitchRow
          title="Silent"
          isOn={faults.isSilent}
          onChange={(isSilent) => applyFaults({ isSilent })}
        />
        <ListRow title="Change Living Room’s address" tone="accent" onPress={moveLivingRoom} />
      </ListSection>
    </>
  );
}
