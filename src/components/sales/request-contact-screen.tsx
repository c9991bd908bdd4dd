import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useRequestContact } from '@/api/leads/quote-hooks';
import { useProfile } from '@/api/profile/hooks';
import type { OpenQuote } from '@/api/quotes/open-quote';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { summarizeSystem } from '@/components/quotes/texts/summary';
import { SubmitButton, useFormSubmit } from '@/components/shared/form-submit';
import { contactRequestFormSchema } from '@/core/leads/lead-form';
import { FormTextField } from '@/ui/forms/form-fields';
import { FormLeaveGuard } from '@/ui/forms/leave-guard';
import { focusNextField } from '@/ui/forms/return-key';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';
import { IconTile } from '@/ui/primitives/tile';

export function RequestContactScreen(): ReactElement {
  return <QuoteGate>{(quote) => <RequestContactForm quote={quote} />}</QuoteGate>;
}

function RequestContactForm({ quote }: { quote: OpenQuote }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPhone } = localizer;
  const profile = useProfile();
  const requestContact = useRequestContact(quote);
  const form = useForm({
    resolver: zodResolver(contactRequestFormSchema),
    defaultValues: { city: '', notes: '' },
    mode: 'onTouched',
  });
  const formSubmit = useFormSubmit(form, (request) => requestContact(request).then(navigateBack));
  const { snapshot } = quote;

  return (
    <Screen
      gap={16}
      header={<NavigationHeader title={t('sales.request.action')} />}
      footer={<SubmitButton label={t('sales.request.send')} formSubmit={formSubmit} />}
    >
      <Text color="textMuted">{t('sales.request.explanation')}</Text>
      <ListCard>
        <ListRow
          leading={<QuoteTypePicture type={snapshot.type} />}
          title={t(`quotes.type.${snapshot.type}.name`)}
          subtitle={summarizeSystem(snapshot, localizer)}
        />
        <ListRow
          leading={<IconTile icon="phone-outline" tone="success" size={56} shape="square" />}
          title={formatPhone(profile.phone)}
          subtitle={`${profile.full_name}\n${profile.email}`}
        />
      </ListCard>
      <FormTextField
        control={form.control}
        name="city"
        label={t('leads.field.city')}
        hint={t('sales.request.cityHint')}
        autoCapitalize="words"
        textContentType="addressCity"
        {...focusNextField(form, 'notes')}
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('sales.request.message')}
        hint={t('sales.request.messageHint')}
        multiline
      />
      <FormLeaveGuard control={form.control} />
    </Screen>
  );
}
