import { type ReactElement, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, type ErrorCode, isOutcomeUnknown } from '@/api/http/api-error';
import { Banner } from '@/ui/feedback/banner';
import { TRANSLATED_ERROR_TYPE } from '@/ui/forms/use-field-error-text';
import { Button } from '@/ui/primitives/button';

import { useErrorMessage } from './error-message';

export type FormSubmit = {
  /** Validates and sends the form. It never rejects, and ignores calls while it runs. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
};

/**
 * Submits `form` through `send`. A refusal appears under the field that `fieldsByCode` or the
 * server names, and any other failure is left for `SubmitButton`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (output: Output) => Promise<unknown>,
  fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): FormSubmit {
  const getErrorMessage = useErrorMessage();
  // The return key can fire again before the next render.
  const isSubmittingRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function showFailure(failure: unknown): void {
    const refusal = failure instanceof ApiError ? failure : null;
    const codeField = refusal?.code ? fieldsByCode[refusal.code] : undefined;
    const invalidField = refusal?.fieldNames.find(
      (name): name is FieldPath<Values> => name in form.getValues(),
    );

    if (codeField) {
      const message = getErrorMessage(failure);

      form.setError(codeField, { type: TRANSLATED_ERROR_TYPE, message }, { shouldFocus: true });
    } else if (invalidField) {
      form.setError(invalidField, { type: 'server' }, { shouldFocus: true });
    } else {
      setError(failure);
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    setError(null);

    await form
      .handleSubmit((output) => send(output))()
      .catch(showFailure);

    isSubmittingRef.current = false;
    setIsSubmitting(false);
  }

  return { submit: submitForm, isSubmitting, error };
}

type SubmitButtonProps = {
  label: string;
  formSubmit: FormSubmit;
};

/** A screen's footer: the form's failure, if any, and the button that submits or retries. */
export function SubmitButton({ label, formSubmit }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { submit, isSubmitting, error } = formSubmit;

  return (
    <>
      {error !== null && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={isOutcomeUnknown(error) ? t('common.retry') : label}
        onPress={submit}
        isLoading={isSubmitting}
      />
    </>
  );
}
