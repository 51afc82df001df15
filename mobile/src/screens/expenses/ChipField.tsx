import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';

interface ChipFieldProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function ChipField<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <Column gap="sm">
      <Text variant="strong">{label}</Text>
      <Row wraps role="radiogroup" aria-label={label}>
        {values.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Column>
  );
}
