import type { Coordinates } from '@duru/core/geo/distance';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCity } from '../lib/cities';
import { colors, sizes, spacing } from '../theme/tokens';
import Button from './Button';
import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';
import type { MapProps } from './map/map-types';
import MapView from './map/MapView';
import ModalLayer from './ModalLayer';
import PlacePicker from './PlacePicker';
import Row from './Row';
import TitlePill from './TitlePill';

/** About 2 km, which shows a city's main landmarks. */
const CENTRE_RADIUS_DEGREES = 0.02;

function listCentreCorners({ lat, lon }: Coordinates): Coordinates[] {
  return [-CENTRE_RADIUS_DEGREES, CENTRE_RADIUS_DEGREES].map(offset => ({
    lat: lat + offset,
    lon: lon + offset,
  }));
}

interface PinPickerProps {
  initialPin: Coordinates | null;
  cityId: string;
  onConfirm: (pin: Coordinates) => void;
  onDismiss: () => void;
}

/** A full-screen map on which a tap or a search places a pin. It is open while mounted. */
export default function PinPicker({ initialPin, cityId, onConfirm, onDismiss }: PinPickerProps) {
  const { t } = useTranslation(['fields', 'common']);
  const safeArea = useSafeAreaInsets();
  const top = safeArea.top + spacing.md;
  const bottom = safeArea.bottom + spacing.lg;
  const [pin, setPin] = useState(initialPin);
  const [isSearching, setIsSearching] = useState(false);
  const [focusedPin, setFocusedPin] = useState(initialPin);
  const mapProps = useMemo<MapProps>(
    () => ({
      markers: pin
        ? [{ id: 'pin', kind: 'numbered', badge: '•', label: t('pin.here'), ...pin }]
        : [],
      focus: focusedPin ? [focusedPin] : listCentreCorners(getCity(cityId)),
      cityId,
      canLocateUser: true,
      insets: { top: top + sizes.searchPill, bottom: bottom + sizes.field },
      onMapPress: setPin,
    }),
    [bottom, cityId, focusedPin, pin, t, top],
  );

  return (
    <ModalLayer label={t('pin.label')} style={styles.screen} onClose={onDismiss}>
      <FocusedStatusBar isOverDark />
      <MapView {...mapProps} />
      <Row style={[styles.floating, { top }]}>
        <IconButton variant="floating" icon="close" label={t('common:close')} onPress={onDismiss} />
        <TitlePill title={t('pin.instruction')} />
        <IconButton
          variant="floating"
          icon="search"
          label={t('pin.search')}
          onPress={() => setIsSearching(true)}
        />
      </Row>
      {pin && (
        <Button
          variant="onShell"
          label={t('pin.confirm')}
          style={[styles.floating, { bottom }]}
          onPress={() => onConfirm(pin)}
        />
      )}
      {isSearching && (
        <PlacePicker
          title={t('pin.search')}
          cityId={cityId}
          onSelect={({ lat, lon }) => {
            setPin({ lat, lon });
            setFocusedPin({ lat, lon });
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: colors.shell },
  floating: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
