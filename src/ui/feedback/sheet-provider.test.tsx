import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetProvider, useHideScreenFromTalkBack } from './sheet-provider';

function OpenSheet() {
  useHideScreenFromTalkBack();

  return null;
}

function buildScreen({ hasSheet }: { hasSheet: boolean }) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {hasSheet && <OpenSheet />}
    </SheetProvider>
  );
}

test('an open sheet hides the screen from TalkBack', () => {
  render(buildScreen({ hasSheet: true }));

  expect(screen.queryByText('Screen')).toBeNull();
});

test('the screen is accessible again after the sheet closes', () => {
  render(buildScreen({ hasSheet: true }));

  screen.rerender(buildScreen({ hasSheet: false }));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});
