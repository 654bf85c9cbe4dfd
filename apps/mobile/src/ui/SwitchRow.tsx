import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './ListRow.tsx';
import { spacing, useTheme } from './theme.ts';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, ...switchProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      description={description}
      trailing={
        <Switch
          aria-label={title}
          hitSlop={spacing.md}
          trackColor={{ false: colors.outline, true: colors.primary }}
          {...switchProps}
        />
      }
    />
  );
}
