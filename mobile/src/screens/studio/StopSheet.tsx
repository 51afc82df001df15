import type { NewStop } from '@duru/core/trip/stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import ActionRow from '../../components/ActionRow';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { useAppNavigation } from '../../navigation/routes';
import type { RouteDraft } from '../../store/route-draft';

interface StopSheetProps {
  draft: RouteDraft;
  stop: NewStop;
  tripId: string | undefined;
  onClose: () => void;
}

/** A stop's city in brief, and buttons that reorder it for people who cannot drag. */
export default function StopSheet({ draft, stop, tripId, onClose }: StopSheetProps) {
  const { t } = useTranslation('studio');
  const { getCitySummary, getName, getCountryName } = useLocale();
  const navigation = useAppNavigation();
  const { stops } = useStore(draft.state);
  const index = stops.findIndex(({ id }) => id === stop.id);
  const city = getCity(stop.cityId);
  const openGuide = () => {
    onClose();
    navigation.navigate('CityGuide', { cityId: city.id, tripId });
  };

  return (
    <Sheet title={getName(city)} onClose={onClose}>
      <Row wraps>
        <Badge tone="neutral" label={getCountryName(city.country)} />
        <Badge label={t('usualNights', { count: city.usualNights })} />
      </Row>
      <Text variant="lead">{getCitySummary(city)}</Text>
      <ActionRow icon="book-outline" title={t('readGuide')} onPress={openGuide} />
      <Text variant="strong" aria-live="polite">
        {t('stopPosition', { position: index + 1, stopCount: stops.length })}
      </Text>
      <Row wraps>
        <Button
          variant="secondary"
          isCompact
          icon="arrow-up"
          label={t('moveEarlier')}
          disabled={index === 0}
          style={styles.button}
          onPress={() => draft.moveStop(index, index - 1)}
        />
        <Button
          variant="secondary"
          isCompact
          icon="arrow-down"
          label={t('moveLater')}
          disabled={index === stops.length - 1}
          style={styles.button}
          onPress={() => draft.moveStop(index, index + 1)}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
