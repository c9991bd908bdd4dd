import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './video-player';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const SOURCE = { uri: 'https://api.example.com/media/k1', headers: { Authorization: 'Bearer t' } };

const onError = jest.fn();

function renderPlayer() {
  const player = new EventEmitter<{ statusChange: (event: { status: string }) => void }>();
  (useVideoPlayer as jest.Mock).mockReturnValue(player);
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
