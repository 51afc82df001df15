import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import RouteThumbnail from '../../components/map/RouteThumbnail';
import { colors } from '../../theme/tokens';

const MAP_HEIGHT = 170;
const SAMPLE_ROUTE = ['dijon', 'interlaken', 'milan', 'florence'].map(cityId => ({
  cityId,
  nights: 1,
}));

/** An illustration behind the headline, fading into the shell. */
export default memo(function HeroMap() {
  return (
    <View aria-hidden style={styles.map}>
      <RouteThumbnail stops={SAMPLE_ROUTE} height={MAP_HEIGHT} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="heroFade">
            <Stop offset={0.6} stopColor={colors.shell} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.shell} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#heroFade)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, right: 0, width: '60%', pointerEvents: 'none' },
});
