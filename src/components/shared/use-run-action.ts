import { useShowToast } from '@/ui/feedback/toast';

import { useErrorMessage } from './error-message';

type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<void>;

/** Returns a function that runs an action and reports its failure, or its success, in a toast. */
export function useRunAction(): RunAction {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();

  return (action, successMessage) =>
    action().then(
      () => (successMessage ? showToast({ message: successMessage }) : undefined),
      (error: unknown) => showToast({ kind: 'error', message: getErrorMessage(error) }),
    );
}
