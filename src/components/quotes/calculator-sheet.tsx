import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteType } from '@/core/quotes/types';
import { Sheet } from '@/ui/feedback/sheet';

import { CalculatorTiles } from './calculator-tiles';

type CalculatorSheetProps = {
  isOpen: boolean;
  onSelect: (type: QuoteType) => void;
  onClose: () => void;
};

export function CalculatorSheet({ isOpen, onSelect, onClose }: CalculatorSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectType(type: QuoteType): void {
    onClose();
    onSelect(type);
  }

  return (
    <Sheet isOpen={isOpen} title={t('quotes.list.new')} onClose={onClose}>
      <CalculatorTiles onSelect={selectType} />
    </Sheet>
  );
}
