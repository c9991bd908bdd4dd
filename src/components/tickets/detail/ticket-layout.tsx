import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/outbox/offline-banner';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';

import { MessageComposer } from './message-composer';
import type { LiveTicket } from './ticket-gate';
import { TicketThread } from './ticket-thread';

type TicketLayoutProps = Pick<LiveTicket, 'ticket' | 'refresh'> & {
  /** Replaces the title in the customer's words. */
  title?: string;
  headerAction: ReactNode;
  /** The role's own cards, above the thread. */
  children: ReactNode;
};

/** The ticket screen's parts that every role has: the header, the thread and the composer. */
export function TicketLayout({
  ticket,
  refresh,
  title,
  headerAction,
  children,
}: TicketLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { number } = ticket;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const messageCount = ticket.events.filter((event) => event.kind === 'message').length;
  const shownMessageCountRef = useRef(messageCount);

  function revealNewMessage(): void {
    if (messageCount > shownMessageCountRef.current) {
      scrollRef.current?.scrollToEnd();
    }
    shownMessageCountRef.current = messageCount;
  }

  const defaultTitle = number === null ? t('tickets.unsentTitle') : t('tickets.title', { number });

  return (
    <Screen
      header={<NavigationHeader title={title ?? defaultTitle} action={headerAction} />}
      footer={ticket.status !== 'closed' && <MessageComposer ticketId={ticket.id} />}
      scrollRef={scrollRef}
      onRefresh={refresh}
    >
      <OfflineBanner />
      {children}
      <View onLayout={revealNewMessage}>
        <TicketThread ticket={ticket} />
      </View>
    </Screen>
  );
}
