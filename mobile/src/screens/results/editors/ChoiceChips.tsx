import Chip from '../../../components/Chip';
import Row from '../../../components/Row';

interface ChoiceChipsProps<Value> {
  values: readonly Value[];
  selectedValue: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export default function ChoiceChips<Value extends string | number | null>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceChipsProps<Value>) {
  return (
    <Row wraps role="radiogroup">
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
