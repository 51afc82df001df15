import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import { colors, type ColorName } from '../theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, color = 'heading' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
