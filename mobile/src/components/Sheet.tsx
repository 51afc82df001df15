import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme/tokens';
import Column from './Column';
import IconButton from './IconButton';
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
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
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
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
