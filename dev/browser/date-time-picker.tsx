import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/components/device/date-time-picker';

export function BrowserDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      required
      type={mode}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      aria-label={accessibilityLabel}
      className="date-time-picker"
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
    />
  );
}
