import type { TextInputProps } from 'react-native';

/** Keyboard and autofill settings by kind of value; spread one into a text field. */
export const inputPresets = {
  decimal: { inputMode: 'decimal', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  code: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
  currentPassword: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps>;
