import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

type Mode = 'date' | 'time';

/** Values are wall-clock text without a time zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export type DateTimePickerProps = {
  mode: Mode;
  value: string;
  minDate?: string;
  maxDate?: string;
  /** The app's language. Android's dialog follows the system language instead. */
  language: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  /** Called when a dialog has closed. The caller must then stop rendering the picker. */
  onClose: () => void;
};

// The text is read and written in the device's zone, in which the picker also displays it.
function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function formatValue(mode: Mode, date: Date): string {
  if (mode === 'time') {
    return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
  }

  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Render it while a value is being chosen: Android opens a dialog, and iOS shows it in place. */
export function NativeDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  language,
  accessibilityLabel,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';

  // The inline picker opens with `value` selected, and reports no event for choosing that one.
  const reportShownValue = useEffectEvent(() => onChange(value));

  useEffect(() => {
    if (!isDialog) reportShownValue();
  }, [isDialog]);

  function handleValueChange(_event: unknown, date: Date): void {
    if (isDialog) {
      onClose();
    }

    onChange(formatValue(mode, date));
  }

  return (
    <DateTimePicker
      mode={mode}
      display={isDialog ? 'default' : inlineDisplay}
      value={parseValue(mode, value)}
      minimumDate={minDate === undefined ? undefined : parseValue('date', minDate)}
      maximumDate={maxDate === undefined ? undefined : parseValue('date', maxDate)}
      locale={language}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
