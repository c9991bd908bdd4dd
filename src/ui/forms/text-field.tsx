import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles, useColors } from '@/ui/theme/theme';
import { fontFamilies, radii, sizes } from '@/ui/theme/tokens';

import { Field, type FieldProps } from './field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Shown after the value, such as "m²". A field with a unit is set in large figures. */
    unit?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isRequired,
  hint,
  error,
  unit,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  // An empty field has its message, but is not framed as a mistake before anything is typed.
  const hasInvalidText = Boolean(error && inputProps.value);

  return (
    <Field label={label} isRequired={isRequired} hint={hint} error={error}>
      <Row
        gap={0}
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          hasInvalidText && styles.invalidFrame,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !!unit && styles.figure, inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // Padding and border always sum to 2, so that focus does not move the text.
  frame: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedFrame: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { fontFamily: fontFamilies.bold, fontSize: 20 },
  multiline: { minHeight: 116, paddingVertical: 13, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: 14 },
}));
