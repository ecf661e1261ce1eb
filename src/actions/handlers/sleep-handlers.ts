import type { ActionResult } from '../../domain/action';
import { formatSpokenMinutes } from '../../domain/duration-format';
import { getDefaultSleepMaxMinutes } from '../../receiver/receiver-facts';
import {
  type ActionContext,
  applyUserChange,
  checkControlPort,
  checkMainZoneOn,
  createFailure,
  createSuccess,
  describeStatus,
  describeZone,
} from './action-context';

export async function startSleepTimer(
  context: ActionContext,
  minutes: number,
): Promise<ActionResult> {
  const { sleepMaxMinutes, hasDbScale } = context.session.record.getReceiver().capabilities;
  const maxMinutes = sleepMaxMinutes || getDefaultSleepMaxMinutes(hasDbScale);
  if (!Number.isInteger(minutes) || minutes < 1 || minutes > maxMinutes) {
    return createFailure(`The sleep timer takes 1 to ${maxMinutes} whole minutes.`);
  }
  const failure = checkControlPort(context) ?? checkMainZoneOn(context);
  if (failure !== null) return failure;
  const { status } = await applyUserChange(context, { kind: 'sleep', minutes });
  const message = `${describeZone(context, 'main')} turns off in ${formatSpokenMinutes(minutes)}.`;
  return describeStatus(context, status, 'the sleep timer', message);
}

export async function cancelSleepTimer(context: ActionContext): Promise<ActionResult> {
  const message = 'The sleep timer is off.';
  if (checkMainZoneOn(context) !== null) return createSuccess(message);
  const failure = checkControlPort(context);
  if (failure !== null) return failure;
  const { status } = await applyUserChange(context, { kind: 'sleep', minutes: null });
  return describeStatus(context, status, 'the sleep timer', message);
}
