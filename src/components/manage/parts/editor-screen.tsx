import type { ReactElement, ReactNode } from 'react';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ErrorCode } from '@/api/http/api-error';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { Banner } from '@/ui/feedback/banner';
import { useShowToast } from '@/ui/feedback/toast';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';

type EditorScreenProps<Values extends FieldValues, Output> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<unknown>;
  fieldsByCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  /** The share of a file that has been uploaded. Saving waits until it is null again. */
  uploadFraction?: number | null;
  children: ReactNode;
};

/** A form that saves one record, confirms it and goes back. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  fieldsByCode,
  uploadFraction = null,
  children,
}: EditorScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const formSubmit = useFormSubmit(form, saveAndLeave, fieldsByCode);

  async function saveAndLeave(output: Output): Promise<void> {
    await onSave(output);
    showToast({ message: t('manage.saved') });
    navigateBack();
  }

  function renderFooter(): ReactElement {
    if (uploadFraction !== null) {
      const label = t('manage.file.uploading', { percent: Math.round(uploadFraction * 100) });

      return <Button label={label} onPress={formSubmit.submit} isLoading />;
    }

    return (
      <>
        {isSubmitted && Object.keys(errors).length > 0 && (
          <Banner tone="danger" message={t('manage.checkFields')} />
        )}
        <SubmitButton label={t('common.save')} formSubmit={formSubmit} />
      </>
    );
  }

  return (
    <Screen gap={16} header={<NavigationHeader title={title} />} footer={renderFooter()}>
      {children}
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
