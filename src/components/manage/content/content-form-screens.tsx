import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Content } from '@/api/content/hooks';
import { useContentActions, useStaffContent } from '@/api/manage/content';
import { EditorScreen } from '@/components/manage/parts/editor-screen';
import { RecordGate } from '@/components/manage/parts/record-gate';
import { useUpload } from '@/components/manage/parts/use-upload';
import { NotFoundScreen } from '@/components/shared/not-found-screen';
import {
  buildEmptyContentValues,
  CONTENT_KINDS,
  type ContentFields,
  contentSchema,
  type ContentValues,
  MAX_TAG_COUNT,
  toContentValues,
} from '@/core/manage/content-form';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import { FormChips, FormSwitch, FormTextField } from '@/ui/forms/form-fields';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';

import { CoverField } from './cover-field';
import { DeleteContentButton } from './delete-content-button';
import { FileField } from './file-field';

const LANGUAGES = ['pl', 'en'] as const;

export function NewContentScreen(): ReactElement {
  const { language } = useLocalizer();
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = CONTENT_KINDS.find((candidate) => candidate === params.kind);

  if (kind === undefined) return <NotFoundScreen />;
  return <ContentForm content={null} initialValues={buildEmptyContentValues(kind, language)} />;
}

export function EditContentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordGate query={useStaffContent(id)}>
      {(content) => <ContentForm content={content} initialValues={toContentValues(content)} />}
    </RecordGate>
  );
}

type ContentFormProps = { content: Content | null; initialValues: ContentValues };

function ContentForm({ content, initialValues }: ContentFormProps): ReactElement {
  const { t } = useTranslation();
  const { createContent, updateContent } = useContentActions();
  const upload = useUpload('knowledge_file');
  const [id] = useState(() => content?.id ?? randomUUID());
  const form = useForm<ContentValues, unknown, ContentFields>({
    resolver: zodResolver(contentSchema),
    defaultValues: initialValues,
    mode: 'onTouched',
  });
  const { control } = form;
  const { kind } = initialValues;
  const saveContent = content ? updateContent : createContent;

  return (
    <EditorScreen
      title={t(`manage.content.kinds.${kind}.name`)}
      form={form}
      onSave={(fields) => saveContent(id, fields)}
      uploadFraction={upload.fraction}
    >
      <FormChips
        control={control}
        name="language"
        label={t('profile.language.title')}
        hint={t('manage.content.languageHint')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
      />
      <FormTextField control={control} name="title" label={t('manage.content.name')} isRequired />
      <FormTextField
        control={control}
        name="summary"
        label={t('manage.content.teaser')}
        multiline
      />
      {kind === 'article' ? (
        <FormTextField
          control={control}
          name="body"
          label={t('manage.content.body')}
          hint={t('manage.content.bodyHint')}
          numberOfLines={12}
          isRequired
          multiline
        />
      ) : (
        <FileField control={control} kind={kind} initialFile={content?.file} upload={upload} />
      )}
      <CoverField control={control} />
      <FormChips
        control={control}
        name="calculator"
        label={t('manage.content.calculator')}
        options={[
          { value: null, label: t('manage.content.noCalculator') },
          ...QUOTE_TYPES.map((value) => ({ value, label: t(`quotes.type.${value}.name`) })),
        ]}
      />
      <FormTextField
        control={control}
        name="tags"
        label={t('manage.content.tags')}
        hint={t('manage.content.tagsHint', { max: MAX_TAG_COUNT })}
        autoCapitalize="none"
      />
      <Card>
        <FormSwitch
          control={control}
          name="is_published"
          label={t('manage.content.published')}
          description={t('manage.content.publishedHint')}
        />
      </Card>
      {content && <DeleteContentButton content={content} onDeleted={() => form.reset()} />}
    </EditorScreen>
  );
}
