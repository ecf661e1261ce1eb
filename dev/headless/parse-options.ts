import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import Joi from 'joi';

import { parseIpAddress } from '../../src/domain/ip-address';
import { CONTROL_PORT } from '../../src/domain/network';
import {
  type SceneEntry,
  sceneEntrySchema,
  volumeRawSchema,
} from '../../src/domain/scene-validation';

export const USAGE =
  'Usage: npm run -s headless -- --host IP [--port N] [--ceiling RAW] [--night-ceiling RAW] [--scenes FILE]';

export interface HeadlessOptions {
  host: string;
  port: number;
  ceilingRaw: number | null;
  nightCeilingRaw: number | null;
  scenes: SceneEntry[];
}

function validateValue<Value>(
  schema: Joi.Schema<Value>,
  value: unknown,
  optionName: string,
): Value {
  const result = schema.validate(value, { stripUnknown: { objects: true } });
  if (result.error === undefined) return result.value;
  throw new Error(`${optionName} is invalid: ${result.error.message}`);
}

function parseCeiling(text: string | undefined, optionName: string): number | null {
  return text === undefined ? null : validateValue(volumeRawSchema.strict(false), text, optionName);
}

function readScenes(filePath: string): SceneEntry[] {
  let content: unknown;
  try {
    // TextDecoder drops the byte order mark that some editors write.
    content = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`--scenes ${filePath} is not readable JSON: ${(error as Error).message}`);
  }
  return validateValue(
    Joi.array<SceneEntry[]>().items(sceneEntrySchema).unique('id'),
    content,
    '--scenes',
  );
}

/** Throws an error that names the invalid option. */
export function parseOptions(args: string[]): HeadlessOptions {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args,
    options: { host: text, port: text, ceiling: text, 'night-ceiling': text, scenes: text },
  });
  if (values.host === undefined) throw new Error('--host is required');
  const address = parseIpAddress(values.host);
  if ('error' in address) throw new Error(`--host ${values.host} is invalid. ${address.error}`);
  return {
    host: address.host,
    port: validateValue(Joi.number().port().min(1), values.port ?? CONTROL_PORT, '--port'),
    ceilingRaw: parseCeiling(values.ceiling, '--ceiling'),
    nightCeilingRaw: parseCeiling(values['night-ceiling'], '--night-ceiling'),
    scenes: values.scenes === undefined ? [] : readScenes(values.scenes),
  };
}
