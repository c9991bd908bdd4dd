import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/api/outbox/clock';

/** Resolves once every promise that does not wait for a timer or for I/O has settled. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** A clock that moves only when a test advances it. */
export class ManualClock implements Clock {
  private timeMs = 0;
  private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();

  getTimeMs(): number {
    return this.timeMs;
  }

  schedule(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };

    this.timers.add(timer);

    return () => this.timers.delete(timer);
  }

  async advance(durationMs: number): Promise<void> {
    await flushPromises();
    this.timeMs += durationMs;

    for (const timer of [...this.timers].filter(({ dueAtMs }) => dueAtMs <= this.timeMs)) {
      this.timers.delete(timer);
      timer.callback();
    }

    await flushPromises();
  }
}
