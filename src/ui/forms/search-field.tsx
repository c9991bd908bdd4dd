import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Icon } from '@/ui/primitives/icon';
import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { createStyles, useColors } from '@/ui/theme/theme';
import { fontFamilies, radii } from '@/ui/theme/tokens';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <Row gap={8} style={styles.frame}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    paddingLeft: 16,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
