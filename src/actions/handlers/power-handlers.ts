import type { ActionResult } from '../../domain/action';
import { findInputByName, FOLLOW_MAIN_INPUT_CODE, getInputName } from '../../domain/inputs';
import type { ZoneId } from '../../domain/zones';
import { getStateKey } from '../../protocol/control/queries';
import { createPowerChange, turnZoneOn } from '../sequences/apply-power';
import {
  type ActionContext,
  applyUserChange,
  createFailure,
  createWarning,
  describeAmbiguousName,
  describeStatus,
  describeZone,
  readStartingValue,
} from './action-context';

function addVolumeWarning(result: ActionResult, isVolumeUnverified: boolean): ActionResult {
  if (!result.isSuccess || result.isSuperseded || !isVolumeUnverified) return result;
  return createWarning(`${result.message} Its volume couldn’t be checked against your limit.`);
}

export async function setPower(
  context: ActionContext,
  zone: ZoneId,
  isOn: boolean,
): Promise<ActionResult> {
  const { session, expiresAt } = context;
  const change = createPowerChange(session, zone, isOn);
  const message = `${describeZone(context, zone)} is ${isOn ? 'on' : 'off'}.`;
  if (!isOn) {
    const { status } = await applyUserChange(context, change);
    return describeStatus(context, status, 'the power', message);
  }
  session.yieldToChange(change);
  const { status, isVolumeUnverified } = await turnZoneOn(session, zone, { expiresAt });
  return addVolumeWarning(
    describeStatus(context, status, 'the power', message),
    isVolumeUnverified,
  );
}

export async function togglePower(context: ActionContext, zone: ZoneId): Promise<ActionResult> {
  const { client } = context.session;
  const key = getStateKey(createPowerChange(context.session, zone, true));
  const readResult = client.isReported(key)
    ? null
    : await readStartingValue(context, key, 'the power');
  if (readResult !== null) return readResult;
  return setPower(context, zone, client.getState().displayed.zones[zone].power !== true);
}

export async function turnAllZonesOff(context: ActionContext): Promise<ActionResult> {
  const { status } = await applyUserChange(context, { kind: 'unitPower', isOn: false });
  return describeStatus(context, status, 'the power', 'All zones are off.');
}

/** An input command would turn the zone on by itself, at a volume that nothing has checked. */
export async function selectInput(
  context: ActionContext,
  zone: ZoneId,
  inputCode: string,
): Promise<ActionResult> {
  const { session, expiresAt } = context;
  if (zone === 'main' && inputCode === FOLLOW_MAIN_INPUT_CODE) {
    return createFailure('Only Zone 2 and Zone 3 can follow the main zone.');
  }
  const [{ isVolumeUnverified }, { status }] = await Promise.all([
    turnZoneOn(session, zone, { expiresAt }),
    applyUserChange(context, { kind: 'input', zone, inputCode }),
  ]);
  const inputName = getInputName(session.record.listInputs(), inputCode);
  const result = describeStatus(context, status, 'the input', `Switched to ${inputName}.`);
  return addVolumeWarning(result, isVolumeUnverified);
}

export async function selectInputByName(
  context: ActionContext,
  zone: ZoneId,
  name: string,
): Promise<ActionResult> {
  const { record } = context.session;
  const match = findInputByName(record.listInputs(), name);
  if (match.status === 'found') return selectInput(context, zone, match.item.code);
  if (match.status === 'ambiguous') {
    return describeAmbiguousName(
      name,
      match.matches.map((input) => input.displayName),
    );
  }
  return createFailure(`${record.getReceiver().name} has no input called “${name.trim()}”.`);
}
