import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { systemShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with its type', async () => {
  const file = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 1 };

  await systemShareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemShareSheet.shareText('My code is ABC123');

  expect(share).toHaveBeenCalledWith({ message: 'My code is ABC123' });
});
