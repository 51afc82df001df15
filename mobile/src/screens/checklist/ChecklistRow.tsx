import { createItemRemovalEdits, createItemUpdateEdits } from '@duru/core/checklist/checklist';
import type { ChecklistItem } from '@duru/core/trip/checklist-item';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import CheckRow from '../../components/CheckRow';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { showErrorToast } from '../../lib/error-message';
import { useEditTrip } from '../../store/trip-hooks';
import { colors, spacing } from '../../theme/tokens';

interface ChecklistRowProps {
  tripId: string;
  item: ChecklistItem;
  title: string;
  hint?: string;
  url?: string;
}

export default function ChecklistRow({ tripId, item, title, hint, url }: ChecklistRowProps) {
  const { t } = useTranslation('checklist');
  const editTrip = useEditTrip(tripId);
  return (
    <Row gap="none" style={styles.row}>
      <Column grows>
        <CheckRow
          label={title}
          hint={hint}
          isChecked={item.isDone}
          onChange={isDone => editTrip(createItemUpdateEdits(item, { isDone }))}
        />
      </Column>
      {url ? (
        <IconButton
          role="link"
          icon="open-outline"
          label={t('openSite', { title })}
          onPress={() => void Linking.openURL(url).catch(showErrorToast)}
        />
      ) : null}
      <IconButton
        icon="close-outline"
        label={t('remove', { title })}
        onPress={() => editTrip(createItemRemovalEdits(item), t('removed'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.hairline },
});
