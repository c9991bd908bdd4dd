import type { ReactElement } from 'react';

import type { Customer } from '@/api/staff/customers';
import { CallButton } from '@/components/shared/call-button';
import { useComposeMail } from '@/components/shared/use-compose-mail';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card, ListCard } from '@/ui/primitives/card';
import { IconButton } from '@/ui/primitives/icon-button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Avatar } from '@/ui/primitives/tile';

export function CustomerSummary({ customer }: { customer: Customer }): ReactElement {
  const { t, formatDate, formatPhone } = useLocalizer();
  const composeMail = useComposeMail();
  const { full_name: name, phone, email } = customer;

  return (
    <>
      <Card color="hero" size="hero">
        <Row>
          <Avatar name={name} size={56} />
          <Column gap={0} fill>
            <Text role="heading" variant="figure" color="onHero">
              {name}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {t('staff.customer.since', { date: formatDate(customer.created_at) })}
            </Text>
          </Column>
        </Row>
      </Card>
      <ListCard>
        <Row>
          <Text variant="label" selectable fill>
            {formatPhone(phone)}
          </Text>
          <CallButton name={name} phone={phone} />
        </Row>
        <Row>
          <Text variant="label" selectable fill>
            {email}
          </Text>
          <IconButton
            icon="email-outline"
            variant="success"
            accessibilityLabel={t('staff.customer.mail', { name })}
            onPress={() => composeMail(email)}
          />
        </Row>
      </ListCard>
      {!customer.is_email_verified && (
        <Banner
          tone="warning"
          title={t('staff.customer.unverifiedTitle')}
          message={t('staff.customer.unverifiedMessage')}
        />
      )}
    </>
  );
}
