import { getActiveSoundModeCommand, getGroupOfCommand } from '../../domain/sound-modes';
import type { StateKey } from '../../protocol/control/queries';
import type { ChangeOptions, ChangeStatus } from '../../receiver/pending-change';
import type { ReceiverClient } from '../../receiver/receiver-client';

function listModeKeys(client: ReceiverClient, command: string): StateKey[] {
  if (!client.hasSoundModeGroupReports()) return ['soundMode'];
  if (getGroupOfCommand(command) !== null) return ['soundModeGroup'];
  return command === 'AUTO' ? ['soundMode', 'soundModeGroup'] : ['soundMode'];
}

function isModeActive(client: ReceiverClient, command: string): boolean {
  const { displayed } = client.getState();
  const group = getGroupOfCommand(command);
  return group === null
    ? getActiveSoundModeCommand(displayed) === command
    : displayed.soundModeGroup === group;
}

/** Turns All Zone Stereo off first, because it blocks every other mode. */
export async function sendSoundMode(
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
