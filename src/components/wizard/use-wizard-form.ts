import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { QuoteContext, QuoteSnapshot } from '@/core/quotes/types';
import { validateValues } from '@/core/wizard/quote-form';

import type { WizardDefinition, WizardState } from './wizard-definition';

type WizardFormOptions<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  definition: WizardDefinition<Values, Snapshot>;
  context: QuoteContext;
  initialValues: Values;
  onChange: (values: Values) => void;
};

type WizardForm<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  form: UseFormReturn<Values, unknown, Snapshot['inputs']>;
  state: WizardState<Values, Snapshot>;
  invalidFields: PropertyKey[];
};

/**
 * One form for all steps, validated and priced again after every change. `state` and `invalidFields`
 * can lag a keystroke behind, so an event handler reads `form.getValues()` instead.
 */
export function useWizardForm<Values extends FieldValues, Snapshot extends QuoteSnapshot>({
  definition,
  context,
  initialValues,
  onChange,
}: WizardFormOptions<Values, Snapshot>): WizardForm<Values, Snapshot> {
  const [values, setValues] = useState(initialValues);
  const form = useForm<Values, unknown, Snapshot['inputs']>({
    values: initialValues,
    resolver: (currentValues, ...options) =>
      zodResolver(definition.form.buildSchema(currentValues, context.catalog))(
        currentValues,
        ...options,
      ),
  });

  const handleChange = useEffectEvent((changedValues: Values, isFromBoundField: boolean) => {
    // react-hook-form mutates nested values in place, which would hide the change from React.
    const copiedValues = structuredClone(changedValues);

    if (isFromBoundField) {
      // A bound field renders its own value, so pricing need not delay the keystroke.
      startTransition(() => setValues(copiedValues));
    } else {
      setValues(copiedValues);
    }
    onChange(copiedValues);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (event) => handleChange(event.values, event.type === 'change'),
      }),
    [form],
  );

  const validation = validateValues(definition.form, values, context.catalog);
  const { inputs, invalidFields, errorSignature } = validation;
  const snapshot = inputs && definition.calculate(inputs, context);

  // Errors show without a submit, since they explain why "Next" is disabled. `trigger` renders
  // every field again, so it runs only when they change.
  useEffect(() => {
    void form.trigger();
  }, [form, errorSignature]);

  return { form, state: { values, inputs, snapshot, context }, invalidFields };
}
