import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChipScroller from '../../components/ChipScroller';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme/tokens';

const EXAMPLE_NAMES = ['honeymoon', 'family', 'openJaw', 'holiday'] as const;

interface ExampleRequestsProps {
  onSelect: (text: string) => void;
}

export default function ExampleRequests({ onSelect }: ExampleRequestsProps) {
  const { t } = useTranslation('home');
  return (
    <ChipScroller>
      {EXAMPLE_NAMES.map(name => t(`example.${name}`)).map(text => (
        <Touchable key={text} style={styles.example} onPress={() => onSelect(text)}>
          <Text color="onShellMuted">{text}</Text>
        </Touchable>
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  example: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.shellBorder,
    backgroundColor: colors.shellCard,
  },
});
