import Joi from 'joi';

import { parseAction } from '../actions/parse-action';
import type { Action } from '../domain/action';
import type { WidgetRequest } from '../domain/widget-request';

const MAX_REQUEST_LENGTH = 2048;
const MAX_ID_LENGTH = 64;

/** No action here can raise a limit or write unclamped text to the receiver. */
const EXTERNAL_ACTION_TYPES: readonly Action['type'][] = [
  'setPower',
  'togglePower',
  'stepVolume',
  'setSpokenVolume',
  'setMute',
  'toggleMute',
  'selectInputByName',
  'runScene',
  'runSceneByName',
  'setNightMode',
  'toggleNightMode',
  'startSleepTimer',
  'cancelSleepTimer',
];

const REQUEST_SCHEMA = Joi.object<Omit<WidgetRequest, 'action'> & { action: object }>({
  id: Joi.string().max(MAX_ID_LENGTH).required(),
  expiresAt: Joi.number().required(),
  receiverId: Joi.string().max(MAX_ID_LENGTH),
  action: Joi.object().required(),
})
  .label('request')
  .prefs({ convert: false });

/** `error` is a sentence for the user. */
type ParsedRequest = { request: WidgetRequest } | { error: string };

function describeInvalidRequest(cause: string): ParsedRequest {
  return { error: `Nothing was sent, because the request isn’t valid: ${cause}` };
}

export function parseRequest(requestJson: string): ParsedRequest {
  if (requestJson.length > MAX_REQUEST_LENGTH) {
    return describeInvalidRequest(`it is longer than ${MAX_REQUEST_LENGTH} characters`);
  }
  let value: unknown;
  try {
    value = JSON.parse(requestJson);
  } catch {
    return describeInvalidRequest('it is not JSON');
  }
  const envelope = REQUEST_SCHEMA.validate(value);
  if (envelope.error) return describeInvalidRequest(envelope.error.message);
  const parsed = parseAction(envelope.value.action);
  if ('error' in parsed) return describeInvalidRequest(parsed.error);
  if (!EXTERNAL_ACTION_TYPES.includes(parsed.action.type)) {
    return { error: 'That can only be done in the app.' };
  }
  return { request: { ...envelope.value, action: parsed.action } };
}
