import Joi from 'joi';

import { CHANNEL_CODES } from '../../domain/channels';
import { parseIpAddress } from '../../domain/ip-address';
import type { Preferences } from '../../domain/preferences';
import {
  CHANNEL_TRIM_RANGE,
  isAllowedSettingValue,
  SETTING_IDS,
  type SettingId,
  type SettingValue,
} from '../../domain/receiver-settings';
import {
  idSchema,
  inputCodeSchema,
  sceneEntrySchema,
  soundModeSchema,
  volumeRawSchema,
} from '../../domain/scene-validation';
import { mapZones, ZONE_IDS } from '../../domain/zones';
import {
  capabilitiesSchema,
  checkUniqueIds,
  createObjectSchema,
  inputSchema,
  preferencesSchema,
  receiverSchema,
  soundFavoriteSchema,
} from '../document-schemas';
import { MAX_STORED_INPUT_COUNT, MAX_STORED_NAME_LENGTH } from '../inputs';
import type { ReceiverEntry } from '../store-document';

export const BACKUP_FORMAT = 'av-receiver-remote-backup';
export const BACKUP_FORMAT_VERSION = 1;

export type BackupReceiver = Omit<ReceiverEntry, 'lastSeenAt' | 'lastKnownState'>;

export interface Backup {
  format: typeof BACKUP_FORMAT;
  formatVersion: number;
  settings: Omit<Preferences, 'nightOverrideEndsAt'>;
  receivers: BackupReceiver[];
}

/** `SLP` takes three digits. */
const MAX_SLEEP_MINUTES = 999;

/** Above the editors' limits, because a name can also be one that a receiver reported. */
const nameSchema = Joi.string().trim().max(MAX_STORED_NAME_LENGTH);
const portSchema = Joi.number().strict().port().min(1);
const limitSchema = volumeRawSchema.allow(null);
/** A receiver can report a limit above the volume scale, which has no effect. */
const receiverLimitSchema = Joi.number().strict().min(0).allow(null);
const ignoredSchema = Joi.any().optional().strip();

const hostSchema = Joi.string().custom((text: string, helpers) => {
  const address = parseIpAddress(text);
  return 'host' in address ? address.host : helpers.error('any.invalid');
});

function createSettingSchema(settingId: SettingId): Joi.Schema {
  return Joi.any()
    .optional()
    .custom((value: SettingValue, helpers) =>
      isAllowedSettingValue(settingId, value) ? value : helpers.error('any.invalid'),
    );
}

const trimSchema = Joi.number()
  .strict()
  .min(CHANNEL_TRIM_RANGE.min)
  .max(CHANNEL_TRIM_RANGE.max)
  .multiple(CHANNEL_TRIM_RANGE.step);

const backupFavoriteSchema = soundFavoriteSchema.keys({
  name: nameSchema,
  soundMode: soundModeSchema.allow(null),
  settings: Joi.object(
    Object.fromEntries(SETTING_IDS.map((id) => [id, createSettingSchema(id)])),
  ).unknown(false),
  channelTrims: Joi.object()
    .pattern(Joi.valid(...CHANNEL_CODES), trimSchema)
    .unknown(false),
});

const backupReceiverSchema = receiverSchema.append<ReceiverEntry>({
  id: idSchema,
  name: nameSchema,
  // The app never opens a connection to the demo's address.
  host: Joi.when('mode', { is: 'demo', then: nameSchema, otherwise: hostSchema }),
  port: portSchema,
  httpPort: portSchema.allow(null),
  macAddress: Joi.string().hex().length(12).uppercase().invalid('000000000000').allow(null),
  capabilities: capabilitiesSchema.keys({
    zoneCount: Joi.number().strict().integer().min(1).max(ZONE_IDS.length),
    volumeMaxRaw: volumeRawSchema,
    soundModeCommands: Joi.array().items(soundModeSchema),
    sleepMaxMinutes: Joi.number().strict().integer().min(0).max(MAX_SLEEP_MINUTES),
    settingIds: Joi.array().items(Joi.valid(...SETTING_IDS)),
  }),
  ceilingRaw: limitSchema,
  nightCeilingRaw: limitSchema,
  receiverLimits: Joi.object(mapZones(() => receiverLimitSchema)),
  zoneNames: Joi.object(mapZones(() => nameSchema.empty('').allow(null).optional().default(null))),
  lastSeenAt: ignoredSchema,
  lastKnownState: ignoredSchema,
  inputs: Joi.array()
    .items(inputSchema.keys({ code: inputCodeSchema, displayName: nameSchema }))
    .max(MAX_STORED_INPUT_COUNT)
    .unique('code'),
  scenes: Joi.array().items(sceneEntrySchema),
  soundFavorites: Joi.array().items(backupFavoriteSchema).unique('slot'),
});

/** Extends the stored document's type checks with a check of every value that reaches the wire. */
export const backupSchema = createObjectSchema<Backup>({
  format: Joi.valid(BACKUP_FORMAT),
  formatVersion: Joi.valid(BACKUP_FORMAT_VERSION),
  settings: preferencesSchema.keys({ nightOverrideEndsAt: ignoredSchema }),
  receivers: Joi.array().items(backupReceiverSchema).custom(checkUniqueIds),
}).prefs({ presence: 'required', stripUnknown: { objects: true } });
