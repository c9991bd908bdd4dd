import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IndividualDesignNotice } from '@/components/wizard/individual-design-notice';
import { setAnswer } from '@/components/wizard/set-answer';
import type { PvStepProps } from '@/components/wizard/wizard-definition';
import { Field } from '@/ui/forms/field';
import { FormTextField } from '@/ui/forms/form-fields';
import { inputPresets } from '@/ui/forms/input-presets';
import { PageTitle } from '@/ui/layout/page-title';
import { ChipGroup } from '@/ui/primitives/chip';
import { Column } from '@/ui/primitives/stack';

import { Compass } from './compass';

const TILT_PRESETS = [
  { value: '10', name: 'flat' },
  { value: '35', name: 'typical' },
  { value: '45', name: 'steep' },
] as const;

export function RoofStep({ form, values, snapshot }: PvStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PageTitle title={t('wizard.pv.roofTitle')} />
      <IndividualDesignNotice snapshot={snapshot} />
      <Field label={t('wizard.pv.orientation')} isRequired>
        <Compass
          value={values.orientation}
          onChange={(orientation) => setAnswer(form, 'orientation', orientation)}
        />
      </Field>
      <Column gap={8}>
        <FormTextField
          control={form.control}
          name="tilt_degrees"
          label={t('wizard.pv.tilt')}
          unit="°"
          isRequired
          returnKeyType="done"
          {...inputPresets.decimal}
        />
        <ChipGroup
          accessibilityLabel={t('wizard.pv.tiltPresets')}
          options={TILT_PRESETS.map(({ value, name }) => ({
            value: String(value),
            label: `${t(`wizard.pv.tiltPreset.${name}`)} ${value}°`,
          }))}
          value={values.tilt_degrees}
          onChange={(tilt) => setAnswer(form, 'tilt_degrees', tilt)}
        />
      </Column>
    </>
  );
}
