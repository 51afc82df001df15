import { MAX_ZOOM, MIN_ZOOM } from '@duru/core/map/camera';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import Icon, { type IconName } from '../Icon';
import Touchable from '../Touchable';

interface MapControlsProps {
  zoom: number;
  bottomInset: number;
  onZoom: (zoomChange: number) => void;
  onLocate?: () => void;
}

function renderButton(icon: IconName, label: string, onPress: () => void, isDisabled = false) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.button} onPress={onPress}>
      <Icon name={icon} color="onShell" />
    </Touchable>
  );
}

function MapControls({ zoom, bottomInset, onZoom, onLocate }: MapControlsProps) {
  const { t } = useTranslation('map');
  return (
    <View style={[styles.controls, { bottom: bottomInset + spacing.md }]}>
      {onLocate && (
        <View style={styles.group}>{renderButton('locate', t('locate'), onLocate)}</View>
      )}
      <View style={styles.group}>
        {renderButton('add', t('zoomIn'), () => onZoom(1), zoom >= MAX_ZOOM)}
        {renderButton('remove', t('zoomOut'), () => onZoom(-1), zoom <= MIN_ZOOM)}
      </View>
    </View>
  );
}

export default memo(MapControls);

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.sm, gap: spacing.sm },
  group: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.shellBorder,
    backgroundColor: colors.shellCard,
  },
  button: { alignItems: 'center', justifyContent: 'center' },
});
