import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProfile } from '@/api/profile/hooks';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { findUnansweredMessage } from '@/core/tickets/thread';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { spacing } from '@/ui/theme/tokens';

import { MessageComposer } from './message-composer';
import type { LiveTicket } from './ticket-gate';
import { TicketThread } from './ticket-thread';
import { useThreadScroll } from './use-thread-scroll';

type TicketLayoutProps = Pick<LiveTicket, 'ticket' | 'refresh'> & {
  /** Replaces the title in the customer's words. */
  title?: string;
  headerAction: ReactNode;
  hero: ReactNode;
  /** The role's own cards, between the hero and the thread. */
  children?: ReactNode;
};

/** The ticket screen's parts that every role has: the header, the thread and the composer. */
export function TicketLayout({
  ticket,
  refresh,
  title,
  headerAction,
  hero,
  children,
}: TicketLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { number, status, events } = ticket;
  const {
    scrollRef,
    contentRef,
    lastMessageRef,
    composerRef,
    isLastMessageOffScreen,
    handleThreadLayout,
    scrollToLastMessage,
  } = useThreadScroll(events);

  const defaultTitle = number === null ? t('tickets.unsentTitle') : t('tickets.title', { number });
  const hasMessageCue = isLastMessageOffScreen && findUnansweredMessage(events, role) !== null;
  const composer = (
    <View ref={composerRef} collapsable={false} style={{ gap: 8 }}>
      <MessageComposer ticketId={ticket.id} />
    </View>
  );

  return (
    <Screen
      header={<NavigationHeader title={title ?? defaultTitle} action={headerAction} />}
      footer={status !== 'closed' && composer}
      scrollRef={scrollRef}
      onRefresh={refresh}
    >
      <View ref={contentRef} collapsable={false} style={{ gap: spacing.gap }}>
        <OfflineBanner />
        {hero}
        {hasMessageCue && (
          <Button
            label={t(`tickets.thread.${role === 'staff' ? 'customerMessage' : 'staffMessage'}`)}
            variant="secondary"
            size="small"
            icon="message-text-outline"
            trailingIcon="arrow-down"
            onPress={scrollToLastMessage}
          />
        )}
        {children}
        <View onLayout={handleThreadLayout}>
          <TicketThread ticket={ticket} lastMessageRef={lastMessageRef} />
        </View>
      </View>
    </Screen>
  );
}
