import type { TimelineEntry } from '@duru/core/trip/day-timeline';
import type { NowAndNext } from '@duru/core/trip/now-and-next';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, spacing } from '../../theme/tokens';

export default function NowAndNextCard({ current, next, minutesUntilNext }: NowAndNext) {
  const { t } = useTranslation('today');
  const { language, formatDuration } = useLocale();
  if (!current && !next) {
    return null;
  }

  const getTitle = (entry: TimelineEntry) => {
    if (entry.kind === 'item') {
      return getItemTitle(entry.item, language);
    }
    const { type, title } = entry.booking;
    return type === 'lodging' ? t(`lodgingEvent.${entry.edge}`, { title }) : title;
  };
  const nextDetails = [
    t('next'),
    next?.time,
    minutesUntilNext && t('startsIn', { duration: formatDuration(minutesUntilNext) }),
  ];

  return (
    <Column gap="sm" testID="now-and-next" style={styles.card}>
      {current && (
        <Column gap="none" accessible>
          <Text variant="label" color="onShellMuted">
            {t('now')}
          </Text>
          <Text variant="subtitle" color="onShell">
            {getTitle(current)}
          </Text>
        </Column>
      )}
      {next && (
        <Column gap="none" accessible>
          <Text variant="label" color="onShellMuted">
            {nextDetails.filter(Boolean).join(' · ')}
          </Text>
          <Text variant={current ? 'heading' : 'subtitle'} color="onShell">
            {getTitle(next)}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.shell,
  },
});
