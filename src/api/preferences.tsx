import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { z } from 'zod';

import { parseJson } from './storage/parse-json';

const STORAGE_KEY = 'preferences';

const storedPreferencesSchema = z.object({
  language: z.enum(['pl', 'en']).optional(),
  appearance: z.enum(['system', 'light', 'dark']).optional(),
});

type StoredPreferences = z.infer<typeof storedPreferencesSchema>;

/** Settings of this phone, shared by every account on it. */
type Preferences = Required<StoredPreferences> & {
  updatePreferences: (changes: StoredPreferences) => Promise<void>;
};

const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences requires a PreferencesProvider ancestor.');

  return preferences;
}

/** Renders nothing until the stored preferences are read, so no screen flashes in the defaults. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [deviceLocale] = useLocales();
  const [stored, setStored] = useState<StoredPreferences | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (text) => setStored(parseJson(text ?? '{}', storedPreferencesSchema) ?? {}),
      () => setStored({}),
    );
  }, []);

  if (!stored) return null;

  async function updatePreferences(changes: StoredPreferences): Promise<void> {
    const updated = { ...stored, ...changes };

    setStored(updated);
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(updated));
  }

  const preferences: Preferences = {
    language: stored.language ?? (deviceLocale?.languageCode === 'pl' ? 'pl' : 'en'),
    appearance: stored.appearance ?? 'system',
    updatePreferences,
  };

  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}
