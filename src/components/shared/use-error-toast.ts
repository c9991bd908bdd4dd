import { useShowToast } from '@/ui/feedback/toast';

import { useErrorMessage } from './error-message';

/** Returns a rejection handler for an action that has no form to show its failure in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return (error) => showToast({ kind: 'error', message: getErrorMessage(error) });
}
