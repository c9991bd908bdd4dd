import { z } from 'zod';

import { createRequiredTextField } from '@/core/input/fields';
import { BYTES_PER_MEGABYTE } from '@/core/units';

// The server enforces the same limits.
const MAX_TITLE_LENGTH = 120;
export const MAX_DOCUMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const documentSchema = z.object({
  title: createRequiredTextField({ max: MAX_TITLE_LENGTH }),
});

export function suggestDocumentTitle(fileName: string): string {
  return fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replaceAll('_', ' ');
}
