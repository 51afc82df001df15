import ChoiceChips, { type ChoiceChipsProps } from '../../components/ChoiceChips';
import Column from '../../components/Column';
import Text from '../../components/Text';

export default function ChipField<Value extends string>(props: Required<ChoiceChipsProps<Value>>) {
  return (
    <Column gap="sm">
      <Text variant="strong">{props.label}</Text>
      <ChoiceChips {...props} />
    </Column>
  );
}
