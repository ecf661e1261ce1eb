import type { ActionResult } from '../../domain/action';
import type { ReceiverNetwork } from '../../domain/network';
import {
  EMPTY_NOW_PLAYING_STATE,
  type NowPlayingState,
  type PlaybackCommand,
  type PlayState,
} from '../../domain/now-playing';
import {
  createPlaybackCommand,
  HEOS_ERROR_IDS,
  type PlayerQueryPath,
} from '../../protocol/heos/heos-commands';
import type { HeosPlayer, HeosReport } from '../../protocol/heos/parse-heos-line';
import { HeosConnection } from './heos-connection';
import { applyMedia, applyPlayState, applyProgress } from './now-playing-reducers';
import {
  createPlaybackResult,
  createUnsupportedResult,
  NO_PLAYER_RESULT,
} from './playback-results';
import { Timer } from './timer';

/** The HEOS module is dormant until the first connection, and then needs time to list players. */
const RETRY_DELAY_MS = 1_500;
const MAX_RETRY_COUNT = 10;
const PLAYBACK_TIMEOUT_MS = 5_000;
const NO_MEDIA_ERROR_IDS = [HEOS_ERROR_IDS.dataUnavailable, HEOS_ERROR_IDS.resourceUnavailable];

interface HeosSessionOptions {
  openSocket: ReceiverNetwork['openSocket'];
  host: string;
  onState: (state: NowPlayingState) => void;
  onModelName?: (modelName: string) => void;
  onClose: () => void;
}

/** Finds the receiver's player and follows its state for the lifetime of one connection. */
export class HeosSession {
  private readonly connection: HeosConnection;
  private readonly playersTimer = new Timer();
  private readonly playStateTimer = new Timer();
  private playersRetryCount = 0;
  private playStateRetryCount = 0;
  private confirmedState = EMPTY_NOW_PLAYING_STATE;
  /** The newest unanswered play, pause or stop. It overlays the confirmed state. */
  private pendingChange: { playState: PlayState; requestedAt: number } | null = null;
  private isClosed = false;

  constructor(private readonly options: HeosSessionOptions) {
    this.connection = new HeosConnection(options.openSocket, options.host, {
      onOpen: () => {
        this.connection.sendQuery({ path: 'system/register_for_change_events', enable: 'off' });
        this.queryPlayers();
      },
      onReport: (report, playerId) => this.handleReport(report, playerId),
      onClose: options.onClose,
    });
  }

  close(): void {
    this.isClosed = true;
    this.playersTimer.cancel();
    this.playStateTimer.cancel();
    this.connection.close();
  }

  async sendPlaybackCommand(command: PlaybackCommand): Promise<ActionResult> {
    const { playerId, media } = this.confirmedState;
    if (playerId === null) return NO_PLAYER_RESULT;
    if (media?.supportedCommands.includes(command) === false) {
      return createUnsupportedResult(command);
    }
    const isSkip = command === 'next' || command === 'previous';
    const change = isSkip ? null : { playState: command, requestedAt: Date.now() };
    this.pendingChange = change ?? this.pendingChange;
    this.publishState();

    const heosCommand = createPlaybackCommand(command, playerId);
    const reply = await this.connection.sendCommand(heosCommand, PLAYBACK_TIMEOUT_MS);
    const result = createPlaybackResult(command, reply);
    if (this.isClosed) return result;

    if (this.pendingChange === change) this.pendingChange = null;
    if (reply?.errorId === HEOS_ERROR_IDS.invalidId) this.schedulePlayersQuery();
    if (change !== null && result.isSuccess) {
      this.confirmedState = applyPlayState(this.confirmedState, change.playState, Date.now());
      // A success reply does not prove an effect, and an unchanged state sends no event.
      this.schedulePlayStateQuery();
    }
    this.publishState();
    return result;
  }

  private setConfirmedState(state: NowPlayingState): void {
    this.confirmedState = state;
    this.publishState();
  }

  private publishState(): void {
    const { confirmedState, pendingChange } = this;
    this.options.onState(
      pendingChange === null
        ? confirmedState
        : applyPlayState(confirmedState, pendingChange.playState, pendingChange.requestedAt),
    );
  }

  private handleReport(report: HeosReport, playerId: number | null): void {
    const state = this.confirmedState;
    if (report.kind === 'players') return this.selectPlayer(report.players);
    if (report.kind === 'playersChanged') {
      this.playersRetryCount = 0;
      return this.queryPlayers();
    }
    if (state.playerId === null || (playerId ?? state.playerId) !== state.playerId) return;

    switch (report.kind) {
      case 'media':
        this.playersRetryCount = 0;
        return this.setConfirmedState(applyMedia(state, report.media));
      case 'playState':
        return this.handlePlayState(report.playState);
      case 'progress': {
        const { positionMs, durationMs } = report;
        const progress = { positionMs, durationMs, reportedAt: Date.now() };
        return this.setConfirmedState(applyProgress(state, progress));
      }
      case 'mediaChanged':
        return this.queryPlayer('player/get_now_playing_media');
      case 'playbackError':
        return this.queryPlayer('player/get_play_state');
    }
  }

  /** The list holds every HEOS player in the home, so only the address identifies the receiver. */
  private selectPlayer(players: HeosPlayer[]): void {
    const player = players.find(({ host }) => host === this.options.host);
    const playerId = player?.playerId ?? null;
    if (player !== undefined) this.options.onModelName?.(player.modelName);
    if (playerId === null) this.schedulePlayersQuery();
    else this.playersTimer.cancel();
    if (playerId !== this.confirmedState.playerId) {
      this.setConfirmedState({ ...EMPTY_NOW_PLAYING_STATE, playerId });
    }
    this.queryPlayer('player/get_play_state');
    this.queryPlayer('player/get_now_playing_media');
    this.enableEvents();
  }

  private handlePlayState(playState: PlayState | null): void {
    if (playState !== null) {
      this.playStateRetryCount = 0;
      this.setConfirmedState(applyPlayState(this.confirmedState, playState, Date.now()));
    } else if (this.playStateRetryCount < MAX_RETRY_COUNT) {
      this.playStateRetryCount += 1;
      this.schedulePlayStateQuery();
    }
  }

  private enableEvents(): void {
    this.connection.sendQuery({ path: 'system/register_for_change_events', enable: 'on' });
  }

  private queryPlayers(): void {
    this.connection.sendQuery({ path: 'player/get_players' }, () => {
      this.schedulePlayersQuery();
      this.enableEvents();
    });
  }

  private queryPlayer(path: PlayerQueryPath): void {
    const { playerId } = this.confirmedState;
    if (playerId === null) return;
    this.connection.sendQuery({ path, pid: playerId }, (errorId) => {
      if (errorId === HEOS_ERROR_IDS.invalidId) this.schedulePlayersQuery();
      if (path === 'player/get_now_playing_media' && NO_MEDIA_ERROR_IDS.includes(errorId)) {
        this.setConfirmedState(applyMedia(this.confirmedState, null));
      }
    });
  }

  private schedulePlayersQuery(): void {
    if (this.playersRetryCount >= MAX_RETRY_COUNT) return;
    this.playersTimer.start(RETRY_DELAY_MS, () => {
      this.playersRetryCount += 1;
      this.queryPlayers();
    });
  }

  private schedulePlayStateQuery(): void {
    this.playStateTimer.start(RETRY_DELAY_MS, () => this.queryPlayer('player/get_play_state'));
  }
}
