import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface OptionHeadingProps {
  name: string;
  priceKrw: number;
  /** What the price is for, such as one night. */
  priceUnit: string;
  /** Shown under the name. */
  children: ReactNode;
}

export default function OptionHeading({ name, priceKrw, priceUnit, children }: OptionHeadingProps) {
  const { formatKrw } = useLocale();
  return (
    <Row wraps style={styles.heading}>
      <Column gap="xs" style={styles.name}>
        <Text variant="heading">{name}</Text>
        {children}
      </Column>
      <Column gap="xs" style={styles.price}>
        <Text variant="heading">{formatKrw(priceKrw)}</Text>
        <Text variant="caption">{priceUnit}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
});
