import { addSampleScene, addSimulatedReceiver, SAMPLE_SCENES } from '../../dev/sample-data';
import type { Runtime } from '../../src/actions/runtime';
import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { Action } from '../../src/domain/action';
import { listZoneIds, ZONE_IDS } from '../../src/domain/zones';
import { subscribeToStore } from '../../src/storage/app-store';
import { getReceiver } from '../../src/storage/receivers';
import { monitorLimit, readVolumeCommand } from '../support/limit-monitor';
import { canCauseCommand, getCommandZone } from './command-causes';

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
  /** The running actions that started after the last lost connection. */
  private readonly currentActions = new Set<Action>();
  /** Each zone's limits since the last lost connection, as `zone limitRaw`. */
  private readonly connectionLimits = new Set<string>();
  private readonly zonesWithVolumeWrite = new Set<string>();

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
    subscribeToStore(store, () => this.recordLimits());
    let wasConnected = false;
    this.session.client.subscribe(() => {
      const isConnected = this.session.client.isConnected();
      if (wasConnected && !isConnected) {
        this.currentActions.clear();
        this.connectionLimits.clear();
        this.zonesWithVolumeWrite.clear();
      }
      if (isConnected && !wasConnected) this.recordLimits();
      wasConnected = isConnected;
    });
  }

  async runAction(action: Action, isExternal: boolean) {
    this.currentActions.add(action);
    this.runningActionCount += 1;
    await this.runtime.executeAction(action, { receiverId: this.id, isExternal });
    this.runningActionCount -= 1;
    this.currentActions.delete(action);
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
    this.recordLimits();
    const hasCause = [...this.currentActions].some((action) => canCauseCommand(action, line));
    if (!hasCause && !this.isCorrection(line)) this.replayedCommands.push(line);
    if (readVolumeCommand(line) !== null) this.zonesWithVolumeWrite.add(getCommandZone(line));
  }

  private recordLimits() {
    for (const zone of ZONE_IDS) {
      this.connectionLimits.add(`${zone} ${this.session.record.getVolumeLimit(zone).limitRaw}`);
    }
  }

  /** The app lowers a volume to a limit, and mutes again, without an action of this receiver. */
  private isCorrection(line: string) {
    const command = readVolumeCommand(line);
    if (command !== null) return this.connectionLimits.has(`${command.zone} ${command.volumeRaw}`);
    return line.endsWith('MUON') && this.zonesWithVolumeWrite.has(getCommandZone(line));
  }
}
