import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Column from '../../components/Column';
import DrawerList from '../../components/drawer/DrawerList';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import ItemCard from './ItemCard';

interface UnscheduledListProps {
  tripId: string;
  items: readonly ScheduleItem[];
  onItemPress: (itemId: string) => void;
}

export default function UnscheduledList({ tripId, items, onItemPress }: UnscheduledListProps) {
  const { t } = useTranslation('days');
  const navigation = useAppNavigation();
  return (
    <DrawerList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <ItemCard item={item} onPress={() => onItemPress(item.id)} />}
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
          <Text variant="subtitle" role="heading">
            {t('unscheduled')}
          </Text>
          <Text>{t(items.length > 0 ? 'unscheduledHint' : 'unscheduledEmpty')}</Text>
        </Column>
      }
      ListFooterComponent={
        <Button
          variant="secondary"
          isCompact
          icon="location-outline"
          label={t('addOwnPlace')}
          style={styles.footer}
          onPress={() => navigation.navigate('EditItem', { tripId })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  footer: { marginTop: spacing.md },
});
