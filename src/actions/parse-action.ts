import Joi from 'joi';

import { type Action, MENU_KEYS } from '../domain/action';
import { CHANNEL_CODES } from '../domain/channels';
import {
  CHANNEL_TRIM_RANGE,
  isAllowedSettingValue,
  SETTING_IDS,
  type SettingId,
  type SettingValue,
} from '../domain/receiver-settings';
import { inputCodeSchema, soundModeSchema, volumeRawSchema } from '../domain/scene-validation';
import { SOUND_FAVORITE_SLOTS } from '../domain/sound-favorite';
import { ZONE_IDS } from '../domain/zones';

const MAX_TEXT_LENGTH = 1_000;

const zone = Joi.valid(...ZONE_IDS);
const finiteNumber = Joi.number().unsafe();
const text = Joi.string().allow('').max(MAX_TEXT_LENGTH);
const channel = Joi.valid(...CHANNEL_CODES);
const trimDb = Joi.number()
  .min(CHANNEL_TRIM_RANGE.min)
  .max(CHANNEL_TRIM_RANGE.max)
  .multiple(CHANNEL_TRIM_RANGE.step);

function createSettingValueSchema(settingId: SettingId): Joi.Schema {
  return Joi.any().custom((value: SettingValue, helpers) =>
    isAllowedSettingValue(settingId, value) ? value : helpers.error('any.invalid'),
  );
}

const FIELD_SCHEMAS: Record<Action['type'], Joi.SchemaMap> = {
  setPower: { zone, isOn: Joi.boolean() },
  togglePower: { zone },
  turnAllZonesOff: {},
  setVolume: { zone, volumeRaw: finiteNumber },
  stepVolume: { zone, deltaRaw: finiteNumber },
  setSpokenVolume: { zone, volume: finiteNumber },
  lowerToLimit: { zone },
  setMute: { zone, isMuted: Joi.boolean() },
  toggleMute: { zone },
  selectInput: { zone, inputCode: inputCodeSchema },
  selectInputByName: { zone, name: text },
  selectSoundMode: {
    soundMode: soundModeSchema,
    group: Joi.valid('movie', 'music', 'game', 'pure').optional(),
  },
  runScene: { sceneId: text },
  runSceneByName: { name: text },
  setNightMode: { isOn: Joi.boolean() },
  toggleNightMode: {},
  setCeilings: {
    ceilingRaw: volumeRawSchema.optional(),
    nightCeilingRaw: volumeRawSchema.optional(),
  },
  startSleepTimer: { minutes: finiteNumber },
  cancelSleepTimer: {},
  setSetting: {
    settingId: Joi.valid(...SETTING_IDS),
    value: Joi.when('settingId', {
      switch: SETTING_IDS.map((settingId) => ({
        is: settingId,
        then: createSettingValueSchema(settingId),
      })),
    }),
  },
  setChannelTrim: { channel, trimDb },
  resetChannelTrims: {},
  applySoundFavorite: { slot: Joi.valid(...SOUND_FAVORITE_SLOTS) },
  applySoundSnapshot: {
    snapshot: Joi.object({
      soundMode: soundModeSchema.allow(null),
      settings: Joi.object(
        Object.fromEntries(SETTING_IDS.map((id) => [id, createSettingValueSchema(id).optional()])),
      ),
      channelTrims: Joi.object().pattern(channel, trimDb),
    }).unknown(),
  },
  pressMenuKey: { key: Joi.valid(...MENU_KEYS) },
  controlPlayback: { command: Joi.valid('play', 'pause', 'stop', 'next', 'previous') },
  sendConsoleCommand: { text },
};

const TYPE_SCHEMA = Joi.object<{ type: Action['type'] }>({
  type: Joi.valid(...Object.keys(FIELD_SCHEMAS)),
}).label('action');

const ACTION_SCHEMAS = Object.fromEntries(
  Object.entries(FIELD_SCHEMAS).map(([type, fields]) => [type, Joi.object({ type, ...fields })]),
) as Record<Action['type'], Joi.ObjectSchema<Action>>;

const VALIDATION_OPTIONS = { presence: 'required', convert: false, allowUnknown: true } as const;

/** Checks every value that can reach the wire. The error names the field. */
export function parseAction(value: unknown): { action: Action } | { error: string } {
  const typeResult = TYPE_SCHEMA.validate(value, VALIDATION_OPTIONS);
  if (typeResult.error !== undefined) return { error: typeResult.error.message };
  const result = ACTION_SCHEMAS[typeResult.value.type].validate(value, {
    ...VALIDATION_OPTIONS,
    allowUnknown: false,
    stripUnknown: true,
  });
  return result.error === undefined ? { action: result.value } : { error: result.error.message };
}
