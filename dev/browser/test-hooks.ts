// The points at which end-to-end tests control and observe the browser stand-ins.

/** An email and password under this localStorage key are signed in on the next start, once. */
export const CREDENTIALS_STORAGE_KEY = 'dev.credentials';

/** While this localStorage key is set, camera and library access count as denied. */
export const MEDIA_DENIED_STORAGE_KEY = 'dev.media-denied';

/** `text` is the content of a text file. A PDF export is shared as the HTML to be printed. */
export type SharedItem =
  | { kind: 'text'; text: string }
  | { kind: 'file'; name: string; mimeType: string; sizeBytes: number; text: string | null };

declare global {
  interface Window {
    sharedItems?: SharedItem[];
  }
}
