import type { ReactElement } from 'react';

import { Grid } from '@/ui/primitives/grid';
import { Icon, type IconName } from '@/ui/primitives/icon';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

import { SelectableCard } from './selectable-card';

export type Choice<Value> = { value: Value; label: string; description?: string; icon?: IconName };

type ChoiceCardsProps<Value> = {
  accessibilityLabel: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `grid` suits short labels with icons; `list` suits long descriptions. */
  layout?: 'grid' | 'list';
};

export function ChoiceCards<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  layout = 'grid',
}: ChoiceCardsProps<Value>): ReactElement {
  const Content = layout === 'grid' ? GridContent : ListContent;
  const cards = options.map((option) => (
    <SelectableCard
      key={String(option.value)}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    >
      <Content option={option} isSelected={option.value === value} />
    </SelectableCard>
  ));

  return (
    <Column role="radiogroup" aria-label={accessibilityLabel} gap={8}>
      {layout === 'grid' ? <Grid>{cards}</Grid> : cards}
    </Column>
  );
}

type ContentProps = { option: Choice<unknown>; isSelected: boolean };

function GridContent({ option, isSelected }: ContentProps): ReactElement {
  return (
    <>
      <Row justify="space-between" align="flex-start">
        {option.icon && <Icon name={option.icon} size={26} color="success" />}
        {isSelected && <Icon name="check-circle" color="primary" />}
      </Row>
      <ChoiceText option={option} />
    </>
  );
}

function ListContent({ option, isSelected }: ContentProps): ReactElement {
  return (
    <Row>
      {option.icon && <Icon name={option.icon} size={24} color="success" />}
      <Column fill>
        <ChoiceText option={option} />
      </Column>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Row>
  );
}

function ChoiceText({ option }: { option: Choice<unknown> }): ReactElement {
  return (
    <Column gap={0}>
      <Text variant="bodyStrong">{option.label}</Text>
      {option.description ? (
        <Text variant="caption" color="textMuted">
          {option.description}
        </Text>
      ) : null}
    </Column>
  );
}
