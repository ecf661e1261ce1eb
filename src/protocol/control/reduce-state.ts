import isEqual from 'fast-deep-equal';

import type { ReceiverState, SoundModeGroup } from '../../domain/receiver-state';
import { ALL_ZONE_STEREO, deriveSoundModeGroup, getGroupOfCommand } from '../../domain/sound-modes';
import { ZONE_IDS, type ZoneId, type ZoneState } from '../../domain/zones';
import type { Change, ControlMessage } from './control-message';

const MINUTE_MS = 60_000;
/** Bounds the memory that a faulty receiver can fill with invented input codes. */
const MAX_INPUT_COUNT = 64;

export interface ReduceContext {
  nowMs: number;
  /** Without `ZM`, `PWON` is the main zone's power. */
  hasMainZonePower: boolean;
  hasSoundModeGroupReports: boolean;
  /** The group whose command the app has just sent, for units that do not report the group. */
  commandedGroup: SoundModeGroup | null;
}

/** Returns `record` itself when nothing changes, so that subscribers can compare references. */
function setField<Fields, Key extends keyof Fields>(
  record: Fields,
  key: Key,
  value: Fields[Key],
): Fields {
  if (record[key] === value) return record;
  const copy = { ...record };
  copy[key] = value;
  return copy;
}

function mergeFields<Fields extends object>(record: Fields, fields: Partial<Fields>): Fields {
  const mergedRecord = { ...record, ...fields };
  return isEqual(mergedRecord, record) ? record : mergedRecord;
}

function setInputEntry<Value>(
  record: Record<string, Value>,
  inputCode: string,
  value: Value,
): Record<string, Value> {
  const hasCapacity = inputCode in record || Object.keys(record).length < MAX_INPUT_COUNT;
  return hasCapacity ? setField(record, inputCode, value) : record;
}

function setZoneField<Key extends keyof ZoneState>(
  state: ReceiverState,
  zone: ZoneId,
  key: Key,
  value: ZoneState[Key],
): ReceiverState {
  // Most lines end here, and a spread that always sees one shape is faster than that of `setField`.
  if (state.zones[zone][key] === value) return state;
  const zones = { ...state.zones };
  zones[zone] = { ...zones[zone] };
  zones[zone][key] = value;
  return { ...state, zones };
}

function setPower(state: ReceiverState, zone: ZoneId, isOn: boolean): ReceiverState {
  const nextState = setZoneField(state, zone, 'power', isOn);
  return zone === 'main' && !isOn ? setField(nextState, 'sleepEndsAt', null) : nextState;
}

function setAllZonesOff(state: ReceiverState): ReceiverState {
  return ZONE_IDS.filter((zone) => zone === 'main' || state.zones[zone].power !== null).reduce(
    (nextState, zone) => setPower(nextState, zone, false),
    state,
  );
}

function setSoundMode(state: ReceiverState, name: string, context: ReduceContext): ReceiverState {
  if (name === state.soundMode) {
    // The last known state restores the mode's name, but not this flag.
    return name === ALL_ZONE_STEREO ? setField(state, 'isAllZoneStereo', true) : state;
  }
  const retainedGroup = context.hasSoundModeGroupReports
    ? state.soundModeGroup
    : context.commandedGroup;
  const soundModeGroup = deriveSoundModeGroup(name) ?? retainedGroup;
  const isAllZoneStereo =
    name === ALL_ZONE_STEREO || (state.isAllZoneStereo && state.soundMode !== ALL_ZONE_STEREO);
  return { ...state, soundMode: name, soundModeGroup, isAllZoneStereo };
}

/** The receiver reports whole minutes, so a more precise end within one minute is kept. */
function setSleep(state: ReceiverState, minutes: number | null, nowMs: number): ReceiverState {
  if (minutes === null) return setField(state, 'sleepEndsAt', null);
  const reportedEndsAt = nowMs + minutes * MINUTE_MS;
  const isConsistent =
    state.sleepEndsAt !== null && Math.abs(state.sleepEndsAt - reportedEndsAt) <= MINUTE_MS;
  return isConsistent ? state : { ...state, sleepEndsAt: reportedEndsAt };
}

/** Applies one received line. Lists that are committed at their end are `ListCollector`'s job. */
export function reduceState(
  state: ReceiverState,
  message: ControlMessage,
  context: ReduceContext,
): ReceiverState {
  switch (message.kind) {
    case 'unitPower':
      if (!message.isOn) return setAllZonesOff(state);
      return context.hasMainZonePower ? state : setPower(state, 'main', true);
    case 'power':
      return setPower(state, message.zone, message.isOn);
    case 'volume':
      return setZoneField(state, message.zone, 'volumeRaw', message.volumeRaw);
    case 'mute':
      return setZoneField(state, message.zone, 'mute', message.isMuted);
    case 'input':
      return setZoneField(state, message.zone, 'inputCode', message.inputCode);
    case 'soundMode':
      return setSoundMode(state, message.name, context);
    case 'soundModeGroup':
      return setField(state, 'soundModeGroup', message.group);
    case 'allZoneStereo':
      return setField(state, 'isAllZoneStereo', message.isOn);
    case 'sleep':
      return setSleep(state, message.minutes, context.nowMs);
    case 'setting':
      return setField(
        state,
        'settings',
        setField(state.settings, message.settingId, message.value),
      );
    case 'channelTrim': {
      const channelTrims = setField(state.channelTrims, message.channel, message.trimDb);
      return setField(state, 'channelTrims', channelTrims);
    }
    case 'diracSlot': {
      const slot = state.diracSlots[message.slot] ?? { name: '', hasFilter: false, isArt: false };
      const slots = setField(state.diracSlots, message.slot, mergeFields(slot, message.fields));
      return setField(state, 'diracSlots', slots);
    }
    case 'signal':
      return setField(state, 'signal', mergeFields(state.signal, message.fields));
    case 'inputName': {
      const inputNames = setInputEntry(state.inputNames, message.inputCode, message.name);
      return setField(state, 'inputNames', inputNames);
    }
    case 'inputVisibility': {
      const visibility = setInputEntry(state.inputVisibility, message.inputCode, message.isVisible);
      return setField(state, 'inputVisibility', visibility);
    }
    case 'receiverLimit': {
      const receiverLimits = setField(state.receiverLimits, message.zone, message.limitRaw);
      return setField(state, 'receiverLimits', receiverLimits);
    }
    case 'friendlyName':
      return setField(state, 'friendlyName', message.name);
    case 'modelName':
      return setField(state, 'reportedModelName', message.name);
    default:
      return state;
  }
}

/** The state that `change` is expected to produce. `context.nowMs` is the time of the request. */
export function predictState(
  state: ReceiverState,
  change: Change,
  context: ReduceContext,
): ReceiverState {
  if (change.kind === 'sleep') {
    return setSleep({ ...state, sleepEndsAt: null }, change.minutes, context.nowMs);
  }
  if (change.kind !== 'soundModeCommand') return reduceState(state, change, context);
  const commandGroup = change.command === 'AUTO' ? 'pure' : getGroupOfCommand(change.command);
  const currentGroup = state.soundModeGroup === 'pure' ? null : state.soundModeGroup;
  const soundModeGroup = commandGroup ?? deriveSoundModeGroup(change.command) ?? currentGroup;
  return { ...state, soundMode: change.command, soundModeGroup };
}
