import { Appearance } from 'react-native';

import { setNativeAppearance } from './native-appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s appearance sets the %s colour scheme', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
