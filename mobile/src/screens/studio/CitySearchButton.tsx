import type { City } from '@duru/core/catalogue/city';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CityPicker from '../../components/CityPicker';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../../theme/tokens';

interface CitySearchButtonProps {
  onSelect: (city: City) => void;
}

export default function CitySearchButton({ onSelect }: CitySearchButtonProps) {
  const { t } = useTranslation('studio');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable style={styles.pill} onPress={() => setIsPickerOpen(true)}>
        <Icon name="search" color="secondary" />
        <Text
          variant="lead"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('addCity')}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <CityPicker
          title={t('addCity')}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.searchPill,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
