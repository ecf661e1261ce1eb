import type { SettingValues } from './receiver-settings';
import { mapZones, type ZoneId, type ZoneState } from './zones';

/** The receiver's own four groups. The app shows Auto, which is in `pure`, as a fifth. */
export type SoundModeGroup = 'movie' | 'music' | 'game' | 'pure';

export interface DiracSlot {
  name: string;
  hasFilter: boolean;
  /** An Active Room Treatment filter also blocks the channel trims. */
  isArt: boolean;
}

/** A null field has not been reported, or is reported as absent. */
export interface SignalState {
  hasAudioSignal: boolean | null;
  /** For example `PCM` or `Dolby Atmos`. */
  audioFormat: string | null;
  sampleRateKhz: number | null;
  /** Front, surround and LFE counts, for example `3/2/.1`. */
  channelFormat: string | null;
  /** Codes of the channels that arrive. The receiver's report maps only the first nine. */
  inputChannels: string[] | null;
  /** Codes of the speakers that play, with the same restriction. */
  activeSpeakers: string[] | null;
  videoInput: string | null;
  videoOutput: string | null;
}

export interface ReceiverState {
  zones: Record<ZoneId, ZoneState>;
  /** As reported, for example `DOLBY AUDIO-DSUR`. Most reported names are not commands. */
  soundMode: string | null;
  soundModeGroup: SoundModeGroup | null;
  /** Display names of the receiver's live list. They are not commands, and some units list none. */
  listedSoundModes: Partial<Record<SoundModeGroup, string[]>>;
  /** The live list of the active group, which more units report. */
  activeGroupSoundModes: string[];
  isAllZoneStereo: boolean;
  /** Epoch milliseconds; null while the sleep timer is off. */
  sleepEndsAt: number | null;
  settings: SettingValues;
  /** Trim in dB by channel code, for the channels that are active in the current mode. */
  channelTrims: Record<string, number>;
  /** By the `diracSlot` setting's value: `1`, `2` or `3`. */
  diracSlots: Record<string, DiracSlot>;
  signal: SignalState;
  /** By input code. A name can be empty. */
  inputNames: Record<string, string>;
  inputVisibility: Record<string, boolean>;
  /** The limits in the receiver's own menu. Null means off; a missing zone has not reported. */
  receiverLimits: Partial<Record<ZoneId, number | null>>;
  friendlyName: string | null;
  reportedModelName: string | null;
}

/** The part of the state that is stored, for Home's first frame and the widgets. */
export type LastKnownState = Pick<
  ReceiverState,
  'zones' | 'soundMode' | 'soundModeGroup' | 'sleepEndsAt'
>;

export function createReceiverState(lastKnownState: LastKnownState | null = null): ReceiverState {
  return {
    zones: mapZones(() => ({ power: null, volumeRaw: null, mute: null, inputCode: null })),
    soundMode: null,
    soundModeGroup: null,
    listedSoundModes: {},
    activeGroupSoundModes: [],
    isAllZoneStereo: false,
    sleepEndsAt: null,
    settings: {},
    channelTrims: {},
    diracSlots: {},
    signal: {
      hasAudioSignal: null,
      audioFormat: null,
      sampleRateKhz: null,
      channelFormat: null,
      inputChannels: null,
      activeSpeakers: null,
      videoInput: null,
      videoOutput: null,
    },
    inputNames: {},
    inputVisibility: {},
    receiverLimits: {},
    friendlyName: null,
    reportedModelName: null,
    ...lastKnownState,
  };
}
