import type { Input } from '../../domain/inputs';
import { isNightModeActive } from '../../domain/night-mode';
import type { Receiver } from '../../domain/receiver';
import type { VolumeLimit } from '../../domain/volume';
import { formatVolume, getVolumeUnit } from '../../domain/volume-format';
import { getZoneLimit } from '../../domain/volume-limits';
import type { ZoneId } from '../../domain/zones';
import type { AppStore } from '../../storage/app-store';
import { listInputs } from '../../storage/inputs';
import { getPreferences } from '../../storage/preferences';
import { getReceiver, updateReceiver } from '../../storage/receivers';

/** One receiver's stored data. After its removal, reads return the last values. */
export class ReceiverRecord {
  readonly id: string;

  constructor(
    readonly store: AppStore,
    private lastReceiver: Receiver,
  ) {
    this.id = lastReceiver.id;
  }

  readonly getReceiver = (): Receiver => {
    this.lastReceiver = getReceiver(this.store, this.id) ?? this.lastReceiver;
    return this.lastReceiver;
  };

  /** Reads the store and the clock on each call, so a schedule needs no background task. */
  readonly getVolumeLimit = (zone: ZoneId): VolumeLimit => {
    const isNightModeOn = isNightModeActive(getPreferences(this.store), Date.now());
    return getZoneLimit(this.getReceiver(), zone, isNightModeOn);
  };

  updateReceiver(patch: Partial<Receiver>): void {
    updateReceiver(this.store, this.id, patch);
  }

  listInputs(): Input[] {
    return listInputs(this.store, this.id);
  }

  formatVolume(volumeRaw: number): string {
    const { hasDbScale } = this.getReceiver().capabilities;
    return formatVolume(
      volumeRaw,
      getVolumeUnit(hasDbScale, getPreferences(this.store).volumeUnit),
    );
  }
}
