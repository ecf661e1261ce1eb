import { waitForState } from '../../domain/observable';
import type { SoundModeGroup } from '../../domain/receiver-state';
import {
  getActiveSoundModeCommand,
  getCommandOfGroup,
  getGroupOfCommand,
} from '../../domain/sound-modes';
import type { StateKey } from '../../protocol/control/queries';
import type { ClientState } from '../../receiver/client-state';
import type { ChangeOptions, ChangeStatus } from '../../receiver/pending-change';
import type { ReceiverClient } from '../../receiver/receiver-client';

/** Longer than an input change can stay pending. */
const INPUT_CHANGE_TIMEOUT_MS = 12_000;

function listModeKeys(client: ReceiverClient, command: string): StateKey[] {
  if (!client.hasSoundModeGroupReports()) return ['soundMode'];
  if (getGroupOfCommand(command) !== null) {
    // Only the mode shows All Zone Stereo, and a cold request starts before the probe reports it.
    return client.isReported('soundMode') ? ['soundModeGroup'] : ['soundMode', 'soundModeGroup'];
  }
  return command === 'AUTO' ? ['soundMode', 'soundModeGroup'] : ['soundMode'];
}

function isModeActive(client: ReceiverClient, command: string): boolean {
  const { displayed, pendingKeys } = client.getState();
  // A request for the pending command shares its confirmation, without a second write.
  if (pendingKeys.includes('soundMode') && displayed.soundMode === command) return false;
  const group = getGroupOfCommand(command);
  return group === null
    ? getActiveSoundModeCommand(displayed) === command
    : displayed.soundModeGroup === group;
}

/** Turns All Zone Stereo off first, because it blocks every other mode. */
async function sendSoundMode(
  client: ReceiverClient,
  command: string,
  options: ChangeOptions,
): Promise<ChangeStatus> {
  if (client.getState().displayed.isAllZoneStereo) {
    const { status } = await client.applyChange({ kind: 'allZoneStereo', isOn: false }, options);
    if (status !== 'confirmed') return status;
    return applySoundMode(client, command, options);
  }
  return (await client.applyChange({ kind: 'soundModeCommand', command }, options)).status;
}

/**
 * Queries first, and sends the command only if its mode is not active: an input change can have
 * changed the mode, and repeating a group command would step to the group's next mode.
 */
export async function applySoundMode(
  client: ReceiverClient,
  command: string,
  options: ChangeOptions,
): Promise<ChangeStatus> {
  const reads = await Promise.all(
    listModeKeys(client, command).map((key) => client.readValue(key)),
  );
  if (options.signal?.aborted) return 'superseded';
  if (reads.includes(false)) return client.isConnected() ? 'unconfirmed' : 'disconnected';
  const isInEffect = !client.getState().displayed.isAllZoneStereo && isModeActive(client, command);
  return isInEffect ? 'confirmed' : sendSoundMode(client, command, options);
}

function isInputSettled({ pendingKeys }: ClientState): boolean {
  return !pendingKeys.includes('main.input');
}

/** Applies the user's choice of a mode. With `group`, that group is selected first. */
export async function applyModeSelection(
  client: ReceiverClient,
  { soundMode: command, group }: { soundMode: string; group?: SoundModeGroup },
  options: ChangeOptions,
): Promise<ChangeStatus> {
  // A new input restores its own mode, and the report of that mode would confirm the command.
  if (!isInputSettled(client.getState())) {
    await waitForState(client, isInputSettled, INPUT_CHANGE_TIMEOUT_MS);
    if (options.signal?.aborted) return 'superseded';
  }
  const isGroupActive = group === undefined || group === client.getState().displayed.soundModeGroup;
  const groupCommand = isGroupActive ? null : getCommandOfGroup(group);
  if (groupCommand !== null) {
    const status = await applySoundMode(client, groupCommand, options);
    if (status !== 'confirmed') return status;
  }
  const selectMode = getGroupOfCommand(command) === null ? sendSoundMode : applySoundMode;
  return selectMode(client, command, options);
}
