import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, radii, spacing } from '../../theme/tokens';
import ComparisonSide, { type ComparedEntry } from './ComparisonSide';

interface ComparisonProps {
  title: string;
  before: ComparedEntry[];
  after: ComparedEntry[];
  travelMinBefore: number;
  travelMinAfter: number;
}

/** In points at the standard text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

/** A day or the route, before and after. */
export default function Comparison({
  title,
  before,
  after,
  travelMinBefore,
  travelMinAfter,
}: ComparisonProps) {
  const { t } = useTranslation('assistant');
  const { formatDuration } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = before.length > 0 && width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const changeMin = travelMinAfter - travelMinBefore;

  return (
    <Column gap="sm" style={styles.panel}>
      <Text variant="strong" role="heading">
        {title}
      </Text>
      <View style={[styles.sides, isSideBySide && styles.sideBySide]}>
        <ComparisonSide side="before" entries={before} otherEntries={after} grows={isSideBySide} />
        <ComparisonSide side="after" entries={after} otherEntries={before} grows={isSideBySide} />
      </View>
      <Row gap="sm" wraps style={styles.travel}>
        <Text variant="caption">
          {t('travel', {
            before: formatDuration(travelMinBefore),
            after: formatDuration(travelMinAfter),
          })}
        </Text>
        {changeMin !== 0 && (
          <Badge
            label={(changeMin > 0 ? '+' : '−') + formatDuration(Math.abs(changeMin))}
            tone={changeMin > 0 ? 'neutral' : 'success'}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.surface },
  sides: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  travel: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
});
