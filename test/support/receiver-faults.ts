import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { SimulatorFaults } from '../../src/demo/simulator-faults';
import { advanceTime } from './render-app';

/** Long enough for a retry, the HTTP fallback and a whole probe. */
const RECONNECT_DURATION_MS = 6_000;

export async function reconnectWithFaults(
  simulator: SimulatedReceiver,
  faults: Partial<SimulatorFaults>,
) {
  simulator.setFaults(faults);
  simulator.closeConnections();
  await advanceTime(RECONNECT_DURATION_MS);
}
