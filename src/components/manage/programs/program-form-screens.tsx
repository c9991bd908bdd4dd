import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCatalogActions, useProgram } from '@/api/manage/catalog';
import { EditorScreen } from '@/components/manage/parts/editor-screen';
import { FormMultiChips } from '@/components/manage/parts/fields';
import { RecordGate } from '@/components/manage/parts/record-gate';
import { FormDateTimeField } from '@/components/shared/date-time-field';
import type { SubsidyProgram } from '@/core/catalog/types';
import { programSchema, toProgramValues } from '@/core/manage/program-form';
import { QUOTE_TYPES } from '@/core/quotes/quote-types';
import { FormSwitch, FormTextField } from '@/ui/forms/form-fields';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';

import { AmountSection, BatterySection, EligibilitySection } from './rule-sections';

export function NewProgramScreen(): ReactElement {
  return <ProgramForm program={null} />;
}

export function EditProgramScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <RecordGate query={useProgram(id)}>{(program) => <ProgramForm program={program} />}</RecordGate>
  );
}

function ProgramForm({ program }: { program: SubsidyProgram | null }): ReactElement {
  const { t, formatInputNumber } = useLocalizer();
  const { saveProgram } = useCatalogActions();
  const [id] = useState(() => program?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(programSchema),
    defaultValues: toProgramValues(program, formatInputNumber),
    mode: 'onTouched',
  });
  const { control } = form;

  return (
    <EditorScreen
      title={t('manage.programs.formTitle')}
      form={form}
      onSave={(fields) => saveProgram({ id, ...fields })}
    >
      <FormTextField control={control} name="name" label={t('manage.programs.name')} isRequired />
      <FormMultiChips
        control={control}
        name="applies_to"
        label={t('manage.programs.appliesTo')}
        options={QUOTE_TYPES.map((value) => ({ value, label: t(`quotes.type.${value}.name`) }))}
        isRequired
      />
      <FormDateTimeField
        control={control}
        name="valid_from"
        mode="date"
        label={t('manage.programs.validFrom')}
        isRequired
      />
      <FormDateTimeField
        control={control}
        name="valid_to"
        mode="date"
        label={t('manage.programs.validTo')}
        isRequired
      />
      <Card>
        <FormSwitch
          control={control}
          name="active"
          label={t('manage.programs.active')}
          description={t('manage.programs.activeHint')}
        />
      </Card>
      <AmountSection control={control} />
      <EligibilitySection control={control} />
      <BatterySection control={control} />
    </EditorScreen>
  );
}
