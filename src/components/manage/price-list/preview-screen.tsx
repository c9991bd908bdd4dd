import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalFile } from '@/api/device/local-file';
import {
  type PriceListChange,
  type PriceListIssue,
  type PriceListReport,
  usePriceListActions,
} from '@/api/manage/price-list';
import { useRunAction } from '@/components/shared/use-run-action';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack, NavigationHeader } from '@/ui/layout/navigation-header';
import { ScreenFooter, ScreenFrame } from '@/ui/layout/screen';
import { useAndroidBack } from '@/ui/layout/use-android-back';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { spacing } from '@/ui/theme/tokens';

import { ChangeCard, IssueCard } from './report-cards';

export type Preview = { file: LocalFile; report: PriceListReport };

type PreviewScreenProps = {
  preview: Preview;
  onChooseFile: () => Promise<void>;
  onBack: () => void;
};

/** Lists the problems of a file or, when it has none, what importing it would change. */
export function PreviewScreen({ preview, onChooseFile, onBack }: PreviewScreenProps): ReactElement {
  const { t } = useTranslation();
  const { importPriceList } = usePriceListActions();
  const runAction = useRunAction();
  const { issues, changes } = preview.report;
  const rows: (PriceListIssue | PriceListChange)[] = issues.length > 0 ? issues : changes;
  const canImport = issues.length === 0 && changes.length > 0;

  useAndroidBack(true, onBack);

  async function importFile(): Promise<void> {
    await importPriceList(preview.file);
    navigateBack();
  }

  return (
    <ScreenFrame header={<NavigationHeader title={t('priceList.preview')} onBack={onBack} />}>
      <FlashList
        data={rows}
        renderItem={({ item }) => (
          <View style={{ paddingTop: spacing.gap }}>
            {'code' in item ? <IssueCard issue={item} /> : <ChangeCard change={item} />}
          </View>
        )}
        ListHeaderComponent={<ReportSummary preview={preview} />}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter }}
      />
      <ScreenFooter>
        {canImport ? (
          <Button
            label={t('priceList.apply')}
            onPress={() => runAction(importFile, t('priceList.imported'))}
          />
        ) : (
          <Button label={t('manage.file.change')} icon="tray-arrow-up" onPress={onChooseFile} />
        )}
      </ScreenFooter>
    </ScreenFrame>
  );
}

function ReportSummary({ preview: { file, report } }: { preview: Preview }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { changes, issues, issue_count: issueCount, ignored_columns: ignoredColumns } = report;
  const newCount = changes.filter((change) => change.is_new).length;

  const title =
    issueCount > 0
      ? t('priceList.issueCount', { count: issueCount })
      : t('priceList.changeCount', { count: changes.length });
  const caption =
    issueCount > 0
      ? t('priceList.blocked')
      : t('priceList.counts', {
          updated: formatNumber(changes.length - newCount),
          added: formatNumber(newCount),
          unchanged: formatNumber(report.unchanged_count),
        });

  return (
    <Column style={{ paddingTop: 4 }}>
      <Card size="hero" color="hero" gap={4}>
        <Text variant="caption" color="onHeroMuted">
          {file.name}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {title}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      </Card>
      {issueCount > issues.length && (
        <Banner message={t('priceList.firstIssues', { shown: issues.length })} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('priceList.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
    </Column>
  );
}
