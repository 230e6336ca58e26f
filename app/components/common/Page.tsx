import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centredPanel, colors, sizes, typography } from '../../style/theme';
import { IconButton } from './IconButton';

interface PageProps {
  /** A string is the heading; anything else, such as a search field, takes its place. */
  title: ReactNode;
  onBack?: () => void;
  actions?: ReactNode;
  /** A tab bar below the page already keeps clear of the home bar. */
  isAboveTabs?: boolean;
  children: ReactNode;
}

/** A white screen with a top bar, clear of the system's bars and the keyboard. */
export function Page({ title, onBack, actions, isAboveTabs, children }: PageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.panel, { paddingTop: top, paddingBottom: isAboveTabs ? 0 : bottom }]}>
        <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
          {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text role="heading" style={typography.heading}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
  panel: { ...centredPanel, flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 56,
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  barWithoutBack: { paddingStart: sizes.padding },
  title: { flex: 1 },
});
