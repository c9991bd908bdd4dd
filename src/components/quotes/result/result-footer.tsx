import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useContactRequestState } from '@/api/leads/quote-hooks';
import { useProfile } from '@/api/profile/hooks';
import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { SendOfferButton } from '@/components/sales/send-offer-button';
import { useRunAction } from '@/components/shared/use-run-action';
import { Button } from '@/ui/primitives/button';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { useSingleFlight } from '@/ui/primitives/use-single-flight';
import { useColors } from '@/ui/theme/theme';
import { sizes } from '@/ui/theme/tokens';

type ResultFooterProps = { quote: OpenQuote; onExportPdf: () => Promise<void> };

export function ResultFooter({ quote, onExportPdf }: ResultFooterProps): ReactElement {
  const { t } = useTranslation();
  const { saveQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();

  return (
    <Row gap={4}>
      {quote.isOwn && (
        <FooterAction
          label={t(quote.saved ? 'result.saved' : 'common.save')}
          icon={quote.saved ? 'bookmark-check' : 'bookmark-outline'}
          isDone={quote.saved !== null}
          onPress={() => runAction(saveQuote, t('result.savedToast'))}
        />
      )}
      <FooterAction label={t('offer.pdf')} icon="file-document-outline" onPress={onExportPdf} />
      <Column fill style={styles.mainAction}>
        <MainAction quote={quote} />
      </Column>
    </Row>
  );
}

function MainAction({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const requestState = useContactRequestState(quote);

  if (role === 'customer') {
    const labels = {
      none: t('sales.request.action'),
      synced: t(`sales.request.progress.${quote.status}.badge`),
      pending: t('outbox.pending'),
      failed: t('outbox.failed'),
    };

    return (
      <Button
        label={labels[requestState?.status ?? 'none']}
        disabled={requestState !== null}
        onPress={() => router.navigate(`/quotes/${quote.id}/request-contact`)}
      />
    );
  }

  if (role === 'sales' && quote.isOwn && !quote.lead_id) {
    return (
      <Button
        label={t('sales.assign.action')}
        onPress={() => router.navigate(`/quotes/${quote.id}/assign`)}
      />
    );
  }

  return <SendOfferButton quote={quote} />;
}

type FooterActionProps = {
  label: string;
  icon: IconName;
  isDone?: boolean;
  onPress: () => Promise<void>;
};

function FooterAction({ label, icon, isDone = false, onPress }: FooterActionProps): ReactElement {
  const colors = useColors();
  const { isRunning, run } = useSingleFlight(onPress);
  const color = isDone ? 'success' : 'text';

  return (
    <Touchable
      aria-busy={isRunning}
      disabled={isDone || isRunning}
      onPress={run}
      style={styles.action}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.text} aria-hidden style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <Text variant="tab" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_SIZE = 24;

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget + 6,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { height: ICON_SIZE },
  mainAction: { paddingLeft: 4 },
});
