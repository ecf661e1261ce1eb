import { waitForState } from '../../domain/observable';
import { listZoneIds, mapZones, ZONE_IDS, type ZoneId } from '../../domain/zones';
import type { ClientState } from '../../receiver/client-state';
import { POWER_ON_WINDOW_MS } from '../../receiver/power-on-delay';
import type { ReceiverClient } from '../../receiver/receiver-client';
import { OPTIONAL_READ_TIMEOUT_MS } from '../../receiver/value-reader';
import { getPreferences } from '../../storage/preferences';
import type { ReceiverRecord } from './receiver-record';
import { VolumeGuard } from './volume-guard';

const CORRECTION_TIMEOUT_MS = 7_000;
const POWER_ON_POLL_INTERVAL_MS = 500;

/** `unverified`: the receiver did not report the volume, or did not accept the correction. */
export type EnforcementResult = 'withinLimit' | 'lowered' | 'unverified';

/**
 * Lowers a playing zone that is above the limit: after the app turns it on, when a limit is
 * lowered, and for the volume guard. Any other volume above the limit is only displayed.
 */
export class VolumeSupervisor {
  readonly guard = new VolumeGuard();
  private readonly powerOnWindowEndsAt = mapZones(() => 0);
  private readonly enforcementCounts = mapZones(() => 0);
  private readonly correctionCounts = mapZones(() => 0);
  private readonly powerOnPolls = new Map<ZoneId, Promise<void>>();
  private limitsRaw: Record<ZoneId, number>;

  constructor(
    private readonly client: ReceiverClient,
    private readonly record: ReceiverRecord,
    private readonly showNotice: (message: string) => void,
    /** Keeps the socket open until the returned function is called. */
    private readonly acquireLease: () => () => void,
  ) {
    this.limitsRaw = mapZones((zone) => record.getVolumeLimit(zone).limitRaw);
  }

  /** A receiver can set its power-on level seconds after it reports the power, without a report. */
  watchPowerOn(zone: ZoneId): void {
    this.powerOnWindowEndsAt[zone] = Date.now() + POWER_ON_WINDOW_MS;
    if (this.powerOnPolls.has(zone)) return;
    const poll = this.runWithLease(() => this.pollPowerOnVolume(zone));
    this.powerOnPolls.set(
      zone,
      poll.finally(() => this.powerOnPolls.delete(zone)),
    );
  }

  /** Resolves when the power-on level of each zone that the app turned on has been checked. */
  async waitForPowerOnPolls(): Promise<void> {
    await Promise.all(this.powerOnPolls.values());
  }

  /** Call when the store changes or the Night Mode schedule passes a boundary. */
  checkLimits(): void {
    for (const zone of ZONE_IDS) {
      const { limitRaw, source } = this.record.getVolumeLimit(zone);
      const isLoweredByUser =
        limitRaw < this.limitsRaw[zone] && (source === 'ceiling' || source === 'nightMode');
      this.limitsRaw[zone] = limitRaw;
      const isPlaying = this.client.getState().displayed.zones[zone].power === true;
      if (isLoweredByUser && isPlaying && this.client.isConnected()) {
        void this.runWithLease(() => this.enforceLimit(zone));
      }
    }
  }

  async enforceAllLimits(): Promise<EnforcementResult> {
    const zones = listZoneIds(this.record.getReceiver().capabilities.zoneCount);
    const results = await Promise.all(zones.map((zone) => this.enforceLimit(zone)));
    if (results.includes('unverified')) return 'unverified';
    return results.includes('lowered') ? 'lowered' : 'withinLimit';
  }

  /** Queries the zone's volume, and resolves once it is at or below the limit. */
  async enforceLimit(zone: ZoneId): Promise<EnforcementResult> {
    const { client } = this;
    const correctionCount = this.correctionCounts[zone];
    this.enforcementCounts[zone] += 1;
    try {
      if (zone !== 'main' && !client.isReported(`${zone}.power`)) {
        await client.readValue(`${zone}.power`, OPTIONAL_READ_TIMEOUT_MS);
      }
      if (!client.isConnected()) return 'unverified';
      if (client.getState().displayed.zones[zone].power !== true) return 'withinLimit';
      if (!(await client.readValue(`${zone}.volume`))) return 'unverified';
      await waitForState(client, (state) => this.isSettled(zone, state), CORRECTION_TIMEOUT_MS);
      const state = client.getState();
      const { volumeRaw } = state.confirmed.zones[zone];
      const isStillAboveLimit = this.isAboveLimit(zone, state, volumeRaw);
      if (!client.isConnected() || isStillAboveLimit) return 'unverified';
      return this.correctionCounts[zone] > correctionCount ? 'lowered' : 'withinLimit';
    } finally {
      this.enforcementCounts[zone] -= 1;
    }
  }

