import { countNights, type NewStop } from '@duru/core/trip/stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Button from '../../components/Button';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { RouteDraft } from '../../store/route-draft';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/tokens';

interface DraftSummaryProps {
  draft: RouteDraft;
  durationMin: number | null;
  onSave: (stops: NewStop[]) => void;
}

/** The running totals, Undo and Save. It stays in view in every drawer position. */
export default function DraftSummary({ draft, durationMin, onSave }: DraftSummaryProps) {
  const { t } = useTranslation(['studio', 'route', 'common']);
  const { formatDuration } = useLocale();
  const { stops, history } = useStore(draft.state);
  const isEmpty = stops.length === 0;
  const totals = `${t('common:stops', { count: stops.length })} · ${t('common:nights', { count: countNights(stops) })}`;

  return (
    <Row gap="xs" style={styles.summary}>
      <Column gap="none" grows>
        <Text
          variant="subtitle"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {isEmpty ? t('emptyTitle') : totals}
        </Text>
        {isEmpty && <Text>{t('emptyHint')}</Text>}
        {durationMin ? (
          <Text variant="caption">
            {t('route:travelTime', { duration: formatDuration(durationMin) })}
          </Text>
        ) : null}
      </Column>
      {history.length > 0 && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('common:undo')}
          onPress={() => draft.undoChange()}
        />
      )}
      {!isEmpty && <Button isCompact label={t('common:save')} onPress={() => onSave(stops)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
