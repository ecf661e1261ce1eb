import type { Brand } from './receiver';

/** What a receiver states about itself over HTTP. A null field is not stated. */
export interface DeviceDescription {
  /** The port that serves `/goform`; null when only the UPnP description answered. */
  httpPort: number | null;
  /** Without the asterisk and the brand, for example `AVC-X3700H`. */
  modelCode: string | null;
  brand: Brand | null;
  /** Twelve upper-case hexadecimal digits; null when missing or all zero. */
  macAddress: string | null;
  category: 'avReceiver' | 'stereoReceiver' | 'cdReceiver' | null;
  zoneCount: number | null;
  volumeMaxRaw: number | null;
  sleepMaxMinutes: number | null;
  /** False means only that the description does not list the feature. */
  hasAudyssey: boolean;
  hasLfc: boolean;
  hasDirac: boolean;
  hasHeos: boolean;
  /** Port 23 codes of the main zone's inputs. */
  inputCodes: string[];
}
