import { z } from 'zod';

import { encodeFieldError } from '@/core/input/field-error';
import { createRequiredTextField } from '@/core/input/fields';
import { BYTES_PER_MEGABYTE } from '@/core/units';

import type { TicketCategory } from './types';

// The server enforces the same limits.
export const MAX_TICKET_TEXT_LENGTH = 2000;
export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_VIDEO_MEGABYTES = 50;

const MAX_VIDEO_BYTES = MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE;

export const TICKET_CATEGORIES: readonly TicketCategory[] = [
  'no_heat',
  'leak',
  'error_code',
  'noise',
  'other',
];

const CHOICE_REQUIRED = { error: encodeFieldError('required') };

export const reportSchema = z.object({
  installation_id: z.uuid(CHOICE_REQUIRED),
  category: z.enum(TICKET_CATEGORIES, CHOICE_REQUIRED),
  description: createRequiredTextField({
    min: MIN_DESCRIPTION_LENGTH,
    max: MAX_TICKET_TEXT_LENGTH,
  }),
});

export type Report = z.infer<typeof reportSchema>;

export function isUrgent(category: TicketCategory): boolean {
  return category === 'no_heat' || category === 'leak';
}

type Candidate = {
  name: string;
  sizeBytes: number;
  durationSeconds?: number;
};

export type AttachmentRefusal = {
  name: string;
  reason: 'tooLong' | 'tooLarge' | 'tooMany' | 'unreadable';
};

function findRefusalReason(
  { sizeBytes, durationSeconds = 0 }: Candidate,
  attachedCount: number,
): AttachmentRefusal['reason'] | null {
  // Rounded, because a camera that stops at the limit overshoots it by a few frames.
  if (Math.round(durationSeconds) > MAX_VIDEO_SECONDS) return 'tooLong';
  if (sizeBytes > MAX_VIDEO_BYTES) return 'tooLarge';

  return attachedCount >= MAX_ATTACHMENT_COUNT ? 'tooMany' : null;
}

/** Splits picked files into those that fit beside `attachedCount` others, and the rest. */
export function checkAttachments<File extends Candidate>(
  files: readonly File[],
  attachedCount: number,
): { accepted: File[]; refusals: AttachmentRefusal[] } {
  const accepted: File[] = [];
  const refusals: AttachmentRefusal[] = [];

  for (const file of files) {
    const reason = findRefusalReason(file, attachedCount + accepted.length);

    if (reason === null) {
      accepted.push(file);
    } else {
      refusals.push({ name: file.name, reason });
    }
  }

  return { accepted, refusals };
}
