import type { Runtime } from '../actions/runtime';
import type { ActionResult } from '../domain/action';
import type { Widgets } from '../domain/services';
import { WIDGET_REQUEST_LIFETIME_MS, type WidgetRequest } from '../domain/widget-request';
import { parseRequest } from './parse-request';
import { startWidgetPublisher, type WidgetPublisher } from './widget-publisher';

const EXPIRED_RESULT = {
  isSuccess: false,
  message: 'That took too long to start, so nothing was sent. Try again.',
};
const REPEATED_RESULT = {
  isSuccess: false,
  message: 'That request was already received, so it wasn’t sent again.',
};

/** Executes the requests of widgets, controls, voice and automation, and keeps the widgets current. */
export class WidgetBridge {
  private readonly publisher: WidgetPublisher;
  /** An id is kept until its deadline, after which a repeat is refused as expired. */
  private readonly expiresAtByRequestId = new Map<string, number>();

  constructor(
    private readonly runtime: Runtime,
    widgets: Widgets,
  ) {
    this.publisher = startWidgetPublisher(runtime, widgets);
  }

  /**
   * Takes a `WidgetRequest` and never rejects. Resolves after the widgets have the outcome, because
   * the system may then suspend the app.
   */
  async handleRequest(requestJson: string): Promise<ActionResult> {
    const parsed = parseRequest(requestJson);
    if ('error' in parsed) return this.refuseRequest({ isSuccess: false, message: parsed.error });
    const { request } = parsed;
    if (request.expiresAt <= Date.now()) return this.refuseRequest(EXPIRED_RESULT);
    // Not published: the widgets keep the outcome of the first delivery.
    if (!this.recordRequest(request)) return REPEATED_RESULT;

    const result = await this.runtime.executeAction(request.action, {
      receiverId: request.receiverId,
      expiresAt: Math.min(request.expiresAt, Date.now() + WIDGET_REQUEST_LIFETIME_MS),
      isExternal: true,
    });
    await this.publisher.publishResult(result);
    return result;
  }

  dispose(): void {
    this.publisher.dispose();
  }

  private async refuseRequest(result: ActionResult): Promise<ActionResult> {
    await this.runtime.storage.loadStore();
    await this.publisher.publishResult(result);
    return result;
  }

  /** Returns false if `id` is already recorded. */
  private recordRequest({ id, expiresAt }: WidgetRequest): boolean {
    for (const [recordedId, recordedExpiresAt] of this.expiresAtByRequestId) {
      if (recordedExpiresAt <= Date.now()) this.expiresAtByRequestId.delete(recordedId);
    }
    if (this.expiresAtByRequestId.has(id)) return false;
    this.expiresAtByRequestId.set(id, expiresAt);
    return true;
  }
}
