import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import { OfflineBanner } from '@/components/outbox/offline-banner';
import { ProfileButton } from '@/components/shared/profile-button';
import { SkeletonList } from '@/ui/feedback/skeleton';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { CatalogHero } from './catalog-hero';
import { SetupHero } from './setup-hero';
import { isSetupComplete } from './setup-status';

const SECTIONS = [
  {
    name: 'quoting',
    tone: 'success',
    entries: [
      { name: 'products', icon: 'package-variant-closed', path: '/manage/products' },
      { name: 'programs', icon: 'hand-coin-outline', path: '/manage/programs' },
      { name: 'energyPrices', icon: 'lightning-bolt-outline', path: '/manage/energy-prices' },
    ],
  },
  {
    name: 'customers',
    tone: 'warning',
    entries: [
      { name: 'rewards', icon: 'gift-outline', path: '/manage/rewards' },
      { name: 'content', icon: 'book-open-page-variant-outline', path: '/manage/content' },
    ],
  },
  {
    name: 'company',
    tone: 'info',
    entries: [
      { name: 'company', icon: 'office-building-outline', path: '/manage/company' },
      { name: 'invites', icon: 'account-plus-outline', path: '/manage/invites' },
      { name: 'accounts', icon: 'account-key-outline', path: '/manage/accounts' },
    ],
  },
] as const;

const HERO_HEIGHT = 190;

export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: catalog, isFetching, refetch } = useCatalog();
  const Hero = catalog && isSetupComplete(catalog) ? CatalogHero : SetupHero;

  return (
    <Screen onRefresh={refetch}>
      <PageTitle
        eyebrow={catalog?.company?.name}
        title={t('shell.tabs.manage')}
        action={<ProfileButton />}
      />
      <OfflineBanner />
      {catalog && <Hero catalog={catalog} />}
      {!catalog && isFetching && <SkeletonList heights={[HERO_HEIGHT]} />}
      {SECTIONS.map(({ name, tone, entries }) => (
        <Section key={name} title={t(`manage.sections.${name}`)}>
          <ListCard>
            {entries.map((entry) => (
              <ListRow
                key={entry.name}
                leading={<IconTile icon={entry.icon} tone={tone} />}
                title={t(`manage.${entry.name}.title`)}
                subtitle={t(`manage.${entry.name}.summary`)}
                onPress={() => router.navigate(entry.path)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
