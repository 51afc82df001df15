import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, maxFontScales, typography, type ColorName } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Takes the free width of its row. */
  grows?: boolean;
}

export default function Text({
  variant = 'body',
  color,
  isCentered,
  grows,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles.text,
        styles[variant],
        color && { color: colors[color] },
        isCentered && styles.centered,
        grows && styles.growing,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  growing: { flex: 1 },
});
