import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrograms } from '@/api/manage/catalog';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { RecordCard } from '@/components/manage/parts/record-card';
import { QuoteTypePicture } from '@/components/quotes/quote-visuals';
import { getWarsawDate } from '@/core/calendar';
import type { SubsidyProgram } from '@/core/catalog/types';
import { getProgramStatus, type ProgramStatus } from '@/core/manage/program-form';
import { useLocalizer } from '@/ui/i18n/localizer';
import type { Tone } from '@/ui/theme/tokens';

const STATUS_TONES: Record<ProgramStatus, Tone> = {
  current: 'success',
  upcoming: 'info',
  ended: 'warning',
  inactive: 'neutral',
};

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListScreen
      title={t('manage.programs.title')}
      query={usePrograms()}
      renderItem={(program) => <ProgramCard program={program} />}
      empty={{
        icon: 'hand-coin-outline',
        title: t('manage.programs.emptyTitle'),
        message: t('manage.programs.emptyMessage'),
      }}
      addAction={{
        label: t('manage.programs.add'),
        onPress: () => router.navigate('/manage/programs/new'),
      }}
    />
  );
}

function ProgramCard({ program }: { program: SubsidyProgram }): ReactElement {
  const { t, formatShortDate, formatMoney, formatNumber } = useLocalizer();
  const { percent, cap_pln: capPln, income_tier: incomeTier } = program.rule;
  const status = getProgramStatus(program, getWarsawDate(new Date()));
  const [quoteType = 'heat_pump'] = program.applies_to;
  const restrictions = [
    incomeTier && t(`quotes.incomeTier.${incomeTier}`),
    program.rule.building_standards?.map((name) => t(`quotes.standard.${name}.name`)).join(', '),
  ].filter(Boolean);
  const period = `${formatShortDate(program.valid_from)} – ${formatShortDate(program.valid_to)}`;

  return (
    <RecordCard
      picture={<QuoteTypePicture type={quoteType} />}
      title={program.name}
      caption={[restrictions.join(' · '), period].filter(Boolean).join('\n')}
      figure={t('manage.programs.terms', {
        percent: formatNumber(percent, 2),
        cap: formatMoney(capPln),
      })}
      badge={{ label: t(`manage.programs.status.${status}`), tone: STATUS_TONES[status] }}
      onPress={() => router.navigate(`/manage/programs/${program.id}`)}
    />
  );
}
