import type { ActionResult } from '../domain/action';
import { getNightModeSwitchPatch, isNightModeActive } from '../domain/night-mode';
import { waitForState } from '../domain/observable';
import type { Receiver } from '../domain/receiver';
import { mapZones, ZONE_IDS } from '../domain/zones';
import type { AppStore } from '../storage/app-store';
import { getPreferences, updatePreferences } from '../storage/preferences';
import { listReceivers } from '../storage/receivers';
import { type ActionOf, createSuccess, createWarning } from './handlers/action-context';
import type { LimitAction } from './handlers/dispatch-action';
import type { ReceiverSession } from './session/receiver-session';
import type { EnforcementResult } from './session/volume-supervisor';

/** How long Night Mode's result waits for the first reply of a receiver that it does not address. */
const OTHER_RECEIVER_REPLY_TIMEOUT_MS = 600;

export interface LimitActionContext {
  store: AppStore;
  session: ReceiverSession;
  getSession: (receiver: Receiver) => ReceiverSession;
  /** Connects if necessary, and lowers each playing zone that is above its limit. */
  enforceLimits: (session: ReceiverSession) => Promise<EnforcementResult>;
}

function describeEnforcement(
  session: ReceiverSession,
  result: EnforcementResult,
  message: string,
): ActionResult {
  const { name } = session.record.getReceiver();
  if (result === 'unverified') {
    return createWarning(`${message} ${name} didn’t answer, so its volume wasn’t checked.`);
  }
  return createSuccess(
    result === 'lowered' ? `${message} The volume was lowered to the limit.` : message,
  );
}

/** Waits only for a receiver that answers. The attempt to reach any other continues. */
async function enforceOtherLimits(
  context: LimitActionContext,
  session: ReceiverSession,
): Promise<void> {
  const enforcement = context.enforceLimits(session);
  const answeringState = await waitForState(
    session.client,
    ({ reportedKeys }) => reportedKeys.size > 0,
    OTHER_RECEIVER_REPLY_TIMEOUT_MS,
  );
  if (answeringState !== null) await enforcement;
}

/** Night Mode is one switch for all receivers; the result describes the addressed one. */
async function setNightMode(context: LimitActionContext, isOn: boolean): Promise<ActionResult> {
  const { store, session, getSession, enforceLimits } = context;
  updatePreferences(store, getNightModeSwitchPatch(getPreferences(store), isOn, Date.now()));
  if (!isOn) return createSuccess('Night Mode is off.');

  const otherSessions = listReceivers(store)
    .filter(({ id }) => id !== session.record.id)
    .map(getSession);
  const [result] = await Promise.all([
    enforceLimits(session),
    ...otherSessions.map((otherSession) => enforceOtherLimits(context, otherSession)),
  ]);
  return describeEnforcement(session, result, 'Night Mode is on.');
}

async function setCeilings(
  { session, enforceLimits }: LimitActionContext,
  { ceilingRaw, nightCeilingRaw }: ActionOf<'setCeilings'>,
): Promise<ActionResult> {
  const { record } = session;
  const previousLimitsRaw = mapZones((zone) => record.getVolumeLimit(zone).limitRaw);
  record.updateReceiver({
    ceilingRaw: ceilingRaw ?? record.getReceiver().ceilingRaw,
    nightCeilingRaw: nightCeilingRaw ?? record.getReceiver().nightCeilingRaw,
  });
  const isLowered = ZONE_IDS.some(
    (zone) => record.getVolumeLimit(zone).limitRaw < previousLimitsRaw[zone],
  );
  const result = isLowered ? await enforceLimits(session) : 'withinLimit';
  return describeEnforcement(session, result, 'The limit is saved.');
}

export function runLimitAction(
  context: LimitActionContext,
  action: LimitAction,
): Promise<ActionResult> {
  switch (action.type) {
    case 'setNightMode':
      return setNightMode(context, action.isOn);
    case 'toggleNightMode':
      return setNightMode(context, !isNightModeActive(getPreferences(context.store), Date.now()));
    case 'setCeilings':
      return setCeilings(context, action);
  }
}
