import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TOAST_DURATION_MS, useShowToast } from '@/ui/feedback/toast';

import { useRunAction } from './use-run-action';

// Outlasts the toast, so that an undo in its last moment still arrives first.
const DELETE_DELAY_MS = TOAST_DURATION_MS + 500;

type UndoableDelete = { hiddenIds: string[]; requestDelete: (id: string) => void };

/** Hides a row at once, and deletes it when the toast with its undo has gone. */
export function useUndoableDelete(
  deleteRow: (id: string) => Promise<void>,
  message: string,
): UndoableDelete {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const runAction = useRunAction();
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);

  function requestDelete(id: string): void {
    function stopHiding(): void {
      setHiddenIds((ids) => ids.filter((hiddenId) => hiddenId !== id));
    }

    const timer = setTimeout(() => {
      void runAction(() => deleteRow(id)).then(stopHiding);
    }, DELETE_DELAY_MS);

    function undoDelete(): void {
      clearTimeout(timer);
      stopHiding();
    }

    setHiddenIds((ids) => [...ids, id]);
    showToast({ message, action: { label: t('common.undo'), onPress: undoDelete } });
  }

  return { hiddenIds, requestDelete };
}
