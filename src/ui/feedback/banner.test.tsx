import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './banner';

test('announces a failure to VoiceOver', async () => {
  render(<Banner tone="danger" message="No connection" />);
  await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No connection');
});
