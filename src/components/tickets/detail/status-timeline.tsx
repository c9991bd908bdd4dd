import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TicketView } from '@/api/tickets/ticket-view';
import { buildTimeline, type TimelineStep } from '@/core/tickets/status';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Card } from '@/ui/primitives/card';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { useColors } from '@/ui/theme/theme';
import type { ColorName } from '@/ui/theme/tokens';

const STEP_GAP = 12;

const STEP_MARKERS: Record<
  TimelineStep['state'] | 'skipped',
  { name: IconName; color: ColorName }
> = {
  done: { name: 'check-circle', color: 'success' },
  skipped: { name: 'minus-circle-outline', color: 'inputBorder' },
  current: { name: 'record-circle', color: 'info' },
  upcoming: { name: 'circle-outline', color: 'inputBorder' },
};

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { t, formatDayTime } = useLocalizer();
  const colors = useColors();
  const { status, reachedAt } = step;
  const state = step.state === 'done' && reachedAt === null ? 'skipped' : step.state;
  const isReached = state === 'done' || state === 'current';
  const label = t(`tickets.statuses.${status}`);
  const time = reachedAt === null ? '' : formatDayTime(reachedAt);
  const lineColor = step.state === 'done' ? colors.success : colors.border;

  return (
    <Row
      accessible
      role="listitem"
      aria-label={[label, t(`tickets.timeline.${state}`), time].filter(Boolean).join(', ')}
      align="stretch"
    >
      <Column gap={0} align="center">
        <Icon {...STEP_MARKERS[state]} />
        {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: lineColor }} />}
      </Column>
      <Row gap={4} justify="space-between" fill wrap style={!isLast && { paddingBottom: STEP_GAP }}>
        <Text variant={isReached ? 'label' : 'body'} color={isReached ? 'text' : 'textMuted'}>
          {label}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {time}
        </Text>
      </Row>
    </Row>
  );
}

export function StatusTimeline({ ticket }: { ticket: TicketView }): ReactElement {
  const { t } = useTranslation();
  const steps = buildTimeline(ticket.status, ticket.events);

  return (
    <Card>
      <Column role="list" aria-label={t('tickets.timeline.title')} gap={0}>
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} isLast={index === steps.length - 1} />
        ))}
      </Column>
    </Card>
  );
}
