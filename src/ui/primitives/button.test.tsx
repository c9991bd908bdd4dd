import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

test('ignores a second tap while the first action is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a tap again once the action has finished', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  expect(onPress).toHaveBeenCalledTimes(2);
});
