import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import accounts from './accounts.json';
import type { Credentials } from './sign-in';
import { StandInButton } from './stand-in-button';

type QuickSignInProps = {
  onSelect: (credentials: Credentials) => void;
};

/** A handle in the right gutter that unfolds into one button for each test login. */
export function QuickSignIn({ onSelect }: QuickSignInProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.container}>
      {isOpen && (
        <View style={styles.menu}>
          {accounts.map((account) => (
            <StandInButton
              key={account.email}
              label={`${account.full_name} (${account.role})`}
              onPress={() => onSelect(account)}
            />
          ))}
        </View>
      )}

      <Pressable
        role="button"
        aria-label="Test logins"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '30%', right: 0, flexDirection: 'row' },
  menu: { gap: 6 },
  handle: { width: 20, height: 44, alignItems: 'center' },
  grip: { width: 5, height: 44, borderRadius: 3, backgroundColor: 'rgba(128, 128, 128, 0.6)' },
});
