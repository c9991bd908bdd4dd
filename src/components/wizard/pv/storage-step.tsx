import type { ReactElement } from 'react';

import { BatteryPicture } from '@/components/quotes/quote-visuals';
import { IndividualDesignNotice } from '@/components/wizard/individual-design-notice';
import { OptionCard, type OptionBadge } from '@/components/wizard/option-card';
import { setAnswer } from '@/components/wizard/set-answer';
import type { PvStepProps } from '@/components/wizard/wizard-definition';
import { listBatteryOptions, type BatteryOption } from '@/core/pv/options';
import { Field } from '@/ui/forms/field';
import { FormChoiceCards } from '@/ui/forms/form-fields';
import { useLocalizer } from '@/ui/i18n/localizer';
import { PageTitle } from '@/ui/layout/page-title';
import { Column } from '@/ui/primitives/stack';

export function StorageStep({ form, values, snapshot, context }: PvStepProps): ReactElement {
  const { t, formatQuantity, formatRoundedMoney } = useLocalizer();

  const suggestedKwh = snapshot?.details?.suggested_battery_kwh;
  const options =
    values.has_storage && snapshot?.details ? listBatteryOptions(snapshot.inputs, context) : [];

  function listBadges({
    isSuggested,
    subsidyPln,
    priceAfterSubsidyPln,
  }: BatteryOption): OptionBadge[] {
    const badges: OptionBadge[] = [];

    if (isSuggested) badges.push({ label: t('wizard.badge.suggestedCapacity'), tone: 'success' });
    if (options.every((option) => option.priceAfterSubsidyPln >= priceAfterSubsidyPln)) {
      badges.push({ label: t('wizard.badge.lowest_price'), tone: 'warning' });
    }
    if (subsidyPln > 0) {
      const amount = formatRoundedMoney(subsidyPln);
      badges.push({ label: t('wizard.badge.grant', { amount }), tone: 'warning' });
    }
    return badges;
  }

  return (
    <>
      <PageTitle
        title={t('wizard.pv.storageTitle')}
        subtitle={
          suggestedKwh === undefined
            ? undefined
            : t('wizard.pv.storageSubtitle', { capacity: formatQuantity(suggestedKwh, 'kWh', 1) })
        }
      />
      <FormChoiceCards
        control={form.control}
        name="has_storage"
        label={t('wizard.pv.storage')}
        isRequired
        options={[
          {
            value: false,
            icon: 'transmission-tower',
            label: t('wizard.pv.withoutStorage'),
            description: t('wizard.pv.withoutStorageHint'),
          },
          {
            value: true,
            icon: 'home-battery-outline',
            label: t('wizard.pv.withStorage'),
            description: t('wizard.pv.withStorageHint'),
          },
        ]}
      />
      <IndividualDesignNotice snapshot={snapshot} />
      {options.length > 0 && (
        <Field label={t('wizard.pv.battery')} hint={t('wizard.pv.batteryPriceHint')}>
          <Column role="radiogroup" aria-label={t('wizard.pv.battery')}>
            {options.map((option) => (
              <OptionCard
                key={option.product.id}
                picture={<BatteryPicture />}
                brand={option.product.brand}
                name={option.product.model}
                badges={listBadges(option)}
                figures={[
                  t('wizard.pv.selfSufficiency', { percent: option.selfSufficiencyPercent }),
                ]}
                price={formatRoundedMoney(option.priceAfterSubsidyPln)}
                isSelected={option.product.id === snapshot?.inputs.battery_id}
                onPress={() => setAnswer(form, 'battery_id', option.product.id)}
              />
            ))}
          </Column>
        </Field>
      )}
    </>
  );
}
