import { useIsLargeText } from './use-is-large-text';
import { useIsNarrow } from './use-is-narrow';

/** Whether a price or a badge belongs under its title rather than beside it. */
export function useShouldStack(): boolean {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();

  return isNarrow || isLargeText;
}
