import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { MediaFile } from '@/api/media/types';
import { usePickDocument } from '@/components/manage/parts/use-pick-document';
import type { Upload } from '@/components/manage/parts/use-upload';
import { useRunAction } from '@/components/shared/use-run-action';
import type { ContentFields, ContentValues } from '@/core/manage/content-form';
import { Field } from '@/ui/forms/field';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

const FILE_RULES = {
  video: { mimeTypes: ['video/mp4', 'video/quicktime'], maxMegabytes: 200, icon: 'play' as const },
  guide: { mimeTypes: ['application/pdf'], maxMegabytes: 20, icon: 'file-pdf-box' as const },
};

type FileFieldProps = {
  control: Control<ContentValues, unknown, ContentFields>;
  kind: keyof typeof FILE_RULES;
  initialFile: MediaFile | null | undefined;
  upload: Upload;
};

export function FileField({ control, kind, initialFile, upload }: FileFieldProps): ReactElement {
  const { t, formatFileSize } = useLocalizer();
  const pickDocument = usePickDocument();
  const runAction = useRunAction();
  const { field, fieldState } = useController({ control, name: 'file_key' });
  const [file, setFile] = useState(initialFile);
  const { mimeTypes, maxMegabytes, icon } = FILE_RULES[kind];

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickDocument(mimeTypes, maxMegabytes);
    if (!pickedFile) return;

    const uploadedFile = await upload.uploadFile(pickedFile);

    setFile(uploadedFile);
    field.onChange(uploadedFile.file_key);
  }

  return (
    <Field
      label={t('manage.file.label')}
      hint={t(`manage.content.kinds.${kind}.description`)}
      error={fieldState.error && t('manage.file.required')}
      isRequired
    >
      <Card>
        {file && (
          <ListRow
            leading={<IconTile icon={icon} tone="success" />}
            title={file.name}
            subtitle={formatFileSize(file.size_bytes)}
          />
        )}
        <Button
          label={t(file ? 'manage.file.change' : 'manage.file.choose')}
          icon="tray-arrow-up"
          variant="secondary"
          size="small"
          onPress={() => runAction(chooseFile)}
        />
      </Card>
    </Field>
  );
}
