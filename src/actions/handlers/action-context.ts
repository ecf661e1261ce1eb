import type { Action, ActionResult } from '../../domain/action';
import { getZoneName } from '../../domain/zone-names';
import type { ZoneId } from '../../domain/zones';
import type { Change } from '../../protocol/control/control-message';
import type { StateKey } from '../../protocol/control/queries';
import type { ChangeOutcome, ChangeStatus } from '../../receiver/pending-change';
import type { ReceiverSession } from '../session/receiver-session';

export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;

/**
 * A handler requests its change before its first `await` wherever it can, so that actions reach
 * the queue in the order in which they were started.
 */
export interface ActionContext {
  session: ReceiverSession;
  /** Epoch milliseconds after which nothing more is written. */
  expiresAt: number;
}

export function createSuccess(message: string): ActionResult {
  return { isSuccess: true, message };
}

export function createWarning(message: string): ActionResult {
  return { isSuccess: true, isWarning: true, message };
}

export function createFailure(message: string): ActionResult {
  return { isSuccess: false, message };
}

export const EXPIRED_MESSAGE = 'That took too long, so it was canceled. Try again.';

export function describeZone({ session }: ActionContext, zone: ZoneId): string {
  return getZoneName(session.record.getReceiver(), zone);
}

/** `subject` names the setting in a failure message, for example "the volume". */
export function describeStatus(
  context: ActionContext,
  status: ChangeStatus,
  subject: string,
  successMessage: string,
): ActionResult {
  const { name } = context.session.record.getReceiver();
  switch (status) {
    case 'confirmed':
      return createSuccess(successMessage);
    case 'superseded':
      return { ...createSuccess('Replaced by a newer change.'), isSuperseded: true };
    case 'unconfirmed':
      return createFailure(`${name} didn’t change ${subject}. Try again.`);
    case 'disconnected':
      return createFailure(`Lost the connection to ${name}. Check that it’s on your Wi-Fi.`);
    case 'expired':
      return createFailure(EXPIRED_MESSAGE);
  }
}

/** Queries the value that a relative action starts from. Null when the action can continue. */
export function readStartingValue(
  context: ActionContext,
  key: StateKey,
  subject: string,
): Promise<ActionResult | null> {
  const { client, waitingRequests } = context.session;
  return waitingRequests.runRequest(key, async (signal) => {
    const isReported = await client.readValue(key);
    if (signal.aborted) return describeStatus(context, 'superseded', subject, '');
    if (isReported) return null;
    const status = client.isConnected() ? 'unconfirmed' : 'disconnected';
    return describeStatus(context, status, subject, '');
  });
}

export function applyUserChange(
  { session, expiresAt }: ActionContext,
  change: Change,
): Promise<ChangeOutcome> {
  session.yieldToChange(change);
  return session.client.applyChange(change, { expiresAt });
}

/** In standby the receiver silently ignores volume, mute, mode and sleep commands. */
export function checkMainZoneOn(
  context: ActionContext,
  zone: ZoneId = 'main',
): ActionResult | null {
  const isInStandby = context.session.client.getState().displayed.zones.main.power === false;
  if (zone !== 'main' || !isInStandby) return null;
  return createFailure(`${describeZone(context, 'main')} is in standby. Turn it on first.`);
}

/** HTTP reports only power, volume, mute, input and mode, so nothing else can be confirmed. */
export function checkControlPort({ session }: ActionContext): ActionResult | null {
  if (session.client.getState().connection.transport === 'tcp') return null;
  return createFailure('That isn’t available while another app is controlling the receiver.');
}

export function formatList(items: string[], conjunction: 'and' | 'or'): string {
  const lastItem = items.at(-1) ?? '';
  return items.length < 2
    ? lastItem
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${lastItem}`;
}

export function describeAmbiguousName(name: string, matchNames: string[]): ActionResult {
  return createFailure(`“${name.trim()}” could mean ${formatList(matchNames, 'or')}.`);
}
