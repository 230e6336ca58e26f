import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, sizes, typography } from '../../style/theme';
import { Icon, type IconName } from './Icon';

interface MessageProps {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty or failed screen. */
export function Message({ icon, title, text, children }: MessageProps): ReactElement {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} color={colors.route} />
      </View>
      <Text role="heading" style={[typography.heading, styles.centred]}>
        {title}
      </Text>
      <Text style={[typography.detail, styles.centred]}>{text}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: sizes.margin, padding: 32 },
  badge: { padding: 20, borderRadius: 40, backgroundColor: colors.tintStrong },
  centred: { maxWidth: 320, textAlign: 'center' },
});
