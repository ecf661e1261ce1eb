import { createReceiverState } from '../../domain/receiver-state';
import { ListCollector } from './list-collector';
import { parseLine } from './parse-line';
import { type ReduceContext, reduceState } from './reduce-state';

const CONTEXT: ReduceContext = {
  nowMs: 0,
  hasMainZonePower: true,
  hasSoundModeGroupReports: false,
  commandedGroup: null,
};

function reduceLines(lines: string[], context = CONTEXT, initialState = createReceiverState()) {
  const collector = new ListCollector();
  return lines
    .map(parseLine)
    .reduce(
      (state, message) => collector.collectMessage(reduceState(state, message, context), message),
      initialState,
    );
}

test('returns the same state for a repeated value', () => {
  const state = reduceLines(['MV50', 'SYSDA PCM']);
  expect(reduceLines(['MV50', 'SYSDA PCM'], CONTEXT, state)).toBe(state);
});

test('PWSTANDBY turns off the zones that exist', () => {
  const { zones } = reduceLines(['ZMON', 'Z2ON', 'PWSTANDBY']);
  expect([zones.main.power, zones.zone2.power, zones.zone3.power]).toEqual([false, false, null]);
});

test('PWON turns the main zone on only on a unit without ZM', () => {
  const getPower = (hasMainZonePower: boolean) =>
    reduceLines(['PWON'], { ...CONTEXT, hasMainZonePower }).zones.main.power;
  expect([getPower(true), getPower(false)]).toEqual([null, true]);
});

test('power-off clears the sleep timer', () => {
  expect(reduceLines(['SLP030', 'ZMOFF']).sleepEndsAt).toBeNull();
});

test('a sleep report within a minute of the known end keeps that end', () => {
  const state = reduceLines(['SLP030']);
  expect(reduceLines(['SLP029'], { ...CONTEXT, nowMs: 20_000 }, state).sleepEndsAt).toBe(1_800_000);
});

test('a mode that is in several groups clears a group that the unit does not report', () => {
  expect(reduceLines(['MSJAZZ CLUB', 'MSSTEREO']).soundModeGroup).toBeNull();
});

test('input names apply without an END line', () => {
  expect(reduceLines(['SSFUNBD Player']).inputNames).toEqual({ BD: 'Player' });
});

test('the number of input names is bounded', () => {
  const lines = Array.from({ length: 500 }, (_value, index) => `SSFUNAUX${index} Name`);
  expect(Object.keys(reduceLines(lines).inputNames)).toHaveLength(64);
});

test('interleaved mode lists are each committed at their end', () => {
  const state = reduceLines([
    'OPSMLALL MOV010Stereo',
    'OPSML 010Direct',
    'OPSMLALL PUR020Direct',
    'OPSML 021Auto',
    'OPSMLALL END',
    'OPSML END',
  ]);
  expect([state.listedSoundModes, state.activeGroupSoundModes]).toEqual([
    { movie: ['Stereo'], pure: ['Direct'] },
    ['Direct', 'Auto'],
  ]);
});

test('a mode list whose start was missed is not committed', () => {
  expect(reduceLines(['OPSMLALL GAM200Stereo', 'OPSMLALL END']).listedSoundModes).toEqual({});
});

test('a complete channel list replaces the active channels', () => {
  const { channelTrims } = reduceLines([
    'CVFL 50',
    'CVFR 50',
    'CVC 52',
    'CVEND',
    'CVFL 51',
    'CVFR 50',
    'CVEND',
  ]);
  expect(channelTrims).toEqual({ FL: 1, FR: 0 });
});

test('the report of one changed trim keeps the other channels', () => {
  const { channelTrims } = reduceLines([
    'CVFL 50',
    'CVFR 50',
    'CVC 50',
    'CVEND',
    'CVC 52',
    'CVEND',
  ]);
  expect(channelTrims).toEqual({ FL: 0, FR: 0, C: 2 });
});
