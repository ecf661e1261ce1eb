import type { SettingId } from './receiver-settings';
import type { LastKnownState } from './receiver-state';
import { CD_SCALE_MAX_RAW } from './volume';
import { mapZones, type ZoneId } from './zones';

export type Brand = 'Denon' | 'Marantz';
export type ReceiverMode = 'verified' | 'experimental' | 'demo';

export interface Capabilities {
  zoneCount: number;
  volumeMaxRaw: number;
  hasDbScale: boolean;
  hasPower: boolean;
  /** Whether the main zone has its own power command (`ZM`); otherwise `PW` is used. */
  hasMainZonePower: boolean;
  hasMute: boolean;
  hasInputSelection: boolean;
  /** `MS` parameters to offer where the receiver has no live list. Empty without sound modes. */
  soundModeCommands: string[];
  /** Whether the receiver answers `SSSMG ?`. */
  hasSoundModeGroupReports: boolean;
  /** 0 without a sleep timer. */
  sleepMaxMinutes: number;
  hasAudyssey: boolean;
  hasLfc: boolean;
  hasDirac: boolean;
  hasHeos: boolean;
  hasChannelTrims: boolean;
  hasSignalDetails: boolean;
  hasMenu: boolean;
  /** The settings whose query this unit has answered. */
  settingIds: SettingId[];
}

export interface Receiver {
  id: string;
  name: string;
  host: string;
  port: number;
  /** The port that served `/goform` last. */
  httpPort: number | null;
  /** Twelve upper-case hexadecimal digits; the identity across address changes. */
  macAddress: string | null;
  brand: Brand | null;
  /** As the unit spells it, for example `AVC-X3700H`; null if it gave none. */
  modelCode: string | null;
  profileId: string | null;
  mode: ReceiverMode;
  /** Whether a device description gave the volume scale. It then outranks port 23 replies. */
  isScaleDescribed: boolean;
  capabilities: Capabilities;
  /** Null selects the default of the volume scale; read both through `getCeilings`. */
  ceilingRaw: number | null;
  nightCeilingRaw: number | null;
  /** The limits in the receiver's own menu, stored so that a cold request has them. */
  receiverLimits: Record<ZoneId, number | null>;
  /** Names that the user typed. */
  zoneNames: Record<ZoneId, string | null>;
  /** Epoch milliseconds at which `lastKnownState` held; null before the first connection. */
  lastSeenAt: number | null;
  lastKnownState: LastKnownState | null;
}

export const MAX_RECEIVER_NAME_LENGTH = 32;

/** A receiver about which only the address is known. The CD scale applies, as the safer one. */
export function createReceiver(fields: Pick<Receiver, 'id' | 'name' | 'host' | 'port'>): Receiver {
  return {
    ...fields,
    httpPort: null,
    macAddress: null,
    brand: null,
    modelCode: null,
    profileId: null,
    mode: 'experimental',
    isScaleDescribed: false,
    capabilities: {
      zoneCount: 1,
      volumeMaxRaw: CD_SCALE_MAX_RAW,
      hasDbScale: false,
      hasPower: false,
      hasMainZonePower: false,
      hasMute: false,
      hasInputSelection: false,
      soundModeCommands: [],
      hasSoundModeGroupReports: false,
      sleepMaxMinutes: 0,
      hasAudyssey: false,
      hasLfc: false,
      hasDirac: false,
      hasHeos: false,
      hasChannelTrims: false,
      hasSignalDetails: false,
      hasMenu: false,
      settingIds: [],
    },
    ceilingRaw: null,
    nightCeilingRaw: null,
    receiverLimits: mapZones(() => null),
    zoneNames: mapZones(() => null),
    lastSeenAt: null,
    lastKnownState: null,
  };
}
