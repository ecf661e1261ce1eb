import { CHANNEL_LABELS } from '../../domain/channels';
import { getDefaultInputName, getInputName, type Input } from '../../domain/inputs';
import {
  RECEIVER_SETTINGS,
  type SettingDefinition,
  type SettingId,
  type SettingValue,
} from '../../domain/receiver-settings';
import type { DiracSlot, SignalState } from '../../domain/receiver-state';
import {
  formatChannelLayout,
  formatResolution,
  formatSampleRate,
} from '../../domain/signal-details';
import { formatSoundMode } from '../../domain/sound-modes';
import { formatSignedNumber, formatVolume, type VolumeUnit } from '../../domain/volume-format';
import { ZONE_LABELS, type ZoneId } from '../../domain/zones';
import { parseLine } from '../../protocol/control/parse-line';
import { formatLevel } from '../sound/setting-presentation';

export interface LineContext {
  unit: VolumeUnit;
  inputs: Input[];
}

function formatSwitch(isOn: boolean): string {
  return isOn ? 'on' : 'off';
}

/** "Volume" in the main zone, and "Zone 2 volume" in Zone 2. */
function getZoneSubject(zone: ZoneId, subject: string): string {
  return zone === 'main' ? subject : `${ZONE_LABELS[zone]} ${subject.toLowerCase()}`;
}

function describeSetting(settingId: SettingId, value: SettingValue): string {
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  if (setting.type === 'choice') {
    const option = setting.options.find((candidate) => candidate.value === value);
    return `${setting.label}: ${option?.label ?? value}`;
  }
  return `${setting.label} ${formatLevel(setting, Number(value)).valueText}`;
}

/** A signal line sets one field. A null value, such as a missing picture, needs no explanation. */
function describeSignal(fields: Partial<SignalState>): string | null {
  if (fields.hasAudioSignal === true) return 'Sound is coming in';
  if (fields.hasAudioSignal === false) return 'No sound is coming in';
  if (fields.audioFormat) return `${formatSoundMode(fields.audioFormat)} in`;
  if (fields.sampleRateKhz) return formatSampleRate(fields.sampleRateKhz);
  if (fields.channelFormat) return 'Front, surround and bass channels';
  if (fields.inputChannels) return `${formatChannelLayout(fields.inputChannels)} in`;
  if (fields.activeSpeakers) return 'Speakers that play';
  if (fields.videoInput) return `Video in ${formatResolution(fields.videoInput)}`;
  return fields.videoOutput ? `Video out ${formatResolution(fields.videoOutput)}` : null;
}

function describeDiracSlot(fields: Partial<DiracSlot>): string {
  if (fields.name !== undefined) return 'name';
  if (fields.hasFilter === undefined) return 'filter type';
  return fields.hasFilter ? 'has a filter' : 'is empty';
}

/** The meaning of a command or a report; null for a query or an unknown line. */
export function describeLine(line: string, { unit, inputs }: LineContext): string | null {
  if (line.endsWith('?')) return null;
  const message = parseLine(line);
  switch (message.kind) {
    case 'unitPower':
      return message.isOn ? 'Power on' : 'Standby';
    case 'power':
      return `${ZONE_LABELS[message.zone]} ${formatSwitch(message.isOn)}`;
    case 'volume':
      return `${getZoneSubject(message.zone, 'Volume')} ${formatVolume(message.volumeRaw, unit)}`;
    case 'mute':
      return `${getZoneSubject(message.zone, 'Mute')} ${formatSwitch(message.isMuted)}`;
    case 'input':
      return `${getZoneSubject(message.zone, 'Input')} ${getInputName(inputs, message.inputCode)}`;
    case 'receiverLimit': {
      const limit = message.limitRaw === null ? 'off' : formatVolume(message.limitRaw, unit);
      return `${getZoneSubject(message.zone, 'Volume limit')} ${limit}`;
    }
    case 'allZoneStereo':
      return `All Zone Stereo ${formatSwitch(message.isOn)}`;
    case 'sleep':
      return message.minutes === null ? 'Sleep timer off' : `Sleep in ${message.minutes} min`;
    case 'setting':
      return describeSetting(message.settingId, message.value);
    case 'channelTrim':
      return `${CHANNEL_LABELS[message.channel]} ${formatSignedNumber(message.trimDb)} dB`;
    case 'soundMode':
      return `Sound mode ${formatSoundMode(message.name)}`;
    case 'soundModeGroup':
      return `${formatSoundMode(message.group)} group`;
    case 'soundModeListEntry':
      return 'Available mode';
    case 'listEnd':
      return 'End of list';
    case 'diracSlot':
      return `Dirac slot ${message.slot} ${describeDiracSlot(message.fields)}`;
    case 'signal':
      return describeSignal(message.fields);
    case 'inputName':
      return `Name of ${getDefaultInputName(message.inputCode)}`;
    case 'inputVisibility':
      return `${getInputName(inputs, message.inputCode)} ${message.isVisible ? 'shown' : 'hidden'}`;
    case 'menu':
      return message.isOpen ? 'Menu open' : 'Menu closed';
    case 'friendlyName':
      return 'Receiver name';
    case 'modelName':
      return `Model ${message.name}`;
    case 'unknown':
      return null;
  }
}
