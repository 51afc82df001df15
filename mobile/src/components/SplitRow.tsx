import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Row from './Row';

/** In points, at the default text size. */
const MIN_TEXT_WIDTH = 88;

interface SplitRowProps {
  /** A button, a badge or an amount. */
  trailing: ReactNode;
  /** Takes the free width of its own row. */
  grows?: boolean;
  children: ReactNode;
}

/** Lines of text beside `trailing`, which moves under them when they would get too narrow. */
export default function SplitRow({ trailing, grows, children }: SplitRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wraps style={grows && styles.growing}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  growing: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
});
