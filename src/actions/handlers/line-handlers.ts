import type { ActionResult, MenuKey } from '../../domain/action';
import {
  isWritableLine,
  MAX_COMMAND_LENGTH,
  MENU_KEY_LINES,
} from '../../protocol/control/encode-change';
import {
  type ActionContext,
  checkControlPort,
  createFailure,
  describeStatus,
} from './action-context';

async function sendLine(context: ActionContext, line: string): Promise<ActionResult> {
  const isWritten = await context.session.client.sendLine(line);
  return describeStatus(context, isWritten ? 'confirmed' : 'disconnected', 'anything', 'Sent.');
}

/** The receiver never answers a key, so a written key is a success. */
export function pressMenuKey(context: ActionContext, key: MenuKey): Promise<ActionResult> {
  return sendLine(context, MENU_KEY_LINES[key]);
}

/** The one path on which a volume is not clamped. */
export async function sendConsoleCommand(
  context: ActionContext,
  text: string,
): Promise<ActionResult> {
  const line = text.trim();
  if (line === '') return createFailure('Type a command first.');
  if (line.length > MAX_COMMAND_LENGTH) {
    return createFailure(`A command can have at most ${MAX_COMMAND_LENGTH} characters.`);
  }
  if (!isWritableLine(line)) {
    return createFailure('A command is one line of plain letters, digits and punctuation.');
  }
  return checkControlPort(context) ?? sendLine(context, line);
}
