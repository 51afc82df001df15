import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../navigation/bottom-inset';
import { colors, spacing } from '../theme/tokens';
import BackButton from './BackButton';
import Column from './Column';
import FocusedStatusBar from './FocusedStatusBar';
import Row from './Row';
import Text from './Text';

interface ScreenProps {
  title?: string;
  /** False on a tab's own screen. */
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** Pinned above the keyboard, for the screen's main button. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself; it then applies `useBottomInset`. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A white page with a header. It stays clear of the system bars, the tab pill and the keyboard. */
export default function Screen({
  title,
  hasBackButton = true,
  headerAction,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { top, bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: useBottomInset() + spacing.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover pinned padding that clears the home bar, but no part of a form.
      keyboardVerticalOffset={isScrollable && !footer ? 0 : -bottom}
      style={[styles.screen, { paddingTop: top }]}>
      <FocusedStatusBar isOverDark={false} />
      <Row gap="xs" style={[styles.header, !hasBackButton && styles.indentedHeader]}>
        {hasBackButton && <BackButton />}
        {title ? (
          <Text variant="title" role="heading" numberOfLines={2} grows>
            {title}
          </Text>
        ) : null}
        {headerAction}
      </Row>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <Column gap="sm" style={[styles.footer, bottomPadding]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 64, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  indentedHeader: { paddingLeft: spacing.lg },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
