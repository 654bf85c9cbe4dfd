import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon.tsx';
import { ListRow } from './ListRow.tsx';
import { getControlOpacity, useTheme } from './theme.ts';

interface RadioRowProps {
  title: string;
  description?: string;
  isSelected: boolean;
  /** Replaces the selection indicator. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function RadioRow({ title, description, isSelected, trailing, onPress }: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => ({
        backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
        opacity: getControlOpacity(pressed),
      })}
    >
      <ListRow
        title={title}
        description={description}
        trailing={
          trailing ?? (
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'outline'}
              size={22}
            />
          )
        }
      />
    </Pressable>
  );
}
