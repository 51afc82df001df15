import Chip from './Chip';
import Row from './Row';

export interface ChoiceChipsProps<Value> {
  /** For screen readers. */
  label?: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export default function ChoiceChips<Value extends string | number | null>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceChipsProps<Value>) {
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {values.map(value => (
        <Chip
          key={String(value)}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
