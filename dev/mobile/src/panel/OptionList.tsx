import { RadioGroup } from '@coach/mobile/src/ui/RadioGroup.tsx';
import { RadioRow } from '@coach/mobile/src/ui/RadioRow.tsx';
import type { ReactElement } from 'react';

interface OptionListProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

/** Radio buttons named "label: option". */
export function OptionList<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionListProps<Option>): ReactElement {
  return (
    <RadioGroup label={label}>
      {options.map((option) => (
        <RadioRow
          key={option}
          title={`${label}: ${option}`}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </RadioGroup>
  );
}
