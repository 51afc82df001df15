import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme/tokens';
import Column from './Column';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import Row from './Row';
import Text from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal panel for a short choice or form. It is open while mounted. */
export default function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer label={title} style={styles.scrim} onClose={onClose}>
      {/* The offset lets the keyboard cover the padding that clears the home bar. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.backdrop, { minHeight: top + spacing.section }]}
          onPress={onClose}
        />
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.lg }]}>
          <Row style={styles.header}>
            <Text variant="subtitle" role="heading" grows>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.sm, paddingTop: spacing.md, paddingLeft: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
