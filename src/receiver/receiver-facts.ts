import type { DeviceDescription } from '../domain/device-description';
import { findCategory, getModelCode } from '../domain/profiles/model-name';
import { findProfile, getProfile, type Profile } from '../domain/profiles/profile';
import type { Capabilities, Receiver } from '../domain/receiver';
import { SETTING_IDS } from '../domain/receiver-settings';
import { COMMON_SOUND_MODE_COMMANDS, STEREO_SOUND_MODE_COMMANDS } from '../domain/sound-modes';
import { CD_SCALE_MAX_RAW, DB_SCALE_MAX_RAW, getDefaultCeilings } from '../domain/volume';
import { getCeilings } from '../domain/volume-limits';
import { mapZones } from '../domain/zones';
import type { StateKey } from '../protocol/control/queries';
import type { ClientState } from './client-state';

// Facts only accumulate: a receiver is silent about a feature that is absent, but also in standby.

const AV_SLEEP_MAX_MINUTES = 120;
const CD_SLEEP_MAX_MINUTES = 90;

export function getDefaultSleepMaxMinutes(hasDbScale: boolean): number {
  return hasDbScale ? AV_SLEEP_MAX_MINUTES : CD_SLEEP_MAX_MINUTES;
}

function mergeCapabilities(receiver: Receiver, fields: Partial<Capabilities>): Receiver {
  return { ...receiver, capabilities: { ...receiver.capabilities, ...fields } };
}

/** A limit chosen on the dB scale would be dangerously loud on the CD scale, so it is lowered. */
function setVolumeScale(receiver: Receiver, hasDbScale: boolean, maxRaw: number | null): Receiver {
  const isDowngrade = receiver.capabilities.hasDbScale && !hasDbScale;
  const defaults = getDefaultCeilings(hasDbScale);
  const { ceilingRaw, nightCeilingRaw } = getCeilings(receiver);
  const ceilings = isDowngrade
    ? {
        ceilingRaw: Math.min(ceilingRaw, defaults.ceilingRaw),
        nightCeilingRaw: Math.min(nightCeilingRaw, defaults.nightCeilingRaw),
      }
    : {};
  const volumeMaxRaw = maxRaw ?? (hasDbScale ? DB_SCALE_MAX_RAW : CD_SCALE_MAX_RAW);
  return mergeCapabilities({ ...receiver, ...ceilings }, { hasDbScale, volumeMaxRaw });
}

function isStereoReceiver({ modelCode }: Receiver): boolean {
  return findCategory(modelCode ?? '') === 'stereoReceiver';
}

function getFallbackSoundModes(receiver: Receiver): string[] {
  return isStereoReceiver(receiver) ? STEREO_SOUND_MODE_COMMANDS : COMMON_SOUND_MODE_COMMANDS;
}

/** The scale of a category is final: no later reply changes it. */
function applyCategory(receiver: Receiver, hasDbScale: boolean, maxRaw: number | null): Receiver {
  return mergeCapabilities(
    setVolumeScale({ ...receiver, isScaleDescribed: true }, hasDbScale, maxRaw),
    { hasMainZonePower: hasDbScale, ...(hasDbScale ? {} : { soundModeCommands: [] }) },
  );
}

function applyProfile(receiver: Receiver, profile: Profile): Receiver {
  const { capabilities } = receiver;
  const isDemo = receiver.mode === 'demo';
  const identifiedReceiver: Receiver = {
    ...receiver,
    brand: receiver.brand ?? profile.brand,
    profileId: profile.id,
    mode: isDemo ? 'demo' : profile.isVerified ? 'verified' : 'experimental',
  };
  const scaledReceiver =
    receiver.isScaleDescribed || profile.hasDbScale === null
      ? identifiedReceiver
      : setVolumeScale(identifiedReceiver, profile.hasDbScale, profile.volumeMaxRaw);
  return mergeCapabilities(scaledReceiver, {
    hasPower: true,
    hasMute: true,
    hasInputSelection: true,
    soundModeCommands: profile.soundModeCommands ?? getFallbackSoundModes(receiver),
    sleepMaxMinutes: capabilities.sleepMaxMinutes || AV_SLEEP_MAX_MINUTES,
    hasAudyssey: capabilities.hasAudyssey || profile.hasAudyssey === true,
    hasLfc: capabilities.hasLfc || profile.hasLfc === true,
    hasDirac: capabilities.hasDirac || profile.hasDirac === true,
    hasHeos: capabilities.hasHeos || profile.hasHeos === true,
  });
}

/** The profile's zone count counts only where the unit itself states none. */
function applyModel(receiver: Receiver, modelCode: string, zoneCount: number | null): Receiver {
  const profile = findProfile(modelCode);
  const namedReceiver = mergeCapabilities(
    { ...receiver, modelCode },
    { zoneCount: Math.max(receiver.capabilities.zoneCount, zoneCount ?? profile?.zoneCount ?? 1) },
  );
  return profile === null ? namedReceiver : applyProfile(namedReceiver, profile);
}

