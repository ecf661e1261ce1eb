import type { ReceiverState } from '../domain/receiver-state';
import type { StateKey } from '../protocol/control/queries';
import type { ConnectionState } from './connection-supervisor';
import type { ProbeStage } from './prober';

export interface ClientState {
  connection: ConnectionState;
  /** The confirmed state overlaid with pending values. Screens show this one. */
  displayed: ReceiverState;
  /** What the receiver reported last. Before its first reply, the stored last known state. */
  confirmed: ReceiverState;
  /** The parts of `confirmed` that were reported on the current connection. */
  reportedKeys: ReadonlySet<StateKey>;
  /** Change keys, such as `main.volume`, that await confirmation. */
  pendingKeys: string[];
  probeStage: ProbeStage;
  /** True from power-on until the receiver accepts commands. */
  isTurningOn: boolean;
}
