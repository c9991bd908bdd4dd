export type Clock = {
  getTimeMs(): number;
  /** Calls `callback` after `delayMs`, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
};

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  schedule: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);

    return () => clearTimeout(timer);
  },
};
