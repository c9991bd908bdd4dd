import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getWarsawDate } from '@/core/calendar';
import type { Catalog } from '@/core/catalog/types';
import { getProgramStatus } from '@/core/manage/program-form';
import { useLocalizer } from '@/ui/i18n/localizer';
import { useNow } from '@/ui/i18n/now';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

export function CatalogHero({ catalog }: { catalog: Catalog }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const now = useNow();
  const today = getWarsawDate(now);
  const currentPrograms = catalog.subsidy_programs.filter(
    (program) => getProgramStatus(program, today) === 'current',
  );

  return (
    <Card size="hero" color="hero" gap={16}>
      <Column gap={4}>
        <Text variant="caption" color="onHeroMuted">
          {t('manage.hero.updated')}
        </Text>
        <Text variant="title" color="onHero">
          {formatDate(catalog.updated_on)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('manage.hero.productCount', { count: catalog.products.length })}
          {' · '}
          {t('manage.hero.programCount', { count: currentPrograms.length })}
        </Text>
      </Column>
      <Button
        label={t('manage.hero.action')}
        icon="file-table-outline"
        variant="accent"
        size="small"
        onPress={() => router.navigate('/manage/price-list')}
      />
    </Card>
  );
}
