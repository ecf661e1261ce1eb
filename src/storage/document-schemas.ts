import Joi from 'joi';

import type { Input } from '../domain/inputs';
import { MINUTES_PER_DAY } from '../domain/night-mode';
import type { Preferences } from '../domain/preferences';
import type { Capabilities, Receiver } from '../domain/receiver';
import type { LastKnownState } from '../domain/receiver-state';
import { SCENE_ICONS } from '../domain/scene';
import type { SceneEntry } from '../domain/scene-validation';
import { SOUND_FAVORITE_SLOTS } from '../domain/sound-favorite';
import { mapZones, type ZoneState } from '../domain/zones';
import type { SoundFavoriteEntry } from './sound-favorites';
import type { TipRecord } from './tips';

// These schemas check types, not ranges: whatever the app has saved must load again, including an
// out-of-range value that a receiver reported. The backup adds the range checks.

/** Fails to compile when `Fields` gains a property that has no schema. */
export function createObjectSchema<Fields>(
  fieldSchemas: Record<keyof Fields, Joi.Schema>,
): Joi.ObjectSchema<Fields> {
  return Joi.object<Fields>(fieldSchemas);
}

const textSchema = Joi.string().allow('');
const nullableTextSchema = textSchema.allow(null);
const numberSchema = Joi.number().strict();
const nullableNumberSchema = numberSchema.allow(null);
const booleanSchema = Joi.boolean().strict();
const minuteSchema = numberSchema.integer().min(0).less(MINUTES_PER_DAY);

export const capabilitiesSchema = createObjectSchema<Capabilities>({
  zoneCount: numberSchema,
  volumeMaxRaw: numberSchema,
  hasDbScale: booleanSchema,
  hasPower: booleanSchema,
  hasMainZonePower: booleanSchema,
  hasMute: booleanSchema,
  hasInputSelection: booleanSchema,
  soundModeCommands: Joi.array().items(textSchema),
  hasSoundModeGroupReports: booleanSchema,
  sleepMaxMinutes: numberSchema,
  hasAudyssey: booleanSchema,
  hasLfc: booleanSchema,
  hasDirac: booleanSchema,
  hasHeos: booleanSchema,
  hasChannelTrims: booleanSchema,
  hasSignalDetails: booleanSchema,
  hasMenu: booleanSchema,
  settingIds: Joi.array().items(textSchema),
});

const zoneStateSchema = createObjectSchema<ZoneState>({
  power: booleanSchema.allow(null),
  volumeRaw: nullableNumberSchema,
  mute: booleanSchema.allow(null),
  inputCode: nullableTextSchema,
});

const lastKnownStateSchema = createObjectSchema<LastKnownState>({
  zones: Joi.object(mapZones(() => zoneStateSchema)),
  soundMode: nullableTextSchema,
  soundModeGroup: nullableTextSchema,
  sleepEndsAt: nullableNumberSchema,
});

export const receiverSchema = createObjectSchema<Receiver>({
  id: Joi.string(),
  name: textSchema,
  host: textSchema,
  port: numberSchema,
  httpPort: nullableNumberSchema,
  macAddress: nullableTextSchema,
  brand: Joi.valid('Denon', 'Marantz', null),
  modelCode: nullableTextSchema,
  profileId: nullableTextSchema,
  mode: Joi.valid('verified', 'experimental', 'demo'),
  isScaleDescribed: booleanSchema,
  capabilities: capabilitiesSchema,
  ceilingRaw: nullableNumberSchema,
  nightCeilingRaw: nullableNumberSchema,
  receiverLimits: Joi.object(mapZones(() => nullableNumberSchema)),
  zoneNames: Joi.object(mapZones(() => nullableTextSchema)),
  lastSeenAt: nullableNumberSchema,
  lastKnownState: lastKnownStateSchema.allow(null),
});

export const inputSchema = createObjectSchema<Input>({
  code: textSchema,
  displayName: textSchema,
  visible: booleanSchema,
});

export const storedSceneSchema = createObjectSchema<SceneEntry>({
  id: Joi.string(),
  name: textSchema,
  icon: Joi.valid(...SCENE_ICONS),
  inputCode: textSchema,
  volumeRaw: numberSchema,
  soundMode: nullableTextSchema,
  soundFavoriteSlot: nullableNumberSchema,
  zone2Action: Joi.valid('on', 'off', 'none'),
  zone2InputCode: nullableTextSchema,
  zone2VolumeRaw: nullableNumberSchema,
});

export const soundFavoriteSchema = createObjectSchema<SoundFavoriteEntry>({
  slot: Joi.valid(...SOUND_FAVORITE_SLOTS),
  name: textSchema,
  soundMode: nullableTextSchema,
  settings: Joi.object().pattern(textSchema, [textSchema, numberSchema]),
  channelTrims: Joi.object().pattern(textSchema, numberSchema),
});

export const preferencesSchema = createObjectSchema<Preferences>({
  defaultReceiverId: nullableTextSchema,
  controlStyle: Joi.valid('dial', 'fader'),
  volumeUnit: Joi.valid('db', 'raw'),
  isVolumeGuardOn: booleanSchema,
  isNightModeOn: booleanSchema,
  isNightScheduleOn: booleanSchema,
  nightStartMinute: minuteSchema,
  nightEndMinute: minuteSchema,
  nightOverrideEndsAt: nullableNumberSchema,
});

export const tipSchema = createObjectSchema<TipRecord>({
  transactionId: textSchema,
  productId: textSchema,
  purchasedAt: numberSchema,
});

/** A joi rule: a repeated receiver or scene id would overwrite a row. */
export function checkUniqueIds<Entry extends { id: string; scenes: { id: string }[] }>(
  receivers: Entry[],
  helpers: Joi.CustomHelpers,
): Entry[] | Joi.ErrorReport {
  const hasRepeatedId = (items: { id: string }[]): boolean =>
    new Set(items.map(({ id }) => id)).size < items.length;
  const scenes = receivers.flatMap((receiver) => receiver.scenes);
  return hasRepeatedId(receivers) || hasRepeatedId(scenes)
    ? helpers.error('array.unique')
    : receivers;
}

export function hasNewerFormatVersion(document: unknown, supportedVersion: number): boolean {
  const formatVersion = numberSchema.integer().greater(supportedVersion).required();
  return !Joi.object({ formatVersion }).unknown().required().validate(document).error;
}
