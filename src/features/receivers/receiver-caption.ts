import type { Receiver, ReceiverMode } from '../../domain/receiver';

export const MODE_LABELS: Record<ReceiverMode, string> = {
  verified: 'Verified',
  experimental: 'Experimental',
  demo: 'Demo',
};

/** Joins the parts that are known. */
export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}

/** For example "AVC-A10H · Verified". */
export function getReceiverCaption({
  modelCode,
  mode,
}: Pick<Receiver, 'modelCode' | 'mode'>): string {
  return joinCaption(mode === 'demo' ? null : modelCode, MODE_LABELS[mode]);
}
