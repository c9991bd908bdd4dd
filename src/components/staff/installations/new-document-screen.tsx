import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { LocalFile } from '@/api/device/local-file';
import { useServices } from '@/api/services';
import { useInstallationEditor } from '@/api/staff/installations';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { useRunAction } from '@/components/shared/use-run-action';
import {
  MAX_DOCUMENT_BYTES,
  DOCUMENT_MIME_TYPES,
  documentSchema,
  suggestDocumentTitle,
} from '@/core/staff/document-form';
import { useShowToast } from '@/ui/feedback/toast';
import { Field } from '@/ui/forms/field';
import { FormTextField } from '@/ui/forms/form-fields';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

/** Each pick has its own ID, so that a retry adds the file once and another file is not a retry. */
type PickedDocument = { id: string; file: LocalFile };

export function NewDocumentScreen(): ReactElement {
  const { t, formatFileSize } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { documentPicker } = useServices();
  const { addDocument } = useInstallationEditor(id);
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [picked, setPicked] = useState<PickedDocument | null>(null);
  const [percent, setPercent] = useState(0);
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: { title: '' } });
  const { isSubmitted } = useFormState({ control: form.control });
  const formSubmit = useFormSubmit(form, saveDocument);

  const isTooLarge = picked !== null && picked.file.sizeBytes > MAX_DOCUMENT_BYTES;

  function getFileError(): string | undefined {
    if (isTooLarge) return t('staff.documents.tooLarge');
    return !picked && isSubmitted ? t('staff.documents.fileRequired') : undefined;
  }

  async function pickFile(): Promise<void> {
    const file = await documentPicker.pickDocument(DOCUMENT_MIME_TYPES);
    if (file === null) return;

    const title = form.getValues('title');
    if (title === '' || title === suggestDocumentTitle(picked?.file.name ?? '')) {
      form.setValue('title', suggestDocumentTitle(file.name), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }

    setPicked({ id: randomUUID(), file });
  }

  async function saveDocument({ title }: { title: string }): Promise<void> {
    if (picked === null || isTooLarge) return;

    setPercent(0);
    await addDocument({
      ...picked,
      title,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });
    showToast({ message: t('staff.documents.saved') });
    navigateBack();
  }

  const submitLabel = formSubmit.isSubmitting
    ? t('staff.documents.uploading', { percent })
    : t('staff.documents.add');

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('staff.documents.newTitle')} />}
      footer={<SubmitButton label={submitLabel} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('staff.documents.subtitle')}</Text>
      <Field
        label={t('staff.documents.file')}
        isRequired
        hint={t('staff.documents.fileHint')}
        error={getFileError()}
      >
        <Card>
          <ListRow
            leading={
              <IconTile
                icon={picked ? 'file-document-outline' : 'tray-arrow-up'}
                tone={isTooLarge ? 'danger' : 'success'}
                shape="square"
              />
            }
            title={picked?.file.name ?? t('staff.documents.chooseFile')}
            subtitle={
              picked
                ? t('staff.documents.replaceFile', { size: formatFileSize(picked.file.sizeBytes) })
                : undefined
            }
            onPress={formSubmit.isSubmitting ? undefined : () => runAction(pickFile)}
          />
        </Card>
      </Field>
      <FormTextField
        control={form.control}
        name="title"
        label={t('staff.documents.name')}
        isRequired
        returnKeyType="done"
        onSubmitEditing={formSubmit.submit}
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
