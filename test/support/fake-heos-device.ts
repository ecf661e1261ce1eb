import { HeosClient } from '../../src/receiver/heos/heos-client';

const HOST = '192.0.2.20';
const LATENCY_MS = 10;

/** A HEOS port whose replies a test scripts. Its list names another room's player first. */
export class FakeHeosDevice {
  players = [
    { pid: 7, ip: '192.0.2.99' },
    { pid: -42, ip: HOST },
  ];
  playState = 'play';
  media = { type: 'song', song: 'First Light', mid: 'track-1', sid: 10 };
  host = HOST;
  isPortClosed = false;
  isSilent = false;
  /** By command path: the `eid` of each of the next replies. */
  errorIds = {};
  /** Requests without scheme and terminator. */
  requests = [];
  connections = [];
  client = new HeosClient({
    openSocket: (address, handlers) => this.openSocket(address, handlers),
    getHost: () => this.host,
  });

  async connectClient() {
    this.client.connect();
    await jest.advanceTimersByTimeAsync(100);
  }

  getRequests(pathPrefix) {
    return this.requests.filter((request) => request.startsWith(pathPrefix));
  }

  sendText(text) {
    const { isClosed, handlers } = this.connections.at(-1);
    if (!isClosed) handlers.onData(new TextEncoder().encode(text));
  }

  sendMessage(heos, payload) {
    this.sendText(`${JSON.stringify({ heos, payload })}\r\n`);
  }

  sendEvent(eventName, message) {
    this.sendMessage({ command: `event/${eventName}`, message });
  }

  dropConnection() {
    this.connections.at(-1).handlers.onClose('closed');
  }

  private openSocket(address, handlers) {
    const connection = { address, handlers, isClosed: false };
    this.connections.push(connection);
    const scheduleCallback = (callback) =>
      setTimeout(() => connection.isClosed || callback(), LATENCY_MS);
    scheduleCallback(() => (this.isPortClosed ? handlers.onClose('refused') : handlers.onOpen()));
    return {
      write: (line) => {
        const request = line.slice('heos://'.length, -'\r\n'.length);
        this.requests.push(request);
        if (!this.isSilent) scheduleCallback(() => this.answerRequest(request));
      },
      close: () => (connection.isClosed = true),
    };
  }

  private answerRequest(request) {
    const [command, query = ''] = request.split('?');
    const errorId = this.errorIds[command]?.shift();
    if (errorId !== undefined) {
      return this.sendMessage({ command, result: 'fail', message: `eid=${errorId}&${query}` });
    }
    const message = command.endsWith('get_play_state') ? `${query}&state=${this.playState}` : query;
    const payloads = {
      'player/get_players': this.players,
      'player/get_now_playing_media': this.media,
    };
    this.sendMessage({ command, result: 'success', message }, payloads[command]);
  }
}
