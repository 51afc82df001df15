import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';

interface FilterChipsProps<Value> {
  /** Labels the chip that turns the filter off. */
  allLabel: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

export default function FilterChips<Value extends string>({
  allLabel,
  values,
  selectedValue,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipScroller>
      <Chip label={allLabel} isSelected={!selectedValue} onPress={() => onChange(undefined)} />
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipScroller>
  );
}
