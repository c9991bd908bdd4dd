import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const NowContext = createContext(new Date());

/**
 * The time to the minute. The React Compiler caches a `new Date()` in a render for as long as the
 * screen is mounted, which on a phone can be days.
 */
export function useNow(): Date {
  return use(NowContext);
}

export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow);

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return <NowContext value={now}>{children}</NowContext>;
}
