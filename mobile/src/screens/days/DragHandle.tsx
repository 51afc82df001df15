import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import Icon from '../../components/Icon';
import { sizes } from '../../theme/tokens';

export default function DragHandle() {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon name="reorder-two" size={22} color="secondary" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
