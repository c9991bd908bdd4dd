import { type ReactElement, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDeviceViews } from '@/components/device/device-views';
import { getWarsawDate, getWarsawTime } from '@/core/calendar';
import { Field, type FieldProps } from '@/ui/forms/field';
import { useFieldErrorText } from '@/ui/forms/use-field-error-text';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Icon } from '@/ui/primitives/icon';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii, sizes } from '@/ui/theme/tokens';

const MODES = {
  date: { icon: 'calendar-blank-outline', getCurrentValue: getWarsawDate },
  time: { icon: 'clock-outline', getCurrentValue: getWarsawTime },
} as const;

type FormDateTimeFieldProps<Values extends FieldValues, Output> = Omit<FieldProps, 'error'> & {
  control: Control<Values, unknown, Output>;
  /** Holds `YYYY-MM-DD` for a date, `HH:mm` for a time, or an empty string. */
  name: FieldPathByValue<Values, string>;
  mode: keyof typeof MODES;
  minDate?: string;
  maxDate?: string;
};

/** Shows a date or a time, and the device's picker while it is being chosen. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minDate,
  maxDate,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const { t, language, formatDate } = useLocalizer();
  const { DateTimePicker } = useDeviceViews();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);
  const [isOpen, setIsOpen] = useState(false);

  const value: string = field.value;
  const { icon, getCurrentValue } = MODES[mode];
  const valueText = value && mode === 'date' ? formatDate(value) : value;
  const text = valueText || t('common.choose');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field {...fieldProps} error={error}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.frame, isOpen && styles.openFrame, !!error && styles.invalidFrame]}
      >
        <Text color={value ? 'text' : 'textMuted'} fill style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} color="textMuted" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value || getCurrentValue(new Date())}
          minDate={minDate}
          maxDate={maxDate}
          language={language}
          accessibilityLabel={fieldProps.label}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  openFrame: { paddingHorizontal: 14, borderWidth: 2, borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  value: { fontSize: 16 },
}));
