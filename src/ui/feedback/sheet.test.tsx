import { render } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { Sheet } from './sheet';
import { ToastProvider } from './toast';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const onClose = jest.fn();

function buildSheet({ isOpen, isFocused }: { isOpen: boolean; isFocused: boolean }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);

  return (
    <ToastProvider>
      <Sheet isOpen={isOpen} title="Status" onClose={onClose}>
        {null}
      </Sheet>
    </ToastProvider>
  );
}

test('closes when another screen opens', () => {
  const { rerender } = render(buildSheet({ isOpen: true, isFocused: true }));

  rerender(buildSheet({ isOpen: true, isFocused: false }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("stays open for a covered screen's leave guard", () => {
  const { rerender } = render(buildSheet({ isOpen: false, isFocused: false }));

  rerender(buildSheet({ isOpen: true, isFocused: false }));

  expect(onClose).not.toHaveBeenCalled();
});
