import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Text from '../../components/Text';

export interface ComparedEntry {
  id: string;
  title: string;
  /** A start time, or a number of nights. */
  detail: string | null;
}

interface ComparisonSideProps {
  side: 'before' | 'after';
  entries: ComparedEntry[];
  otherEntries: ComparedEntry[];
  grows: boolean;
}

const TITLE_COLORS = { added: 'success', removed: 'danger', changed: 'body' } as const;

export default function ComparisonSide({
  side,
  entries,
  otherEntries,
  grows,
}: ComparisonSideProps) {
  const { t } = useTranslation('assistant');

  const findChange = ({ id, detail }: ComparedEntry) => {
    const counterpart = otherEntries.find(other => other.id === id);
    if (!counterpart) {
      return side === 'after' ? 'added' : 'removed';
    }
    return side === 'after' && counterpart.detail !== detail ? 'changed' : null;
  };

  return (
    <Column gap="xs" grows={grows}>
      <Text variant="label">{t(side)}</Text>
      {entries.length === 0 && <Text color="secondary">{t('emptyDay')}</Text>}
      {entries.map(entry => {
        const change = findChange(entry);
        const prefix = entry.detail ? `${entry.detail} ` : '';
        return (
          <Text
            key={entry.id}
            aria-label={
              change ? t(`change.${change}`, { label: prefix + entry.title }) : undefined
            }>
            <Text
              variant={change === 'changed' ? 'strong' : 'body'}
              color={change === 'changed' ? 'accent' : 'secondary'}
              style={styles.detail}>
              {prefix}
            </Text>
            <Text
              variant={change === 'added' ? 'strong' : 'body'}
              color={change ? TITLE_COLORS[change] : 'body'}
              style={change === 'removed' && styles.removed}>
              {entry.title}
            </Text>
          </Text>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { fontVariant: ['tabular-nums'] },
  removed: { textDecorationLine: 'line-through' },
});
