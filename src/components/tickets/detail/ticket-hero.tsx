import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { TicketView } from '@/api/tickets/ticket-view';
import { translateErrorCode } from '@/components/shared/error-message';
import { type Localizer, useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

const DOT_SIZE = 7;

export function LiveBadge({ isLive }: { isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const waitingKey = useIsOnline() ? 'connecting' : 'offline';

  return (
    <Row gap={6} style={styles.badge}>
      <View style={[styles.dot, isLive && styles.liveDot]} />
      <Text variant="badge" color="onHero">
        {t(`tickets.live.${isLive ? 'live' : waitingKey}`)}
      </Text>
    </Row>
  );
}

function describeProgress(
  { number, sync, status, scheduled_at, technician_name }: TicketView,
  { t, formatAppointment }: Localizer,
): { title: string; message: string } {
  if (number === null && sync.status === 'failed') {
    const reason = translateErrorCode(t, sync.reason.code);

    return { title: t('outbox.failed'), message: t('tickets.progress.failed', { reason }) };
  }

  if (number === null) {
    return { title: t('outbox.pending'), message: t('tickets.progress.pending') };
  }

  const isBooked = status === 'scheduled' && scheduled_at !== null;
  const showsTechnician = technician_name && ['scheduled', 'in_progress'].includes(status);

  return {
    title: isBooked ? formatAppointment(scheduled_at) : t(`tickets.progress.${status}.title`),
    message: showsTechnician
      ? t('tickets.progress.technician', { name: technician_name })
      : t(`tickets.progress.${status}.message`),
  };
}

/** Where the ticket stands, in the customer's words. */
export function TicketHero({
  ticket,
  isLive,
}: {
  ticket: TicketView;
  isLive: boolean;
}): ReactElement {
  const localizer = useLocalizer();
  const { title, message } = describeProgress(ticket, localizer);
  const subject = [
    localizer.t(`tickets.categories.${ticket.category}`),
    ticket.installation.equipment[0]?.name,
  ];

  return (
    <Card color="hero" size="hero" gap={2}>
      <Row gap={8} style={{ paddingBottom: 4 }}>
        <Text variant="caption" color="onHeroMuted" fill>
          {subject.filter(Boolean).join(' · ')}
        </Text>
        {ticket.number !== null && ticket.status !== 'closed' && <LiveBadge isLive={isLive} />}
      </Row>
      <Text role="heading" accessibilityLiveRegion="polite" variant="title" color="onHero">
        {title}
      </Text>
      <Text color="onHeroMuted">{message}</Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.heroRaised,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  liveDot: { backgroundColor: colors.onHeroSuccess },
}));
