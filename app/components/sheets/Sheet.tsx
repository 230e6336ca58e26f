import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCancelKey } from '../../hooks/useCancelKey';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors, sizes, typography } from '../../style/theme';
import { IconButton } from '../common/IconButton';

export interface SheetFrameProps {
  /** Tells the screen how much of it the sheet covers. */
  onHeight: (height: number) => void;
  onClose: () => void;
}

interface SheetProps extends SheetFrameProps {
  title: string;
  /** A swipe closes without a question, so it is off while there is something to lose. */
  hasUnsavedWork?: boolean;
  /** Stays in reach while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

const HANDLE_HEIGHT = 14;
/** The header and a strip of map, unless the window is too short to spare them. */
const ROOM_ABOVE = 150;
/** The heading, a text field and the footer. */
const USABLE_HEIGHT = 236;

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);
const Handle = (): ReactElement => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

export function Sheet({
  title,
  hasUnsavedWork,
  footer,
  children,
  onHeight,
  onClose,
}: SheetProps): ReactElement {
  const safe = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const [parts, setParts] = useState({ heading: sizes.touch, body: USABLE_HEIGHT, footer: 72 });
  const measure =
    (part: keyof typeof parts) =>
    ({ nativeEvent }: LayoutChangeEvent) =>
      setParts((known) => ({ ...known, [part]: Math.ceil(nativeEvent.layout.height) }));

  const available = window.height - safe.top - keyboard;
  const tallest = Math.max(available - ROOM_ABOVE, Math.min(available, USABLE_HEIGHT + safe.bottom));
  const height = Math.min(tallest, HANDLE_HEIGHT + parts.heading + parts.body + parts.footer);
  useEffect(() => onHeight(height + keyboard), [height, keyboard, onHeight]);
  useCancelKey(onClose);

  return (
    <BottomSheet
      snapPoints={[height]}
      topInset={safe.top}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      // Over-dragging needs a skirt below the screen, which a browser scrolls into view for a focused field.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!hasUnsavedWork}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      containerStyle={{ marginHorizontal: Math.max(0, (window.width - sizes.widestPanel) / 2) }}
      onClose={onClose}
    >
      <View role="dialog" aria-label={title} style={styles.content}>
        <View style={styles.heading} onLayout={measure('heading')}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.body} onLayout={measure('body')}>
            {children}
          </View>
        </ScrollView>
        <View
          style={[styles.footer, { paddingBottom: safe.bottom + sizes.margin }]}
          onLayout={measure('footer')}
        >
          {footer}
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    boxShadow: `0 -2px 6px ${colors.outline}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grip: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.disabled },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: sizes.padding, paddingEnd: 6 },
  title: { ...typography.title, flex: 1 },
  body: { gap: 4, paddingHorizontal: sizes.padding },
  footer: {
    flexDirection: 'row',
    gap: sizes.margin,
    paddingHorizontal: sizes.padding,
    paddingTop: sizes.gap,
  },
});
