import Joi from 'joi';

import { FOLLOW_MAIN_INPUT_CODE, isInputCode } from './inputs';
import { isNameWithinLength } from './name-length';
import { MAX_SCENE_NAME_LENGTH, SCENE_ICONS, type SceneFields } from './scene';
import { SOUND_FAVORITE_SLOTS } from './sound-favorite';
import { isSoundModeCommand } from './sound-modes';
import { DB_SCALE_MAX_RAW } from './volume';
import { formatVolume, type VolumeUnit } from './volume-format';

export type SceneErrors = Partial<Record<keyof SceneFields, string>>;

/** A scene as a backup or a `--scenes` file holds it. */
export interface SceneEntry extends SceneFields {
  id: string;
}

export interface SceneValidationOptions {
  ceilingRaw: number;
  hasDbScale: boolean;
  unit: VolumeUnit;
}

const MAX_ID_LENGTH = 200;

function createCheckedStringSchema(isValid: (text: string) => boolean): Joi.StringSchema {
  return Joi.string().custom((text: string, helpers) =>
    isValid(text) ? text : helpers.error('any.invalid'),
  );
}

export const idSchema = Joi.string()
  .max(MAX_ID_LENGTH)
  .pattern(/^[ -~]+$/);
export const inputCodeSchema = createCheckedStringSchema(isInputCode);
export const soundModeSchema = createCheckedStringSchema(isSoundModeCommand);
export const volumeRawSchema = Joi.number().strict().min(0).max(DB_SCALE_MAX_RAW);

const sceneFieldSchemas = {
  name: createCheckedStringSchema((name) => isNameWithinLength(name, MAX_SCENE_NAME_LENGTH))
    .trim()
    .required(),
  icon: Joi.string()
    .valid(...SCENE_ICONS)
    .default(SCENE_ICONS[0]),
  inputCode: inputCodeSchema.invalid(FOLLOW_MAIN_INPUT_CODE).insensitive().required(),
  volumeRaw: volumeRawSchema.required(),
  soundMode: soundModeSchema.allow(null).default(null),
  soundFavoriteSlot: Joi.valid(null, ...SOUND_FAVORITE_SLOTS).default(null),
  zone2Action: Joi.string().valid('on', 'off', 'none').default('none'),
  zone2InputCode: inputCodeSchema.allow(null).default(null),
  zone2VolumeRaw: volumeRawSchema.allow(null).default(null),
} satisfies Record<keyof SceneFields, Joi.Schema>;

const sceneFieldsSchema = Joi.object<SceneFields>(sceneFieldSchemas);

/** Requires `id`, `name`, `inputCode` and `volumeRaw`. The ceiling applies when the scene runs. */
export const sceneEntrySchema = Joi.object<SceneEntry>({
  id: idSchema.required(),
  ...sceneFieldSchemas,
});

const FIELD_ERRORS: Required<SceneErrors> = {
  name: `Use ${MAX_SCENE_NAME_LENGTH} characters or fewer.`,
  icon: 'Choose an icon.',
  inputCode: 'Choose an input.',
  volumeRaw: 'Choose a volume.',
  soundMode: 'Choose a sound mode from the list.',
  soundFavoriteSlot: 'Choose one of your sound favorites.',
  zone2Action: 'Choose what Zone 2 does.',
  zone2InputCode: 'Choose an input for Zone 2.',
  zone2VolumeRaw: 'Choose a volume for Zone 2.',
};

function getCeilingError({ ceilingRaw, hasDbScale, unit }: SceneValidationOptions): string {
  const otherUnit = unit === 'db' ? 'raw' : 'db';
  const limitText = hasDbScale
    ? `${formatVolume(ceilingRaw, unit)} (${formatVolume(ceilingRaw, otherUnit)})`
    : formatVolume(ceilingRaw, 'raw');
  return `Above your volume limit of ${limitText}.`;
}

/** `errors` holds one sentence for the user per invalid field. */
export function validateScene(
  fields: SceneFields,
  options: SceneValidationOptions,
): { fields: SceneFields } | { errors: SceneErrors } {
  const result = sceneFieldsSchema.validate(fields, { abortEarly: false, stripUnknown: true });
  const errors: SceneErrors = {};
  for (const { path } of result.error?.details ?? []) {
    const field = path[0] as keyof SceneFields;
    errors[field] = FIELD_ERRORS[field];
  }
  if (fields.name.trim() === '') errors.name = 'Give the scene a name.';
  if (fields.volumeRaw > options.ceilingRaw) errors.volumeRaw = getCeilingError(options);
  if (fields.zone2Action === 'on' && (fields.zone2VolumeRaw ?? 0) > options.ceilingRaw) {
    errors.zone2VolumeRaw = getCeilingError(options);
  }
  return result.error || Object.keys(errors).length > 0 ? { errors } : { fields: result.value };
}
