import { useRef, useState } from 'react';

/** Runs `action`, and ignores further calls while the promise that it returned is pending. */
export function useSingleFlight(action: () => unknown): { isRunning: boolean; run: () => void } {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;

    const result = action();
    if (result instanceof Promise) {
      updateRunning(true);
      void result.finally(() => updateRunning(false));
    }
  }

  return { isRunning, run: runAction };
}
