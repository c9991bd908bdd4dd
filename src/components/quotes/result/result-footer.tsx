import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { useRunAction } from '@/components/shared/use-run-action';
import { Button } from '@/ui/primitives/button';

export function ResultFooter({ quote }: { quote: OpenQuote }): ReactElement {
  const { t } = useTranslation();
  const { saveQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();

  return (
    <Button
      label={t(quote.saved ? 'result.saved' : 'common.save')}
      icon={quote.saved ? 'bookmark-check' : 'bookmark-outline'}
      disabled={quote.saved !== null}
      onPress={() => runAction(saveQuote, t('result.savedToast'))}
    />
  );
}
