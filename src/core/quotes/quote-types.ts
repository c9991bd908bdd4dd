import type { QuoteType } from '@/core/quotes/types';

export const QUOTE_TYPES: readonly QuoteType[] = ['heat_pump', 'pv', 'ac', 'heating'];
