import {
  CONTROL_PORT,
  HEOS_PORT,
  type HttpRequest,
  type ReceiverNetwork,
  type Socket,
  type SocketHandlers,
} from '../../src/domain/network';
import { type ControlRecording, findReply, type RecordedLine } from './control-recording';
import {
  APP_COMMAND_PATH,
  DEVICE_INFO_PATH,
  type HttpRecording,
  isDescriptionMissing,
} from './http-recording';

const LATENCY_MS = 25;
/** A longer pause in a timed recording separates two replies. */
const MAX_LINE_GAP_MS = 150;
const EMPTY_DESCRIPTION = '<Device_Info></Device_Info>';

export interface HeosMessage {
  heos?: { command: string; result?: string };
  payload?: { model: string }[];
}

export interface Recordings {
  /** Null refuses port 23. */
  control: ControlRecording | null;
  http: HttpRecording;
  heosMessages: HeosMessage[];
}

/** Serves one unit's recordings in memory. It ignores the host and opens no real connection. */
export class ReplayNetwork implements ReceiverNetwork {
  /** Every line and command request that was not a query. */
  readonly commands: string[] = [];
  private sendControlText: (text: string, delayMs: number) => void = () => {};

  constructor(private readonly recordings: Recordings) {}

  readonly openSocket: ReceiverNetwork['openSocket'] = ({ port }, handlers) => {
    const { control, heosMessages } = this.recordings;
    if (port === CONTROL_PORT && control !== null) {
      const connection = acceptConnection(handlers, (line) => this.answerQuery(control, line));
      this.sendControlText = connection.sendText;
      return connection;
    }
    if (port === HEOS_PORT && heosMessages.length > 0) {
      const connection = acceptConnection(handlers, (line) => {
        const reply = heosMessages.find(({ heos }) => line.startsWith(`heos://${heos?.command}`));
        if (reply !== undefined) connection.sendText(`${JSON.stringify(reply)}\r\n`, LATENCY_MS);
      });
      return connection;
    }
    const timer = setTimeout(() => handlers.onClose('refused'), LATENCY_MS);
    return { write: () => {}, close: () => clearTimeout(timer) };
  };

  readonly sendHttpRequest: ReceiverNetwork['sendHttpRequest'] = async (request) => {
    if (request.path.includes('formiPhoneApp')) this.commands.push(request.path);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    const body = request.port === this.getPort(request.path) ? this.findBody(request) : undefined;
    return body === undefined ? { status: 404, body: '' } : { status: 200, body };
  };

  /** Sends `line` to the port 23 client as an unsolicited event. */
  sendEvent(line: string): void {
    this.sendControlText(`${line}\r`, 0);
  }

  private answerQuery(control: ControlRecording, query: string): void {
    if (!query.endsWith('?')) return void this.commands.push(query);
    const recordedLines = findReply(control, query);
    // Without a reply to the heartbeat, the client would close the connection.
    const lines: RecordedLine[] =
      query === 'PW?' && recordedLines.length === 0 ? [{ text: 'PWON' }] : recordedLines;
    let delayMs = LATENCY_MS;
    lines.forEach(({ text, timeMs = 0 }, index) => {
      delayMs += Math.min(timeMs - (lines[index - 1]?.timeMs ?? timeMs), MAX_LINE_GAP_MS);
      this.sendControlText(`${text}\r`, delayMs);
    });
  }

  private getPort(path: string): number {
    if (path.startsWith('/upnp/')) return 60006;
    return path === '/description.xml' || this.recordings.http.hasHeos ? 8080 : 80;
  }

  private findBody({ path, body = '' }: HttpRequest): string | undefined {
    const { http } = this.recordings;
    const { bodiesByPath, repliesByCommand } = http;
    if (path === DEVICE_INFO_PATH && isDescriptionMissing(http)) return EMPTY_DESCRIPTION;
    if (path !== APP_COMMAND_PATH || Object.keys(repliesByCommand).length === 0) {
      return bodiesByPath[path];
    }
    const replies = [...body.matchAll(/>(Get\w+)</g)].map(([, command]) =>
      command in repliesByCommand ? `<cmd>${repliesByCommand[command]}</cmd>` : '<error>2</error>',
    );
    return `<rx>\n${replies.join('\n')}\n</rx>`;
  }
}

function acceptConnection(
  handlers: SocketHandlers,
  onLine: (line: string) => void,
): Socket & { sendText: (text: string, delayMs: number) => void } {
  let isClosed = false;
  const scheduleCallback = (callback: () => void, delayMs: number) =>
    setTimeout(() => isClosed || callback(), delayMs);
  scheduleCallback(handlers.onOpen, LATENCY_MS);
  return {
    write: (text) => text.match(/[^\r\n]+/g)?.forEach(onLine),
    close: () => (isClosed = true),
    sendText: (text, delayMs) =>
      scheduleCallback(() => handlers.onData(new TextEncoder().encode(text)), delayMs),
  };
}
