import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { parseDecimal } from '@/core/input/decimal';
import { MAX_DISCOUNT_PERCENT, type DiscountFormValues } from '@/core/quotes/discount-form';
import { inputPresets } from '@/ui/forms/input-presets';
import { TextField } from '@/ui/forms/text-field';
import { useFieldErrorText } from '@/ui/forms/use-field-error-text';
import { useLocalizer } from '@/ui/i18n/localizer';

type DiscountFieldProps = {
  control: Control<DiscountFormValues, unknown, { discountPln: number }>;
  isPercent: boolean;
  subtotalPln: number;
  onSubmit: () => void;
};

/** The discount's value. Above the limit, its error names that limit as money or a percentage. */
export function DiscountField({
  control,
  isPercent,
  subtotalPln,
  onSubmit,
}: DiscountFieldProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const { field, fieldState } = useController({ control, name: 'value' });
  const { ref, value, onChange, onBlur } = field;
  const error = useFieldErrorText(fieldState.error);

  const limit = isPercent ? MAX_DISCOUNT_PERCENT : subtotalPln;
  const limitText = isPercent ? `${limit}%` : formatMoney(limit);
  const isAboveLimit = (parseDecimal(value) ?? 0) > limit;

  return (
    <TextField
      ref={ref}
      label={t('result.equipment.discount')}
      unit={isPercent ? '%' : 'zł'}
      hint={t(isPercent ? 'sales.discount.percentHint' : 'sales.discount.hint')}
      error={isAboveLimit ? t('sales.discount.aboveLimit', { limit: limitText }) : error}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...inputPresets.decimal}
    />
  );
}
