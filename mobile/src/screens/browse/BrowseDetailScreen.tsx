import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BackButton from '../../components/BackButton';
import Button from '../../components/Button';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import { useRouteMapContent } from '../../components/map/use-route-map-content';
import MapScreen from '../../components/MapScreen';
import TitlePill from '../../components/TitlePill';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import RouteTimeline from '../route/RouteTimeline';
import EstimateTotals from './EstimateTotals';
import { useBrowseItem } from './use-browse-item';

export default function BrowseDetailScreen({ route }: ScreenProps<'BrowseDetail'>) {
  const { t } = useTranslation('browse');
  const { item } = route.params;
  const { title, facts, estimate, copyRoute } = useBrowseItem(item);
  const mapContent = useRouteMapContent(item.stops);
  return (
    <MapScreen
      mapContent={mapContent}
      header={
        <>
          <BackButton variant="floating" />
          <TitlePill title={title} subtitle={facts} />
        </>
      }>
      <Button label={t('useRoute')} style={styles.button} onPress={copyRoute} />
      <DrawerScrollView>
        {estimate && <EstimateTotals total={estimate.total} />}
        <RouteTimeline stops={item.stops} month={estimate?.month} />
      </DrawerScrollView>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
