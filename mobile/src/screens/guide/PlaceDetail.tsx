import type { Place } from '@duru/core/catalogue/place';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import Admission from './Admission';
import OpeningHours from './OpeningHours';
import { getPlaceNote } from './place-facts';
import PlaceBadges from './PlaceBadges';

const SOURCE_NAMES: Record<string, string> = {
  geonames: 'GeoNames',
  osm: 'OpenStreetMap',
  wikidata: 'Wikidata',
  wikipedia: 'Wikipedia',
  wikivoyage: 'Wikivoyage',
};

interface PlaceDetailProps {
  place: Place;
  plannedItem: ScheduleItem | undefined;
  footer: ReactNode;
  onLocate: () => void;
}

export default function PlaceDetail({ place, plannedItem, footer, onLocate }: PlaceDetailProps) {
  const { t } = useTranslation('guide');
  const locale = useLocale();
  const note = getPlaceNote(place, locale);
  // The card grows for several frames before it reveals the facts.
  const showsFacts = useValueAfterPaint(true, false);
  const positionStatus =
    place.source === 'model' || place.source === 'import'
      ? t('positionUnchecked')
      : t('positionChecked', { source: SOURCE_NAMES[place.source] ?? place.source });

  return (
    <Screen footer={footer}>
      <Column gap="xs">
        <Text
          variant="strong"
          color="secondary">{`${locale.getCityName(place.cityId)} · ${t(`kind.${place.kind}`)}`}</Text>
        <Text variant="display" role="heading">
          {locale.getName(place)}
        </Text>
        <Text variant="lead" color="secondary" selectable>
          {locale.language === 'ko' ? place.name : place.nameKo}
        </Text>
      </Column>
      <PlaceBadges place={place} plannedItem={plannedItem} />
      {note ? <Text variant="lead">{note}</Text> : null}
      <Row>
        <Icon name="hourglass-outline" size={18} />
        <Text variant="strong">
          {t('timeToSpend', { duration: locale.formatDuration(place.durationMin) })}
        </Text>
      </Row>
      {showsFacts && (
        <>
          {place.admission && <Admission admission={place.admission} priceYear={place.priceYear} />}
          <OpeningHours place={place} />
          <ActionRow
            icon="map-outline"
            title={t('showOnMap')}
            subtitle={positionStatus}
            onPress={onLocate}
          />
          <Text variant="caption">{t('factsCaveat')}</Text>
        </>
      )}
    </Screen>
  );
}
