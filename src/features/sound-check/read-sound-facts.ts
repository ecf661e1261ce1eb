import { getInputName, type Input } from '../../domain/inputs';
import type { Capabilities } from '../../domain/receiver';
import type { ReceiverState } from '../../domain/receiver-state';
import { listInputChannels, listPlayingSpeakers } from '../../domain/signal-details';
import type { SoundFacts } from '../../domain/sound-check/sound-facts';
import type { StateKey } from '../../protocol/control/queries';
import type { ReceiverClient } from '../../receiver/receiver-client';

/** An unsupported query is silent, so a check can take this long. */
const READ_TIMEOUT_MS = 1_500;

const ZONE_KEYS: StateKey[] = ['main.mute', 'main.volume', 'main.input'];
const AUDIO_SIGNAL_KEYS: StateKey[] = [
  'signal.hasAudioSignal',
  'signal.audioFormat',
  'signal.channelFormat',
  'signal.inputChannels',
  'signal.activeSpeakers',
  'channelTrims',
];

/** Queries what the sound check needs, and resolves with the keys that the receiver answered. */
export async function readSoundKeys(
  client: ReceiverClient,
  capabilities: Capabilities,
): Promise<StateKey[]> {
  const powerKey = capabilities.hasMainZonePower ? 'main.power' : 'unitPower';
  if (!(await client.readValue(powerKey, READ_TIMEOUT_MS))) return [];
  const { confirmed, connection } = client.getState();
  if (confirmed.zones.main.power !== true) return [powerKey];

  const keys = [...ZONE_KEYS];
  if (capabilities.soundModeCommands.length > 0) keys.push('soundMode');
  if (capabilities.hasSignalDetails && connection.transport === 'tcp') {
    keys.push(...AUDIO_SIGNAL_KEYS);
  }
  const reads = await Promise.all(keys.map((key) => client.readValue(key, READ_TIMEOUT_MS)));
  return [powerKey, ...keys.filter((_key, index) => reads[index])];
}

/** Leaves out every value that is not in `answeredKeys`, because it may be stale. */
export function collectSoundFacts(
  state: ReceiverState,
  answeredKeys: StateKey[],
  inputs: Input[],
  capabilities: Capabilities,
): SoundFacts {
  const keepAnswered = <Value>(key: StateKey, value: Value): Value | null =>
    answeredKeys.includes(key) ? value : null;
  const { signal } = state;
  const { power, mute, volumeRaw, inputCode } = state.zones.main;
  const input =
    inputCode === null ? null : { code: inputCode, name: getInputName(inputs, inputCode) };
  return {
    isOn: keepAnswered('main.power', power) ?? keepAnswered('unitPower', power),
    isMuted: keepAnswered('main.mute', mute),
    volumeRaw: keepAnswered('main.volume', volumeRaw),
    input: keepAnswered('main.input', input),
    soundMode: keepAnswered('soundMode', state.soundMode),
    hasAudioSignal: keepAnswered('signal.hasAudioSignal', signal.hasAudioSignal),
    audioFormat: keepAnswered('signal.audioFormat', signal.audioFormat),
    inputChannels: listInputChannels({
      inputChannels: keepAnswered('signal.inputChannels', signal.inputChannels),
      channelFormat: keepAnswered('signal.channelFormat', signal.channelFormat),
    }),
    playingSpeakers: listPlayingSpeakers(
      keepAnswered('signal.activeSpeakers', signal.activeSpeakers),
      Object.keys(keepAnswered('channelTrims', state.channelTrims) ?? {}),
      capabilities.hasSoundModeGroupReports,
    ),
  };
}
