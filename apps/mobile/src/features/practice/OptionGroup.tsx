import type { ReactElement } from 'react';
import { ProBadge } from '../../components/ProBadge.tsx';
import { RadioGroup } from '../../ui/RadioGroup.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { Section } from '../../ui/Section.tsx';

export interface Option<Value> {
  value: Value;
  title: string;
  description: string;
  isLocked: boolean;
}

interface OptionGroupProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (option: Option<Value>) => void;
}

export function OptionGroup<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <Section title={title}>
      <RadioGroup label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.title}
            description={option.description}
            isSelected={option.value === selectedValue}
            trailing={option.isLocked ? <ProBadge /> : undefined}
            onPress={() => onSelect(option)}
          />
        ))}
      </RadioGroup>
    </Section>
  );
}
