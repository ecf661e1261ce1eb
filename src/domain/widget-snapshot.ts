import type { SceneIcon } from './scene';

export const WIDGET_SNAPSHOT_VERSION = 1;

/**
 * What widgets, controls and automation choices display. The executor never reads it. Every
 * `requestJson` is a `WidgetRequestTemplate`, to which the sender adds an id and a deadline.
 */
export interface WidgetSnapshot {
  version: number;
  /** The default receiver; null before Setup. */
  receiver: WidgetReceiver | null;
  /** The default receiver's main zone; null before the first connection. */
  state: WidgetState | null;
  /** The scenes of every receiver, those of the default receiver first. */
  scenes: WidgetScene[];
  /** The visible inputs of the default receiver. */
  inputs: WidgetInput[];
  buttons: WidgetButtons;
  /** The outcome of the latest request from a widget, control, voice command or automation. */
  lastResult: WidgetResult | null;
}

interface WidgetReceiver {
  id: string;
  name: string;
}

export interface WidgetState {
  isOn: boolean;
  isMuted: boolean;
  /** The input's name, or "Standby". */
  sourceText: string;
  /** The large readout: a number, "Muted" or "Off". */
  readoutText: string;
  /** "dB" beside a number in decibels; otherwise empty. */
  unitText: string;
  /** One line, such as "Apple TV · −27.5 dB". */
  summaryText: string;
  /** `summaryText` for screen readers. */
  spokenText: string;
  /** Epoch milliseconds at which this state held. */
  updatedAt: number;
}

export interface WidgetScene {
  id: string;
  receiverId: string;
  receiverName: string;
  name: string;
  icon: SceneIcon;
  /** The SF Symbol of `icon`. */
  symbolName: string;
  /** The tint of `icon` as `#RRGGBB`, by appearance. */
  lightTint: string;
  darkTint: string;
  /** Input and volume, such as "Apple TV · −27.5 dB". */
  summaryText: string;
  requestJson: string;
}

interface WidgetInput {
  code: string;
  name: string;
}

/** The `requestJson` of each fixed button. */
export interface WidgetButtons {
  togglePower: string;
  toggleMute: string;
  increaseVolume: string;
  decreaseVolume: string;
  toggleNightMode: string;
}

export interface WidgetResult {
  isSuccess: boolean;
  message: string;
  /** Epoch milliseconds. */
  finishedAt: number;
}
