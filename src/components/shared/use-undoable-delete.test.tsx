import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider } from '@/ui/feedback/toast';
import { i18n } from '@/ui/i18n/i18n';

import { useUndoableDelete } from './use-undoable-delete';

const deleteRow = jest.fn(() => Promise.resolve());

beforeEach(async () => {
  jest.useFakeTimers();

  const { result } = renderHook(() => useUndoableDelete(deleteRow, 'Deleted'), {
    wrapper: ToastProvider,
  });

  await act(async () => result.current.requestDelete('row-1'));
});

test('deletes the row after its toast has gone', async () => {
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(deleteRow).toHaveBeenCalledWith('row-1');
});

test('undo cancels the deletion', async () => {
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.undo') }));

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(deleteRow).not.toHaveBeenCalled();
});
