import { Appearance } from 'react-native';

/** Sets the colour scheme of what the system draws: the keyboard, pickers and system bars. */
export type SetNativeAppearance = (appearance: 'system' | 'light' | 'dark') => void;

export const setNativeAppearance: SetNativeAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
