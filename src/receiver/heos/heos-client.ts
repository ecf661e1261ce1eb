import isDeepEqual from 'fast-deep-equal';

import type { ActionResult } from '../../domain/action';
import type { ReceiverNetwork } from '../../domain/network';
import {
  EMPTY_NOW_PLAYING_STATE,
  type NowPlayingState,
  type PlaybackCommand,
} from '../../domain/now-playing';
import { ObservableValue, type Observable } from '../../domain/observable';
import { HeosSession } from './heos-session';
import { NO_PLAYER_RESULT } from './playback-results';
import { Timer } from './timer';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface HeosClientOptions {
  openSocket: ReceiverNetwork['openSocket'];
  /** Read before every connection attempt. */
  getHost: () => string;
  /** Called with the model of the receiver's own player. */
  onModelName?: (modelName: string) => void;
}

/**
 * What a receiver's HEOS player is playing. Port 1255 is closed on units without HEOS, so a failed
 * connection is no error: the state stays empty and the client retries with a doubling delay.
 */
export class HeosClient implements Observable<NowPlayingState> {
  private readonly state = new ObservableValue(EMPTY_NOW_PLAYING_STATE);
  private readonly reconnectTimer = new Timer();
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private session: HeosSession | null = null;
  /** The host of the latest attempt; null while disconnected. */
  private host: string | null = null;

  readonly getState = this.state.getState;
  readonly subscribe = this.state.subscribe;

  constructor(private readonly options: HeosClientOptions) {}

  /** Does nothing if already started, unless the host has changed since. */
  connect(): void {
    if (this.host === this.options.getHost()) return;
    this.disconnect();
    this.openSession();
  }

  disconnect(): void {
    this.host = null;
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.reconnectTimer.cancel();
    this.closeSession();
  }

  /** Never rejects. Fails at once while `playerId` is null; no command outlives its connection. */
  async sendPlaybackCommand(command: PlaybackCommand): Promise<ActionResult> {
    return this.session?.sendPlaybackCommand(command) ?? NO_PLAYER_RESULT;
  }

  private openSession(): void {
    this.host = this.options.getHost();
    this.session = new HeosSession({
      openSocket: this.options.openSocket,
      host: this.host,
      onModelName: this.options.onModelName,
      onState: (state) => {
        if (state.playerId !== null) this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        if (!isDeepEqual(state, this.getState())) this.state.setState(state);
      },
      onClose: () => {
        this.reconnectTimer.start(this.reconnectDelayMs, () => this.openSession());
        this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
        this.closeSession();
      },
    });
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
    this.state.setState(EMPTY_NOW_PLAYING_STATE);
  }
}
