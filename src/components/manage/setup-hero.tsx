import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogActions } from '@/api/manage/catalog';
import { useRunAction } from '@/components/shared/use-run-action';
import type { Catalog } from '@/core/catalog/types';
import { Button } from '@/ui/primitives/button';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

/** What a new installation needs before customers can use it, and the button for the next step. */
export function SetupHero({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useTranslation();
  const { addStarterCatalog } = useCatalogActions();
  const runAction = useRunAction();
  const hasCompany = catalog.company !== null;

  return (
    <Card size="hero" color="hero" gap={16}>
      <Text role="heading" variant="figure" color="onHero">
        {t('manage.setup.title')}
      </Text>
      <SetupStep name="company" isDone={hasCompany} />
      <SetupStep name="catalog" isDone={catalog.products.length > 0} />
      {hasCompany ? (
        <Column gap={8}>
          <Button
            label={t('manage.setup.catalog.action')}
            variant="accent"
            size="small"
            onPress={() => runAction(addStarterCatalog, t('manage.setup.catalog.added'))}
          />
          <Button
            label={t('manage.setup.catalog.importAction')}
            variant="onHero"
            size="small"
            onPress={() => router.navigate('/manage/price-list')}
          />
        </Column>
      ) : (
        <Button
          label={t('manage.setup.company.action')}
          variant="accent"
          size="small"
          onPress={() => router.navigate('/manage/company')}
        />
      )}
    </Card>
  );
}

function SetupStep({
  name,
  isDone,
}: {
  name: 'company' | 'catalog';
  isDone: boolean;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Row accessible align="flex-start">
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? 'onHeroSuccess' : 'onHeroMuted'}
      />
      <Column gap={0} fill>
        <Text variant="bodyStrong" color="onHero">
          {t(`manage.setup.${name}.title`)}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t(isDone ? 'manage.setup.done' : `manage.setup.${name}.message`)}
        </Text>
      </Column>
    </Row>
  );
}
