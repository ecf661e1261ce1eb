import type Joi from 'joi';

import { hasNewerFormatVersion } from '../document-schemas';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, backupSchema, type Backup } from './backup-schema';

export const MAX_BACKUP_BYTE_COUNT = 1_000_000;
/** Also for a file that the picker refuses to read because of its size. */
export const OVERSIZED_BACKUP_MESSAGE = 'This file is over 1 MB, which is too large for a backup.';

const NOT_A_BACKUP_MESSAGE = 'This file isn’t a backup from this app.';
const EXPORT_ADVICE = 'Export a new backup and try again.';

/** What the user calls the field at the end of a validation path. */
const FIELD_LABELS = new Map([
  ['formatVersion', 'the version number'],
  ['receivers', 'the list of receivers'],
  ['scenes', 'the list of scenes'],
  ['soundFavorites', 'the list of sound favorites'],
  ['inputs', 'the list of inputs'],
  ['settings', 'a setting'],
  ['name', 'the name'],
  ['host', 'the IP address'],
  ['port', 'the port'],
  ['ceilingRaw', 'the volume limit'],
  ['nightCeilingRaw', 'the Night Mode limit'],
  ['inputCode', 'the input'],
  ['volumeRaw', 'the volume'],
  ['soundMode', 'the sound mode'],
  ['zone2InputCode', 'the Zone 2 input'],
  ['zone2VolumeRaw', 'the Zone 2 volume'],
  ['channelTrims', 'a speaker level'],
]);

const ITEM_LABELS = new Map([
  ['receivers', 'receiver'],
  ['scenes', 'scene'],
  ['soundFavorites', 'sound favorite'],
]);

/** For example "the volume of scene 2 of receiver 1". */
function describePath(path: Joi.ValidationErrorItem['path']): string {
  let fieldLabel = 'an entry';
  const itemLabels: string[] = [];
  path.forEach((segment, index) => {
    const itemLabel = ITEM_LABELS.get(String(path[index - 1]));
    if (typeof segment === 'number' && itemLabel !== undefined) {
      itemLabels.unshift(`${itemLabel} ${segment + 1}`);
      fieldLabel = 'a detail';
    } else {
      fieldLabel = FIELD_LABELS.get(String(segment)) ?? fieldLabel;
    }
  });
  return [fieldLabel, ...itemLabels].join(' of ');
}

function describeValidationError({ details: [detail] }: Joi.ValidationError): string {
  const problem =
    detail?.type === 'any.required'
      ? 'is missing'
      : detail?.type === 'array.unique'
        ? 'has the same entry twice'
        : 'isn’t valid';
  return `This backup is damaged: ${describePath(detail?.path ?? [])} ${problem}. ${EXPORT_ADVICE}`;
}

function isOversized(text: string): boolean {
  // The length check avoids encoding an oversized `text`: a code unit takes at least one byte.
  return (
    text.length > MAX_BACKUP_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT
  );
}

/** Returns undefined for invalid JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `error` is a sentence for the user that names the cause. */
export function parseBackup(text: string): { backup: Backup } | { error: string } {
  if (isOversized(text)) return { error: OVERSIZED_BACKUP_MESSAGE };
  // `trim` also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: `This file is empty. ${EXPORT_ADVICE}` };
  // UTF-16 text that was decoded as UTF-8 has a NUL beside each ASCII character.
  if (!trimmedText.replaceAll('\0', '').includes(BACKUP_FORMAT)) {
    return { error: NOT_A_BACKUP_MESSAGE };
  }
  if (trimmedText.includes('\ufffd') || trimmedText.includes('\0')) {
    return { error: 'This backup has unreadable characters. Save it as UTF-8 and try again.' };
  }
  const json = parseJson(trimmedText);
  if (json === undefined) {
    return { error: `This backup is damaged or incomplete. ${EXPORT_ADVICE}` };
  }
  if (hasNewerFormatVersion(json, BACKUP_FORMAT_VERSION)) {
    return {
      error: 'This backup is from a newer version of the app. Update the app to import it.',
    };
  }
  const result = backupSchema.validate(json);
  return result.error ? { error: describeValidationError(result.error) } : { backup: result.value };
}
