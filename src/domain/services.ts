import type { Discovery, NetworkStatus, ReceiverNetwork } from './network';
import type { Observable, Unsubscribe } from './observable';
import type { WidgetSnapshot } from './widget-snapshot';

/** Holds the serialized store. Every method rejects on failure. */
export interface Persistence {
  /** Resolves with null on first launch. */
  loadContent: () => Promise<string | null>;
  saveContent: (content: string) => Promise<void>;
  /** Keeps the stored data under another name, so that the next load finds none. */
  archiveContent: () => Promise<void>;
}

export interface CompletedTip {
  productId: string;
  transactionId: string;
}

export type TipResult =
  ({ status: 'purchased' } & CompletedTip) | { status: 'cancelled' | 'pending' | 'unavailable' };

export interface TipBilling {
  /** Never rejects. */
  purchase: (productId: string) => Promise<TipResult>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export type PickedFile =
  { status: 'picked'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileSharing {
  /** Writes the file and opens the system share sheet. */
  shareFile: (file: TextFile) => Promise<void>;
  /** Opens the system file picker. A file over `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickedFile>;
}

export interface SleepCountdown {
  receiverId: string;
  receiverName: string;
  /** Epoch milliseconds. */
  endsAt: number;
}

/** The sleep timer on the Lock Screen, one per receiver. Neither method rejects. */
export interface Countdown {
  /** Replaces the receiver's current countdown. */
  showCountdown: (countdown: SleepCountdown) => Promise<void>;
  removeCountdown: (receiverId: string) => Promise<void>;
}

export interface Widgets {
  /** Never rejects. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}

export interface Haptics {
  playStep: () => void;
  playLimit: () => void;
}

export type OperatingSystem = 'ios' | 'android';

export interface DeviceInfo {
  appVersion: string;
  phoneModel: string;
  systemVersion: string;
}

/** What `actions/` needs. The headless entry point provides only these. */
export interface CoreServices extends ReceiverNetwork {
  discovery: Discovery;
  networkStatus: NetworkStatus;
  persistence: Persistence;
  countdown: Countdown;
  /** True unless the app is in the background; iOS's `inactive` state counts as foreground. */
  isForeground: Observable<boolean>;
}

export interface Services extends CoreServices {
  widgets: Widgets;
  tipBilling: TipBilling;
  /** Reports purchases that complete outside `purchase`, such as an approved Ask to Buy. */
  subscribeToDeferredTips: (onTip: (tip: CompletedTip) => void) => Unsubscribe;
  fileSharing: FileSharing;
  haptics: Haptics;
  deviceInfo: DeviceInfo;
  /** Selects the instructions that differ between the two systems. */
  operatingSystem: OperatingSystem;
  /** The phone's 24-hour switch, which `Intl` ignores. */
  is24HourClock: () => boolean;
  copyText: (text: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
