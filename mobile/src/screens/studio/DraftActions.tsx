import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Button from '../../components/Button';
import Row from '../../components/Row';
import type { RouteDraft } from '../../store/route-draft';
import BestOrderSheet from './BestOrderSheet';

const MIN_STOPS_TO_ORDER = 3;

interface DraftActionsProps {
  draft: RouteDraft;
  month: number | undefined;
}

export default function DraftActions({ draft, month }: DraftActionsProps) {
  const { t } = useTranslation('studio');
  const canOrder = useStore(draft.state, ({ stops }) => stops.length >= MIN_STOPS_TO_ORDER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row wraps>
      {canOrder && (
        <Button
          isCompact
          variant="secondary"
          icon="swap-vertical"
          label={t('bestOrder.title')}
          style={styles.button}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="trash-outline"
        label={t('clearRoute')}
        style={styles.button}
        onPress={() => draft.setStops([])}
      />
      {isSheetOpen && (
        <BestOrderSheet draft={draft} month={month} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
