import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Icon, { type IconName } from '../../components/Icon';
import Text from '../../components/Text';

interface EntryTileProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

export default function EntryTile({ icon, title, onPress }: EntryTileProps) {
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={22} />
      <Text variant="strong">{title}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
