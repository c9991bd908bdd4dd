import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE1',
  text: '#12241E',
  textMuted: '#56655F',
  border: '#E2DED3',
  inputBorder: '#7F8A84',
  primary: '#0F3D32',
  onPrimary: '#FFFFFF',
  hero: '#0F3D32',
  heroRaised: '#235045',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9D2C8',
  onHeroSuccess: '#6FD6A0',
  accent: '#FFC83D',
  accentRaised: '#FFE197',
  onAccent: '#12241E',
  success: '#17714A',
  successTint: '#DFF3E7',
  warning: '#805400',
  warningTint: '#FFF1C9',
  danger: '#B3261E',
  dangerTint: '#FCE6E3',
  info: '#1B5F94',
  infoTint: '#DFEEF9',
  heatPump: '#E8622C',
  heatPumpTint: '#FDE9DD',
  pv: '#E0A100',
  pvTint: '#FFF3CF',
  ac: '#2F8FCB',
  acTint: '#DFF0FA',
  heating: '#D8493C',
  heatingTint: '#FBE4E1',
  chartNeutral: '#C9C3B4',
  chartPositive: '#30A46C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B1613',
  surface: '#15241F',
  surfaceMuted: '#1F322B',
  text: '#F1F4F0',
  textMuted: '#A3B3AC',
  border: '#2A3D36',
  primary: '#FFC83D',
  onPrimary: '#12241E',
  success: '#6FD6A0',
  successTint: '#143527',
  warning: '#FFD36B',
  warningTint: '#3A2F10',
  danger: '#FF9C92',
  dangerTint: '#40201D',
  info: '#8CC7F2',
  infoTint: '#14303F',
  heatPumpTint: '#3A2619',
  pvTint: '#373014',
  acTint: '#16303E',
  heatingTint: '#3B2220',
  chartNeutral: '#55665F',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
};

// Android ignores fontWeight for a custom font, so each weight is its own family.
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const spacing = { gutter: 20, gap: 12, card: 16 };
export const radii = { card: 20, hero: 24, input: 14, round: 999 };
export const sizes = { control: 54, touchTarget: 44 };
