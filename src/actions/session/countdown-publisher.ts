import type { Countdown } from '../../domain/services';
import type { ReceiverRecord } from './receiver-record';

/** Keeps the Lock Screen countdown equal to the receiver's confirmed sleep timer. */
export class CountdownPublisher {
  /** Settles when every call so far has finished. */
  lastCall = Promise.resolve();
  private publishedEndsAt: number | null;

  constructor(
    private readonly record: ReceiverRecord,
    private readonly countdown: Countdown,
  ) {
    this.publishedEndsAt = record.getReceiver().lastKnownState?.sleepEndsAt ?? null;
  }

  publishEnd(endsAt: number | null): void {
    if (endsAt === this.publishedEndsAt) return;
    this.publishedEndsAt = endsAt;
    const { id: receiverId, name: receiverName } = this.record.getReceiver();
    this.lastCall = this.lastCall.then(() =>
      endsAt === null
        ? this.countdown.removeCountdown(receiverId)
        : this.countdown.showCountdown({ receiverId, receiverName, endsAt }),
    );
  }
}
