import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  fonts,
  radii,
  shadows,
  sizes,
  spacing,
} from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

interface SearchPillProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A control at the end of the pill, such as a submit button. */
  trailing?: ReactNode;
}

export default function SearchPill({ label, trailing, ...props }: SearchPillProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.pill}>
      <Icon name="search" color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        // Android would wrap a long placeholder.
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close" label={t('clear')} onPress={() => props.onChangeText('')} />
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.searchPill,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.heading,
  },
});