/** For a model with a profile, or where port 23 cannot be asked. */
export function applyDescribedSoundFeatures(
  receiver: Receiver,
  description: DeviceDescription,
): Receiver {
  const { capabilities } = receiver;
  return mergeCapabilities(receiver, {
    hasAudyssey: capabilities.hasAudyssey || description.hasAudyssey,
    hasLfc: capabilities.hasLfc || description.hasLfc,
    hasDirac: capabilities.hasDirac || description.hasDirac,
  });
}

export function applyDescription(receiver: Receiver, description: DeviceDescription): Receiver {
  const { category, modelCode, zoneCount } = description;
  const { capabilities } = receiver;
  let result = mergeCapabilities(
    {
      ...receiver,
      httpPort: description.httpPort ?? receiver.httpPort,
      macAddress: description.macAddress ?? receiver.macAddress,
      brand: description.brand ?? receiver.brand,
    },
    {
      zoneCount: Math.max(capabilities.zoneCount, zoneCount ?? 1),
      hasHeos: capabilities.hasHeos || description.hasHeos,
      sleepMaxMinutes: description.sleepMaxMinutes ?? capabilities.sleepMaxMinutes,
    },
  );
  if (category !== null) {
    result = applyCategory(result, category !== 'cdReceiver', description.volumeMaxRaw);
  }
  if (modelCode !== null) result = applyModel(result, modelCode, zoneCount);
  return result.profileId === null ? result : applyDescribedSoundFeatures(result, description);
}

/** Some units announce the name of their network module, which is not a model. */
export function applyAnnouncedModel(receiver: Receiver, modelName: string): Receiver {
  return findCategory(modelName) === null
    ? receiver
    : applyReportedModel(receiver, getModelCode(modelName));
}

/** `VIALL` spells the model without its hyphen, so the profile's spelling is preferred. */
function applyReportedModel(receiver: Receiver, reportedName: string | null): Receiver {
  if (receiver.modelCode !== null || reportedName === null) return receiver;
  const modelCode = reportedName.replace(/^(AVR|AVC|DRA|RCD)(?!-)/, '$1-').replace(/^MCR/, 'M-CR');
  const namedReceiver = applyModel(receiver, modelCode, null);
  // The name overrides a reply to `ZM?`, which some CD receivers give.
  return findCategory(modelCode) === 'cdReceiver' && !receiver.isScaleDescribed
    ? applyCategory(namedReceiver, false, null)
    : namedReceiver;
}

/** Adds what the replies of the current connection show. */
export function applyReports(
  receiver: Receiver,
  { reportedKeys, confirmed }: ClientState,
): Receiver {
  const isReported = (key: StateKey): boolean => reportedKeys.has(key);
  const isDbScaleReported = isReported('main.power') || isReported('soundMode');
  let result = applyReportedModel(receiver, confirmed.reportedModelName);
  if (!result.isScaleDescribed && !result.capabilities.hasDbScale && isDbScaleReported) {
    result = setVolumeScale(result, true, null);
  }

  const { capabilities } = result;
  const { hasDbScale, soundModeCommands } = capabilities;
  // The model can be reported after the sound mode, so an unlisted model's modes are chosen again.
  const hasUnlistedModes = hasDbScale && result.profileId === null && isReported('soundMode');
  const reportedZoneCount = isReported('zone3.power') ? 3 : isReported('zone2.power') ? 2 : 1;
  const receiverLimits = mapZones((zone) =>
    isReported(`${zone}.receiverLimit`)
      ? (confirmed.receiverLimits[zone] ?? null)
      : result.receiverLimits[zone],
  );
  return mergeCapabilities(
    { ...result, receiverLimits },
    {
      zoneCount: Math.max(capabilities.zoneCount, reportedZoneCount),
      hasPower: capabilities.hasPower || isReported('unitPower') || isReported('main.power'),
      hasMainZonePower: capabilities.hasMainZonePower || (hasDbScale && isReported('main.power')),
      hasMute: capabilities.hasMute || isReported('main.mute'),
      hasInputSelection: capabilities.hasInputSelection || isReported('main.input'),
      soundModeCommands: hasUnlistedModes ? getFallbackSoundModes(result) : soundModeCommands,
      hasSoundModeGroupReports:
        capabilities.hasSoundModeGroupReports || isReported('soundModeGroup'),
      sleepMaxMinutes:
        capabilities.sleepMaxMinutes ||
        (isReported('sleep') ? getDefaultSleepMaxMinutes(hasDbScale) : 0),
      hasAudyssey:
        capabilities.hasAudyssey || isReported('setting.multEq') || isReported('setting.dynamicEq'),
      hasLfc: capabilities.hasLfc || isReported('setting.lfc'),
      hasDirac: capabilities.hasDirac || isReported('setting.diracSlot'),
      hasChannelTrims: capabilities.hasChannelTrims || isReported('channelTrims'),
      hasSignalDetails: capabilities.hasSignalDetails || isReported('signal.hasAudioSignal'),
      hasMenu: capabilities.hasMenu || isReported('menu'),
      settingIds: SETTING_IDS.filter(
        (settingId) =>
          capabilities.settingIds.includes(settingId) || isReported(`setting.${settingId}`),
      ),
    },
  );
}

/** Bluetooth is in neither port 23 input list, but every listed HEOS model has it. */
export function listProfileInputCodes({ profileId }: Receiver): string[] {
  return profileId !== null && getProfile(profileId)?.hasHeos ? ['BT'] : [];
}
