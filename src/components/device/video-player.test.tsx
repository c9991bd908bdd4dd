import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './video-player';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const SOURCE = { uri: 'https://api.example.com/media/k1', headers: { Authorization: 'Bearer t' } };

const onError = jest.fn();
const pause = jest.fn();

function renderPlayer({ isFocused = true } = {}) {
  const player = new EventEmitter<{ statusChange: (event: { status: string }) => void }>();
  (useVideoPlayer as jest.Mock).mockReturnValue(Object.assign(player, { pause }));
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  render(<NativeVideoPlayer {...SOURCE} accessibilityLabel="Video" onError={onError} />);

  return player;
}

test('streams with the given headers', () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE);
});

test('reports only the error status', () => {
  const player = renderPlayer();

  player.emit('statusChange', { status: 'loading' });
  player.emit('statusChange', { status: 'error' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('pauses under another screen', () => {
  renderPlayer({ isFocused: false });

  expect(pause).toHaveBeenCalledTimes(1);
});
