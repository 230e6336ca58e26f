import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { card, colors, sizes, typography } from '../../style/theme';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

const IOS_FADE_MS = 400;

/** iOS will not present a dialog or a share sheet while another is still fading out. */
export async function afterDialogFades(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_FADE_MS));
}

export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.dialog, { marginTop: top + sizes.padding, marginBottom: bottom + sizes.padding }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" style={typography.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.padding,
    backgroundColor: colors.scrim,
  },
  dialog: { ...card, width: '100%', maxWidth: 360, flexShrink: 1 },
  content: { padding: 24, gap: sizes.margin },
});