  checkClientState(state: ClientState, previousState: ClientState): void {
    if (state.connection.status !== 'connected') return;
    for (const zone of ZONE_IDS) {
      const isEnforced =
        this.enforcementCounts[zone] > 0 || Date.now() < this.powerOnWindowEndsAt[zone];
      if (isEnforced) {
        if (this.isAboveLimit(zone, state)) void this.lowerToLimit(zone);
      } else if (this.isVolumeRaised(zone, state, previousState)) {
        this.guardVolume(zone, state, previousState);
      }
    }
  }

  private async runWithLease<Result>(run: () => Promise<Result>): Promise<Result> {
    const releaseLease = this.acquireLease();
    try {
      return await run();
    } finally {
      releaseLease();
    }
  }

  /** Ends with one check after the receiver has started to accept commands. */
  private async pollPowerOnVolume(zone: ZoneId): Promise<void> {
    const { client } = this;
    const isClosed = ({ connection }: ClientState): boolean => connection.status === 'idle';
    let isLastPoll = false;
    while (!isLastPoll) {
      await waitForState(client, isClosed, POWER_ON_POLL_INTERVAL_MS);
      const state = client.getState();
      const isLevelFinal = client.isAcceptingCommands() || !state.displayed.zones[zone].power;
      const hasWindowEnded = Date.now() >= this.powerOnWindowEndsAt[zone];
      isLastPoll = isClosed(state) || hasWindowEnded || (client.isConnected() && isLevelFinal);
      await this.enforceLimit(zone);
    }
  }

  /** By default a pending volume counts, since it may have been written under a higher limit. */
  private isAboveLimit(
    zone: ZoneId,
    { displayed, reportedKeys }: ClientState,
    volumeRaw = displayed.zones[zone].volumeRaw,
  ): boolean {
    if (displayed.zones[zone].power !== true || !reportedKeys.has(`${zone}.volume`)) return false;
    return volumeRaw !== null && volumeRaw > this.record.getVolumeLimit(zone).limitRaw;
  }

  private isSettled(zone: ZoneId, state: ClientState): boolean {
    if (state.connection.status !== 'connected') return true;
    // A correction is followed by a mute, which must be confirmed before the socket may close.
    const isPending = state.pendingKeys.some(
      (key) => key === `${zone}.volume` || key === `${zone}.mute`,
    );
    return !isPending && !this.isAboveLimit(zone, state);
  }

  private isVolumeRaised(zone: ZoneId, state: ClientState, previousState: ClientState): boolean {
    if (state.pendingKeys.includes(`${zone}.volume`)) return false;
    const getVolume = ({ confirmed }: ClientState): number => confirmed.zones[zone].volumeRaw ?? 0;
    const isPoweredOn =
      state.confirmed.zones[zone].power && !previousState.confirmed.zones[zone].power;
    const isRaised = getVolume(state) > getVolume(previousState) || isPoweredOn === true;
    return isRaised && previousState.reportedKeys.has(`${zone}.volume`);
  }

  private guardVolume(zone: ZoneId, state: ClientState, previousState: ClientState): void {
    if (!getPreferences(this.record.store).isVolumeGuardOn || !this.isAboveLimit(zone, state))
      return;
    const decision = this.guard.decideOnIncrease(this.isAboveLimit(zone, previousState));
    if (decision === 'suspend') {
      this.showNotice('Another remote keeps raising the volume, so Volume Guard has stepped back.');
    } else if (decision === 'correct') {
      void this.lowerToLimit(zone).then((volumeRaw) => {
        if (volumeRaw === null) return;
        this.showNotice(
          `Volume Guard lowered the volume to ${this.record.formatVolume(volumeRaw)}.`,
        );
      });
    }
  }

  /**
   * A correction must know whether to mute again. Resolves with whether the correction is still
   * needed, since the user may have chosen a volume in the meantime.
   */
  private async readMute(zone: ZoneId): Promise<boolean> {
    await this.client.readValue(`${zone}.mute`, OPTIONAL_READ_TIMEOUT_MS);
    return this.isAboveLimit(zone, this.client.getState());
  }

  /** Resolves with the confirmed volume, or with null. */
  private lowerToLimit(zone: ZoneId): Promise<number | null> {
    // The socket must not close between the volume and the mute that follows it.
    return this.runWithLease(() => this.applyCorrection(zone));
  }

  private async applyCorrection(zone: ZoneId): Promise<number | null> {
    const muteKey = `${zone}.mute` as const;
    if (!this.client.isReported(muteKey) && !(await this.readMute(zone))) return null;
    this.correctionCounts[zone] += 1;
    const volumeRaw = this.record.getVolumeLimit(zone).limitRaw;
    const options = { shouldResend: true, shouldKeepMute: true };
    const { status } = await this.client.applyChange({ kind: 'volume', zone, volumeRaw }, options);
    const isMuteSettled = ({ pendingKeys }: ClientState): boolean => !pendingKeys.includes(muteKey);
    await waitForState(this.client, isMuteSettled, CORRECTION_TIMEOUT_MS);
    return status === 'confirmed' ? volumeRaw : null;
  }
}
