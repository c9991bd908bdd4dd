import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '@/ui/primitives/list-row';
import { useColors } from '@/ui/theme/theme';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();

  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.chartPositive }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
