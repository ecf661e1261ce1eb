import type { Action } from './action';

/** Time from a tap to the last permitted write. iOS ends an intent after about 30 s. */
export const WIDGET_REQUEST_LIFETIME_MS = 15_000;

export interface WidgetRequestTemplate {
  action: Action;
  /** Without it, a scene addresses its own receiver and any other action the default receiver. */
  receiverId?: string;
}

/** What `WidgetBridge.handleRequest` takes, as JSON. */
export interface WidgetRequest extends WidgetRequestTemplate {
  /** Unique to one tap or voice command. */
  id: string;
  /** Epoch milliseconds after which nothing is sent. */
  expiresAt: number;
}

export function encodeRequestTemplate(template: WidgetRequestTemplate): string {
  return JSON.stringify(template);
}

/** Adds the id and the deadline to a template, as `ActionBroker` does in Swift and Kotlin. */
export function stampRequest(templateJson: string, id: string): string {
  const template = JSON.parse(templateJson) as WidgetRequestTemplate;
  const expiresAt = Date.now() + WIDGET_REQUEST_LIFETIME_MS;
  return JSON.stringify({ ...template, id, expiresAt } satisfies WidgetRequest);
}
