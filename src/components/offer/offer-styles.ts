import { fontFamilies, lightColors as colors } from '@/ui/theme/tokens';

import { Markup } from './markup';

export const PAGE_MARGIN_POINTS = 36;

export type OfferFont = { family: string; base64: string };

// Widths are relative, since iOS and Android map CSS pixels to the page differently.
const RULES = `
@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/1.45 ${fontFamilies.medium}, sans-serif; color: ${colors.text}; background: ${colors.surface}; word-spacing: 0.08em; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
h1, h2, b, th, .figure, .value { font-family: ${fontFamilies.bold}, sans-serif; font-weight: normal; }
h2 { font-size: 15px; padding-bottom: 6px; break-after: avoid; page-break-after: avoid; }
svg { display: block; width: 100%; }
section { margin-top: 20px; }
tr, .unbroken { break-inside: avoid; page-break-inside: avoid; }

.row { display: flex; gap: 12px; justify-content: space-between; }
.columns > * { flex: 1; min-width: 0; }
.caption { font-family: ${fontFamilies.medium}, sans-serif; font-size: 11px; }
.caption, .textMuted { color: ${colors.textMuted}; }
.success { color: ${colors.success}; }
.danger { color: ${colors.danger}; }
.figure { font-size: 21px; line-height: 1.3; letter-spacing: -0.3px; }
.card { padding: 14px 18px; border-radius: 16px; background: ${colors.background}; }
.warning { color: ${colors.warning}; background: ${colors.warningTint}; }
.stacked { margin-top: 12px; }

header { align-items: center; }
.logo { width: 40px; flex: none; }
.brand { flex: 1; font-size: 22px; letter-spacing: -0.5px; }
.date { text-align: right; }

.hero { align-items: center; margin-top: 16px; padding: 20px 14px 20px 28px; border-radius: 22px; color: ${colors.onHero}; background: ${colors.hero}; }
.hero .text { flex: 1; min-width: 0; }
.hero .house { flex: none; width: 35%; }
.hero h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.5px; }
.hero .muted { color: ${colors.onHeroMuted}; }
.hero .accent { color: ${colors.accent}; }
.hero .lead-in { margin-top: 18px; }
.hero .cost { display: block; font-size: 46px; line-height: 1.15; letter-spacing: -1px; white-space: nowrap; }
.share-bar { display: flex; gap: 3px; margin: 10px 0 6px; }
.share-bar div { min-width: 9px; height: 9px; border-radius: 5px; background: ${colors.onHero}; }
.share-bar .subsidy { background: ${colors.accent}; }
.parties { margin: 16px 0; }
.parties > * { padding: 0 6px 0 18px; }

.chart text { font-size: 11px; fill: ${colors.textMuted}; }
.chart .marker { font-family: ${fontFamilies.bold}, sans-serif; fill: ${colors.text}; }
.legend { display: inline-block; width: 9px; height: 9px; margin: 0 5px 0 12px; border-radius: 5px; }

table { width: 100%; border-collapse: collapse; }
th { padding: 4px 0; font-size: 11px; text-align: left; color: ${colors.textMuted}; border-bottom: 1.5px solid ${colors.text}; }
td { padding: 6px 0; vertical-align: top; border-bottom: 1px solid ${colors.border}; }
.number { padding-left: 20px; text-align: right; white-space: nowrap; overflow-wrap: normal; }
.index { width: 26px; }
.card td { padding: 3px 0; border: 0; }
.total { font-family: ${fontFamilies.bold}, sans-serif; font-size: 13.5px; }
.totals { width: 58%; margin: 12px 0 0 auto; }
.halves { gap: 28px; align-items: flex-start; }
footer { margin-top: 20px; }
`;

export function buildOfferStyles(fonts: OfferFont[]): Markup {
  const fontFaces = fonts.map(
    ({ family, base64 }) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); }`,
  );

  return new Markup(`<style>${fontFaces.join('\n')}${RULES}</style>`);
}
