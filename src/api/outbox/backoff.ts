const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

export type Backoff = {
  failureCount: number;
  retryAtMs: number;
};

/** Doubles the delay after each consecutive failure, up to a cap. `minDelayMs` overrides the cap. */
export function extendBackoff(
  previous: Backoff | undefined,
  nowMs: number,
  minDelayMs = 0,
): Backoff {
  const previousCount = previous?.failureCount ?? 0;
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** previousCount, MAX_DELAY_MS);

  return { failureCount: previousCount + 1, retryAtMs: nowMs + Math.max(delayMs, minDelayMs) };
}
