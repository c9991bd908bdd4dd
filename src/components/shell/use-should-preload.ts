import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

// Lets the first screen paint and take its first requests' results.
const PRELOAD_DELAY_MS = 300;

/** Turns true once this screen has been focused for `PRELOAD_DELAY_MS`, so never under an open form. */
export function useShouldPreload(): boolean {
  const isFocused = useIsFocused();
  const [shouldPreload, setShouldPreload] = useState(false);

  useEffect(() => {
    if (!isFocused) return;

    const timer = setTimeout(() => startTransition(() => setShouldPreload(true)), PRELOAD_DELAY_MS);

    return () => clearTimeout(timer);
  }, [isFocused]);

  return shouldPreload;
}
