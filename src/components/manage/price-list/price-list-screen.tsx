import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_PRICE_LIST_MEGABYTES,
  PRICE_LIST_MIME_TYPES,
  usePriceListActions,
} from '@/api/manage/price-list';
import { usePickDocument } from '@/components/manage/parts/use-pick-document';
import { useRunAction } from '@/components/shared/use-run-action';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { Screen } from '@/ui/layout/screen';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Grid } from '@/ui/primitives/grid';
import { ListRow } from '@/ui/primitives/list-row';
import { Text } from '@/ui/primitives/text';
import { Tile } from '@/ui/primitives/tile';

import { type Preview, PreviewScreen } from './preview-screen';

const FORMATS = ['xlsx', 'csv'] as const;
const STEP_TILE_SIZE = 36;

export function PriceListScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharePriceList, previewPriceList } = usePriceListActions();
  const pickDocument = usePickDocument();
  const runAction = useRunAction();
  const [preview, setPreview] = useState<Preview | null>(null);

  function chooseFile(): Promise<void> {
    return runAction(async () => {
      const file = await pickDocument(PRICE_LIST_MIME_TYPES, MAX_PRICE_LIST_MEGABYTES);

      if (file) setPreview({ file, report: await previewPriceList(file) });
    });
  }

  if (preview) {
    return (
      <PreviewScreen preview={preview} onChooseFile={chooseFile} onBack={() => setPreview(null)} />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title={t('priceList.title')} />}
      footer={<Button label={t('priceList.choose')} icon="tray-arrow-up" onPress={chooseFile} />}
    >
      <Text color="textMuted">{t('priceList.subtitle')}</Text>
      <Card>
        <Step name="export" number={1} />
        <Grid gap={8}>
          {FORMATS.map((format) => (
            <Button
              key={format}
              label={t(`priceList.formats.${format}`)}
              icon="tray-arrow-down"
              variant="secondary"
              size="small"
              onPress={() => runAction(() => sharePriceList(format))}
            />
          ))}
        </Grid>
      </Card>
      <Card>
        <Step name="edit" number={2} />
      </Card>
      <Card>
        <Step name="import" number={3} />
      </Card>
    </Screen>
  );
}

type StepProps = { name: 'export' | 'edit' | 'import'; number: number };

function Step({ name, number }: StepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={
        <Tile color="successTint" size={STEP_TILE_SIZE}>
          <Text variant="bodyStrong" color="success" maxFontSizeMultiplier={1}>
            {number}
          </Text>
        </Tile>
      }
      title={t(`priceList.steps.${name}.title`)}
      subtitle={t(`priceList.steps.${name}.message`)}
    />
  );
}
