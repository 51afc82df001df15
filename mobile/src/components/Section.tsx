import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import Column from './Column';
import Text from './Text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
  // Hangul has no capitals to set a heading apart, so it is a size larger instead.
  const isKorean = useTranslation().i18n.language === 'ko';
  return (
    <Column gap="sm" style={styles.section}>
      <Text
        variant={isKorean ? 'strong' : 'label'}
        color="secondary"
        role="heading"
        style={!isKorean && styles.capitals}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  capitals: { letterSpacing: 1, textTransform: 'uppercase' },
});
