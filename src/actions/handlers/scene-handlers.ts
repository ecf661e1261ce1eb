import type { ActionResult } from '../../domain/action';
import { findByName } from '../../domain/name-matching';
import type { Scene } from '../../domain/scene';
import { listScenes } from '../../storage/scenes';
import { planScene } from '../sequences/scene-steps';
import type { SequenceOutcome } from '../sequences/sequence-runner';
import {
  type ActionContext,
  createFailure,
  createSuccess,
  createWarning,
  describeAmbiguousName,
  describeStatus,
  formatList,
} from './action-context';
import { describeVolume } from './volume-handlers';

export const ALL_ZONE_STEREO_NOTE = 'All Zone Stereo was turned off first.';

/** Null when every step succeeded. */
export function describeIncompleteSequence(
  context: ActionContext,
  outcome: SequenceOutcome,
): ActionResult | null {
  const subject = formatList(outcome.failedLabels, 'and');
  if (outcome.status !== 'finished') return describeStatus(context, outcome.status, subject, '');
  return outcome.failedLabels.length > 0
    ? describeStatus(context, 'unconfirmed', subject, '')
    : null;
}

export async function runScene(context: ActionContext, scene: Scene): Promise<ActionResult> {
  const { session, expiresAt } = context;
  const wasAllZoneStereo = session.client.getState().displayed.isAllZoneStereo;
  const { steps, warnings } = planScene(session, scene);
  const outcome = await session.sequenceRunner.runSteps(scene.id, steps, expiresAt);
  const incompleteResult = describeIncompleteSequence(context, outcome);
  if (incompleteResult !== null) return incompleteResult;

  const { zones, isAllZoneStereo } = session.client.getState().displayed;
  if (wasAllZoneStereo && !isAllZoneStereo) warnings.push(ALL_ZONE_STEREO_NOTE);
  const volumeText = describeVolume(context, 'main', scene.volumeRaw, zones.main.volumeRaw ?? 0);
  const message = `${scene.name} is on at ${volumeText}.`;
  return warnings.length === 0
    ? createSuccess(message)
    : createWarning([message, ...warnings].join(' '));
}

export async function runSceneByName(context: ActionContext, name: string): Promise<ActionResult> {
  const { store, id } = context.session.record;
  const match = findByName(listScenes(store, id), name, (scene) => scene.name);
  if (match.status === 'found') return runScene(context, match.item);
  if (match.status === 'ambiguous')
    return describeAmbiguousName(
      name,
      match.matches.map((scene) => scene.name),
    );
  return createFailure(`There is no scene called “${name.trim()}”.`);
}
