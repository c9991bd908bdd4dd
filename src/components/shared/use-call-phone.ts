import { Linking } from 'react-native';

import { useRunAction } from './use-run-action';

/** Returns a function that opens the dialler with `phone`, which is nine national digits. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const runAction = useRunAction();

  return (phone) => runAction(() => Linking.openURL(`tel:+48${phone}`));
}
