import { z } from 'zod';

import type { components } from '@/api/schema';
import { encodeFieldError } from '@/core/input/field-error';
import { createOptionalTextField, createRequiredTextField } from '@/core/input/fields';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';

type Schemas = components['schemas'];

export const CONTENT_KINDS = ['article', 'video', 'guide'] as const;

export const COVER_NAMES: readonly Schemas['ContentCover'][] = [
  ...QUOTE_TYPES,
  'battery',
  'subsidy',
  'meter',
  'thermostat',
  'service',
];

export const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 40;

function splitTags(text: string): string[] {
  const tags = text.split(/[,;]/).map((tag) => tag.trim());

  return [...new Set(tags.filter(Boolean))];
}

const tagsField = z
  .string()
  .transform(splitTags)
  .refine(
    (tags) => tags.length <= MAX_TAG_COUNT && tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
  );

const baseSchema = z.object({
  language: z.enum(['pl', 'en']),
  title: createRequiredTextField({ max: 150 }),
  summary: createOptionalTextField({ max: 300 }),
  cover: z.enum(COVER_NAMES),
  calculator: z.enum(QUOTE_TYPES).nullable(),
  tags: tagsField,
  is_published: z.boolean(),
});

export const contentSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('article'),
    body: createRequiredTextField({ max: 50_000 }),
    file_key: z.string().transform(() => null),
  }),
  baseSchema.extend({
    kind: z.enum(['video', 'guide']),
    body: z.string().transform((body) => body || null),
    file_key: z.string().min(1, encodeFieldError('required')),
  }),
]);

export type ContentValues = z.input<typeof contentSchema>;
export type ContentFields = z.output<typeof contentSchema>;

export function buildEmptyContentValues(
  kind: Schemas['ContentKind'],
  language: Schemas['Language'],
): ContentValues {
  return {
    kind,
    language,
    title: '',
    summary: '',
    body: '',
    file_key: '',
    cover: 'heat_pump',
    calculator: null,
    tags: '',
    is_published: true,
  };
}

export function toContentValues(content: Schemas['Content']): ContentValues {
  const { kind, language, title, summary, cover, calculator, is_published } = content;

  return {
    kind,
    language,
    title,
    summary,
    body: content.body ?? '',
    file_key: content.file_key ?? '',
    cover,
    calculator,
    tags: content.tags.join(', '),
    is_published,
  };
}
