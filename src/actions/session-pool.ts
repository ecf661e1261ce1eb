import type { ReceiverNetwork } from '../domain/network';
import { Emitter } from '../domain/observable';
import type { Receiver } from '../domain/receiver';
import type { CoreServices } from '../domain/services';
import { findReceiverByMac } from '../receiver/discovery/discover-receivers';
import type { AppStore } from '../storage/app-store';
import { getReceiver } from '../storage/receivers';
import { ReceiverRecord } from './session/receiver-record';
import { ReceiverSession } from './session/receiver-session';

/** One session per stored receiver, so that the screens and a widget request share a socket. */
export class SessionPool {
  /** Sentences for the user about something that the app did by itself. */
  readonly notices = new Emitter<string>();
  private readonly sessionsById = new Map<string, ReceiverSession>();

  constructor(
    private readonly store: AppStore,
    private readonly services: CoreServices,
    private readonly demoNetwork: ReceiverNetwork,
  ) {}

  getSession(receiver: Receiver): ReceiverSession {
    const session = this.sessionsById.get(receiver.id) ?? this.createSession(receiver);
    this.sessionsById.set(receiver.id, session);
    return session;
  }

  /** Call when the store changes or the Night Mode schedule passes a boundary. */
  applyStoredChanges(): void {
    for (const [receiverId, session] of this.sessionsById) {
      if (getReceiver(this.store, receiverId) !== null) {
        session.applyStoredChanges();
      } else {
        this.sessionsById.delete(receiverId);
        session.dispose();
        session.countdownPublisher.publishEnd(null);
      }
    }
  }

  dispose(): void {
    this.sessionsById.forEach((session) => session.dispose());
    this.sessionsById.clear();
  }

  private createSession(receiver: Receiver): ReceiverSession {
    const { services } = this;
    const isDemo = receiver.mode === 'demo';
    return new ReceiverSession({
      record: new ReceiverRecord(this.store, receiver),
      network: isDemo ? this.demoNetwork : services,
      countdown: services.countdown,
      findHost: async (macAddress, signal) =>
        isDemo ? null : findReceiverByMac(services, macAddress, signal),
      showNotice: (message) => this.notices.emit(message),
    });
  }
}
