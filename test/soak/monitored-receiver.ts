import { addSampleScene, addSimulatedReceiver, SAMPLE_SCENES } from '../../dev/sample-data';
import type { Runtime } from '../../src/actions/runtime';
import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { Action } from '../../src/domain/action';
import { listZoneIds } from '../../src/domain/zones';
import { getReceiver } from '../../src/storage/receivers';
import { monitorLimit, readVolumeCommand } from '../support/limit-monitor';

/** Watches what one simulated receiver is sent, and compares its state with the displayed one. */
export class MonitoredReceiver {
  readonly id: string;
  readonly session;
  readonly limitMonitor;
  readonly spacingViolations: string[] = [];
  readonly replayedCommands: string[] = [];
  readonly stateMismatches: unknown[] = [];
  commandCount = 0;
  runningActionCount = 0;
  private lastWriteAt = -Infinity;
  /** The running actions that have not lived through a lost connection. */
  private readonly liveActions = new Set<Action>();

  constructor(
    private readonly runtime: Runtime,
    readonly simulator: SimulatedReceiver,
  ) {
    const { store } = runtime;
    this.id = addSimulatedReceiver(store, simulator);
    SAMPLE_SCENES.forEach((fields) => addSampleScene(store, this.id, fields));
    this.session = runtime.sessions.getSession(getReceiver(store, this.id)!);
    this.limitMonitor = monitorLimit(store, this.id, simulator);
    simulator.subscribeToCommands(({ line }) => this.checkWrite(line));
    let wasConnected = false;
    this.session.client.subscribe(() => {
      const isConnected = this.session.client.isConnected();
      if (wasConnected && !isConnected) this.liveActions.clear();
      wasConnected = isConnected;
    });
  }

  async runAction(action: Action, isExternal: boolean) {
    this.liveActions.add(action);
    this.runningActionCount += 1;
    await this.runtime.executeAction(action, { receiverId: this.id, isExternal });
    this.runningActionCount -= 1;
    this.liveActions.delete(action);
  }

  compareStates(eventIndex: number) {
    const { displayed, connection } = this.session.client.getState();
    const actual = this.simulator.getState();
    const zones = listZoneIds(this.simulator.options.model.zoneCount);
    const displayedValues = [
      connection.status,
      displayed.soundMode,
      ...zones.map((zone) => displayed.zones[zone]),
    ];
    const actualValues = [
      'connected',
      actual.soundMode,
      ...zones.map((zone) => actual.zones[zone]),
    ];
    if (JSON.stringify(displayedValues) !== JSON.stringify(actualValues)) {
      this.stateMismatches.push({ eventIndex, displayedValues, actualValues });
    }
  }

  private checkWrite(line: string) {
    const intervalMs = Date.now() - this.lastWriteAt;
    if (intervalMs < 50) this.spacingViolations.push(`${line} after ${intervalMs} ms`);
    this.lastWriteAt = Date.now();
    if (line.endsWith('?')) return;
    this.commandCount += 1;
    if (this.liveActions.size === 0 && !this.isCorrection(line)) this.replayedCommands.push(line);
  }

  /** The app lowers a volume to the limit, and mutes again, without an action of this receiver. */
  private isCorrection(line: string) {
    const command = readVolumeCommand(line);
    if (command === null) return line.endsWith('MUON');
    return (
      command.volumeRaw <= this.session.client.getState().confirmed.zones[command.zone].volumeRaw!
    );
  }
}
