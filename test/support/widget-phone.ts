import { MemoryPersistence } from '../../dev/stand-ins/memory-persistence';
import { StandIns, type StandInOptions } from '../../dev/stand-ins/stand-ins';
import { testConnection } from '../../src/actions/connection-test';
import { Runtime } from '../../src/actions/runtime';
import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { Action } from '../../src/domain/action';
import { encodeRequestTemplate, stampRequest } from '../../src/domain/widget-request';
import { createId, type AppStore } from '../../src/storage/app-store';
import { addReceiver } from '../../src/storage/receivers';
import { WidgetBridge } from '../../src/widgets/widget-bridge';
import { settlePromise } from './connected-runtime';

/** A phone with no screen mounted, on a network of simulated receivers. It needs fake timers. */
class WidgetPhone {
  readonly persistence = new MemoryPersistence();
  readonly standIns: StandIns;
  runtime: Runtime;
  private bridge: WidgetBridge;

  constructor(simulator: StandInOptions['simulator']) {
    this.standIns = new StandIns({ persistence: this.persistence, simulator });
    this.standIns.isForeground.setState(false);
    this.startProcess();
  }

  /** Like the countdowns, it outlives the app's process. */
  get snapshot() {
    return this.standIns.widgetSnapshot.getState();
  }

  get countdowns() {
    return this.standIns.countdowns.getState();
  }

  /** Adds a receiver as Setup does. `commands` collects every later line that is not a query. */
  async addReceiver(id: string, receiver: SimulatedReceiver) {
    const { host } = receiver.options;
    const result = await settlePromise(testConnection(this.standIns.services, { host }));
    if (result.status !== 'passed') throw new Error(`testConnection returned ${result.status}`);
    await this.editStore((store) => addReceiver(store, { ...result.receiver, id }, result.inputs));

    const commands: string[] = [];
    receiver.subscribeToCommands(({ line }) => {
      if (!line.endsWith('?')) commands.push(line);
    });
    return { receiver, commands };
  }

  /** Saves a change and ends the process, so that the next request is a cold one. */
  async editStore(applyChanges: (store: AppStore) => void) {
    await this.runtime.storage.loadStore();
    applyChanges(this.runtime.store);
    await jest.advanceTimersByTimeAsync(0);
    this.restartProcess();
  }

  restartProcess() {
    this.bridge.dispose();
    this.runtime.dispose();
    this.startProcess();
  }

  async openApp() {
    this.standIns.isForeground.setState(true);
    await this.runtime.storage.loadStore();
    this.runtime.attachScreens();
    await jest.advanceTimersByTimeAsync(5000);
  }

  sendRequest(requestJson: string) {
    return settlePromise(this.bridge.handleRequest(requestJson));
  }

  /** Takes a `requestJson` of the snapshot. */
  tapButton(templateJson: string) {
    return this.sendRequest(stampRequest(templateJson, createId()));
  }

  /** Takes an action as Intents.swift builds it. */
  runIntent(action: Action) {
    return this.tapButton(encodeRequestTemplate({ action }));
  }

  private startProcess() {
    this.runtime = new Runtime(this.standIns.services);
    this.bridge = new WidgetBridge(this.runtime, this.standIns.services.widgets);
  }
}

/** The default receiver has the id `den` and the name "Living Room", and plays at raw 52.5. */
export async function createWidgetPhone(receiverOptions = {}) {
  const phone = new WidgetPhone(receiverOptions);
  return { phone, ...(await phone.addReceiver('den', phone.standIns.livingRoom)) };
}
