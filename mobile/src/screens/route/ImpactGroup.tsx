import type { ChangeImpact } from '@duru/core/edits/change-impact';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 30;

const APPEARANCES = {
  flaggedBookings: { tone: 'warning', icon: 'flag-outline' },
  unscheduledItems: { tone: 'warning', icon: 'file-tray-outline' },
  movedBookings: { tone: 'neutral', icon: 'ticket-outline' },
  movedItems: { tone: 'neutral', icon: 'calendar-outline' },
} as const;

interface ImpactGroupProps<Entry> {
  kind: keyof ChangeImpact;
  entries: readonly Entry[];
  getTitle: (entry: Entry) => string;
  getDetail: (entry: Entry) => string;
}

export default function ImpactGroup<Entry>({
  kind,
  entries,
  getTitle,
  getDetail,
}: ImpactGroupProps<Entry>) {
  const { t } = useTranslation('route');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Notice {...APPEARANCES[kind]} message={t(`impact.${kind}`, { count: entries.length })}>
      {entries.slice(0, rowCount).map((entry, index) => (
        <Row key={index} gap="xs" wraps style={styles.row}>
          <Text variant="strong">{getTitle(entry)}</Text>
          <Text>{getDetail(entry)}</Text>
        </Row>
      ))}
      {entries.length > rowCount && (
        <Button
          isCompact
          variant="plain"
          label={t('impact.more', { count: entries.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
