import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { NativeImageViewer } from './image-viewer';

const closeAction = { label: 'Close', onPress: jest.fn() };
const shareAction = { label: 'Share', onPress: jest.fn() };

beforeEach(() => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => undefined);
});

test.each([closeAction, shareAction])('offers the $label action', async ({ label, onPress }) => {
  const actions = { closeAction, shareAction };
  render(<NativeImageViewer uris={['file:///a.jpg']} initialIndex={0} {...actions} />);

  fireEvent.press(await screen.findByRole('button', { name: label }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
