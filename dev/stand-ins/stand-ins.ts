import { MODELS } from '../../src/demo/models';
import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import { Emitter, ObservableValue } from '../../src/domain/observable';
import type {
  CompletedTip,
  Persistence,
  PickedFile,
  Services,
  SleepCountdown,
  TextFile,
  TipResult,
} from '../../src/domain/services';
import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import { MemoryPersistence } from './memory-persistence';
import { SimulatedHomeNetwork } from './simulated-home-network';

export interface StandInOptions {
  persistence?: Persistence;
  /** Overrides the options of the Living Room receiver. */
  simulator?: Partial<SimulatorOptions>;
}

/** The services of the preview and the tests, with the controls and records behind them. */
export class StandIns {
  readonly livingRoom: SimulatedReceiver;
  /** An unlisted model without Audyssey. */
  readonly study = new SimulatedReceiver({
    model: MODELS.nr1711,
    friendlyName: 'Study',
    host: '192.168.1.57',
    macAddress: '000678A1B2C3',
  });
  readonly network: SimulatedHomeNetwork;
  readonly isForeground = new ObservableValue(true);
  readonly countdowns = new ObservableValue<SleepCountdown[]>([]);
  readonly widgetSnapshot = new ObservableValue<WidgetSnapshot | null>(null);
  readonly nextTipStatus = new ObservableValue<TipResult['status']>('purchased');
  readonly deferredTips = new Emitter<CompletedTip>();
  readonly sharedFiles: TextFile[] = [];
  /** Null picks the file that was shared last, so that a backup can be imported again. */
  nextPickedFile: PickedFile | null = null;
  copiedText: string | null = null;
  systemSettingsOpenCount = 0;
  is24HourClock = true;
  readonly services: Services;

  constructor({ persistence = new MemoryPersistence(), simulator }: StandInOptions = {}) {
    this.livingRoom = new SimulatedReceiver({
      host: '192.168.1.42',
      macAddress: '0005CDA1B2C3',
      ...simulator,
    });
    this.network = new SimulatedHomeNetwork([this.livingRoom, this.study]);
    this.services = {
      openSocket: this.network.openSocket,
      sendHttpRequest: this.network.sendHttpRequest,
      discovery: this.network,
      networkStatus: this.network,
      persistence,
      isForeground: this.isForeground,
      countdown: {
        showCountdown: (countdown) => this.replaceCountdown(countdown.receiverId, [countdown]),
        removeCountdown: (receiverId) => this.replaceCountdown(receiverId, []),
      },
      widgets: {
        publishSnapshot: (snapshot) => Promise.resolve(this.widgetSnapshot.setState(snapshot)),
      },
      tipBilling: { purchase: (productId) => Promise.resolve(this.createTipResult(productId)) },
      subscribeToDeferredTips: this.deferredTips.subscribe,
      fileSharing: {
        shareFile: (file) => Promise.resolve(void this.sharedFiles.push(file)),
        pickFile: () => Promise.resolve(this.nextPickedFile ?? this.pickSharedFile()),
      },
      haptics: { playStep: () => {}, playLimit: () => {} },
      deviceInfo: { appVersion: '1.0.0', phoneModel: 'Preview', systemVersion: 'Browser' },
      operatingSystem: 'ios',
      is24HourClock: () => this.is24HourClock,
      copyText: (text) => Promise.resolve(void (this.copiedText = text)),
      openSystemSettings: () => Promise.resolve(void (this.systemSettingsOpenCount += 1)),
    };
  }

  dispose(): void {
    this.livingRoom.dispose();
    this.study.dispose();
  }

  private replaceCountdown(receiverId: string, countdowns: SleepCountdown[]): Promise<void> {
    const otherCountdowns = this.countdowns
      .getState()
      .filter((countdown) => countdown.receiverId !== receiverId);
    return Promise.resolve(this.countdowns.setState([...otherCountdowns, ...countdowns]));
  }

  private createTipResult(productId: string): TipResult {
    const status = this.nextTipStatus.getState();
    return status === 'purchased'
      ? { status, productId, transactionId: `${productId} ${Date.now()}` }
      : { status };
  }

  private pickSharedFile(): PickedFile {
    const file = this.sharedFiles.at(-1);
    return file === undefined ? { status: 'cancelled' } : { status: 'picked', text: file.text };
  }
}
