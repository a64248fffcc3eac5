// The preview imports this file, so it uses no Node API.
import * as v from 'valibot';

export const DEFAULT_PACK_SERVER_PORT = 8082;
export const CONTROL_PATH = '/control';

export const FAULT_KINDS = [
  'stall',
  'refuse',
  'drop',
  'corrupt',
  'slow',
  'login_page',
  'oversize',
] as const;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const faultSchema = v.strictObject({
  kind: v.picklist(FAULT_KINDS),
  /** Defaults to `manifest` for `login_page`, and to `parts` otherwise. */
  target: v.optional(v.picklist(['manifest', 'parts'])),
  /** The status of `refuse`. Defaults to 503. */
  status: v.optional(v.pipe(v.number(), v.integer(), v.minValue(400), v.maxValue(599))),
  /** The number of matching requests served normally first. */
  skipCount: v.optional(countSchema),
  /** The number of requests affected. Unlimited by default. */
  requestCount: v.optional(countSchema),
});

export type PackServerFault = v.InferOutput<typeof faultSchema>;

/** Sets the fault of the server that serves `manifestUrl`; null clears it. */
export async function setPackServerFault(manifestUrl: string, fault: PackServerFault | null) {
  const url = new URL(CONTROL_PATH, manifestUrl).href;
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(fault) });
  if (!response.ok) throw new Error(`POST ${url} returned HTTP ${response.status}`);
}
