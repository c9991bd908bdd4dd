import { useRef } from 'react';

import { useRunAction } from '@/components/shared/use-run-action';
import { navigateBack } from '@/ui/layout/navigation-header';

type ChooseAndLeave = (applyChoice: () => Promise<void>, successMessage: string) => Promise<void>;

/** For a screen that is a list of choices: applies one, ignoring further taps, and goes back. */
export function useChooseAndLeave(): ChooseAndLeave {
  const runAction = useRunAction();
  const isChosenRef = useRef(false);

  async function applyAndLeave(applyChoice: () => Promise<void>): Promise<void> {
    try {
      await applyChoice();
    } catch (error) {
      isChosenRef.current = false;
      throw error;
    }

    navigateBack();
  }

  return async (applyChoice, successMessage) => {
    if (isChosenRef.current) return;

    isChosenRef.current = true;
    await runAction(() => applyAndLeave(applyChoice), successMessage);
  };
}
