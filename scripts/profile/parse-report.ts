import Joi from 'joi';

import {
  type DiagnosticReport,
  REPORT_FORMAT,
  REPORT_FORMAT_VERSION,
} from '../../src/actions/diagnostics/diagnostic-report';
import { DB_SCALE_MAX_RAW } from '../../src/domain/volume';
import { ZONE_IDS } from '../../src/domain/zones';

const IDENTITY_FIELDS = {
  brand: Joi.valid('Denon', 'Marantz', null),
  modelCode: Joi.string().max(32).allow(null),
};

/** Only the fields that a profile is made from. */
const REPORT_SCHEMA = Joi.object<DiagnosticReport>({
  format: Joi.valid(REPORT_FORMAT),
  formatVersion: Joi.valid(REPORT_FORMAT_VERSION),
  condition: Joi.valid('on', 'standby', 'http', 'unreachable'),
  receiver: Joi.object({ ...IDENTITY_FIELDS, mode: Joi.string() }),
  description: Joi.object({
    ...IDENTITY_FIELDS,
    category: Joi.valid('avReceiver', 'stereoReceiver', 'cdReceiver', null),
    zoneCount: Joi.number().integer().min(1).max(ZONE_IDS.length).allow(null),
    volumeMaxRaw: Joi.number().min(1).max(DB_SCALE_MAX_RAW).allow(null),
    hasAudyssey: Joi.boolean(),
    hasLfc: Joi.boolean(),
    hasDirac: Joi.boolean(),
    hasHeos: Joi.boolean(),
  }).allow(null),
  queries: Joi.array().items(
    Joi.object({
      query: Joi.string(),
      reply: Joi.alternatives(Joi.array().items(Joi.string()), Joi.valid('no reply', 'not sent')),
    }).optional(),
  ),
}).label('report');

function parseJson(text: string): unknown {
  try {
    // Trimming also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

export function parseReport(text: string): DiagnosticReport {
  const result = REPORT_SCHEMA.validate(parseJson(text), {
    presence: 'required',
    allowUnknown: true,
    convert: false,
  });
  if (result.error !== undefined) {
    throw new Error(`The file is not a diagnostic report: ${result.error.message}`);
  }
  return result.value;
}
