import {
  buildTripProfile,
  createItemUpdateEdits,
  listChecklistEntries,
  type ChecklistEntry,
} from '@duru/core/checklist/checklist';
import { listAdapterPlugTypes, listCurrencies } from '@duru/core/checklist/templates';
import { checklistKindSchema, type ChecklistKind } from '@duru/core/trip/checklist-item';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import TripGate from '../../components/TripGate';
import { findCountry, getCity } from '../../lib/cities';
import type { ScreenProps } from '../../navigation/routes';
import { useEditTrip } from '../../store/trip-hooks';
import { spacing } from '../../theme/tokens';
import ChecklistRow from './ChecklistRow';
import NewItemField from './NewItemField';

function Checklist({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['checklist', 'trip']);
  const editTrip = useEditTrip(trip.id);
  const [kind, setKind] = useState<ChecklistKind>('todo');
  const profile = buildTripProfile(trip, { getCity, findCountry });
  const entries = listChecklistEntries(profile).filter(({ item }) => item.kind === kind);
  const shownEntries = entries.filter(({ item }) => !item.isDismissed);
  const doneCount = shownEntries.filter(({ item }) => item.isDone).length;
  const restoreEdits = entries
    .filter(({ item }) => item.isDismissed)
    .flatMap(({ item }) => createItemUpdateEdits(item, { isDismissed: false }));
  const values = {
    plugTypes: listAdapterPlugTypes(profile).join(', '),
    currencies: listCurrencies(profile).join(', '),
  };

  const describeEntry = ({ item, template }: ChecklistEntry) =>
    template
      ? {
          title: t(`template.${template.key}.title`),
          hint: t(`template.${template.key}.hint`, values),
          url: template.url,
        }
      : { title: item.title };

  return (
    <Screen title={t('trip:tool.Checklist.title')} isScrollable={false}>
      <ScreenList
        data={shownEntries}
        keyExtractor={entry => entry.item.id}
        renderItem={({ item: entry }) => (
          <ChecklistRow tripId={trip.id} item={entry.item} {...describeEntry(entry)} />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <SegmentedControl
              values={checklistKindSchema.options}
              selectedValue={kind}
              getLabel={value => t(`kind.${value}`)}
              onChange={setKind}
            />
            <Text variant="subtitle">
              {t('progress', { doneCount, totalCount: shownEntries.length })}
            </Text>
            <ProgressBar color="success" fraction={doneCount / Math.max(1, shownEntries.length)} />
            <NewItemField tripId={trip.id} kind={kind} />
          </Column>
        }
        ListEmptyComponent={<EmptyState icon="checkbox-outline" title={t('empty')} />}
        ListFooterComponent={
          restoreEdits.length > 0 ? (
            <Button variant="plain" label={t('restore')} onPress={() => editTrip(restoreEdits)} />
          ) : null
        }
      />
    </Screen>
  );
}

export default function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  return <TripGate tripId={route.params.tripId}>{trip => <Checklist trip={trip} />}</TripGate>;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
