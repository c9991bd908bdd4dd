import { Linking } from 'react-native';

import { useRunAction } from './use-run-action';

/** Returns a function that opens the mail app with a new message to `email`. */
export function useComposeMail(): (email: string) => Promise<void> {
  const runAction = useRunAction();

  return (email) => {
    // An address may contain "?" or "&", which would otherwise start mail headers.
    const recipient = email.split('@').map(encodeURIComponent).join('@');

    return runAction(() => Linking.openURL(`mailto:${recipient}`));
  };
}
