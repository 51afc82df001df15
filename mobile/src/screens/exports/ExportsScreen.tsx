import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TripGate from '../../components/TripGate';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../lib/services';
import { downloadTripFile } from '../../lib/trip-files';
import type { ScreenProps } from '../../navigation/routes';
import { listExportFormats } from './export-formats';
import FileActions from './FileActions';

export default function ExportsScreen({ route }: ScreenProps<'Exports'>) {
  const { t } = useTranslation('tripExports');
  const services = useServices();
  const { language } = useLocale();
  return (
    <TripGate tripId={route.params.tripId}>
      {trip => (
        <Screen title={t('title')}>
          <Text>{t('intro')}</Text>
          {listExportFormats(trip).map(({ name, endpoint, icon, hasContent }) => (
            <Card key={name}>
              <Row gap="sm">
                <Icon name={icon} />
                <Text variant="heading" role="heading" grows>
                  {t(`${name}.title`)}
                </Text>
                <Text variant="label">{endpoint.extension.toUpperCase()}</Text>
              </Row>
              <Text>{t(`${name}.${hasContent ? 'summary' : 'empty'}`)}</Text>
              {hasContent && (
                <FileActions
                  endpoint={endpoint}
                  title={trip.title}
                  label={t(`${name}.title`)}
                  getFile={() => downloadTripFile(services, endpoint, trip.id, language)}
                />
              )}
            </Card>
          ))}
        </Screen>
      )}
    </TripGate>
  );
}
