import { countOf, describeAge, type LatLng } from '@route-map/core';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, sizes, tones, typography, type Tone } from '../../style/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { RouteThumbnail } from './RouteThumbnail';

export interface Badge {
  tone: Tone;
  text: string;
}

interface MapRowProps {
  map: { title: string; pointCount: number; updatedAt: number; outline: LatLng[] };
  now: Date;
  badges: Badge[];
  onOpen: () => void;
  onOptions: () => void;
  /** Asks, and deletes if told to. */
  onSwipe: () => Promise<void>;
}

const renderBin = (): ReactElement => (
  <View style={styles.bin}>
    <Icon name="delete" color={colors.surface} />
  </View>
);

export function MapRow({ map, now, badges, onOpen, onOptions, onSwipe }: MapRowProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  // In a browser, letting go of a swipe is also a click.
  const isSwiping = useRef(false);
  const unlessSwiping = (act: () => void): void => {
    if (!isSwiping.current) act();
  };
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => void onSwipe().then(() => row.current?.close())}
    >
      <View style={styles.row}>
        <Touchable onPress={() => unlessSwiping(onOpen)} style={styles.main}>
          <RouteThumbnail outline={map.outline} />
          <View style={styles.words}>
            <Text numberOfLines={2} style={typography.strong}>
              {map.title}
            </Text>
            <Text style={typography.detail}>
              {countOf(map.pointCount, 'point')} · {describeAge(new Date(map.updatedAt), now)}
            </Text>
            <View style={styles.badges}>
              {badges.map(({ tone, text }) => (
                <Text
                  key={text}
                  style={[styles.badge, { backgroundColor: tones[tone].background, color: tones[tone].text }]}
                >
                  {text}
                </Text>
              ))}
            </View>
          </View>
        </Touchable>
        <IconButton
          label={`Options for ${map.title}`}
          icon="more-vert"
          color={colors.secondary}
          onPress={() => unlessSwiping(onOptions)}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingEnd: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: sizes.margin,
    paddingStart: sizes.padding,
    paddingVertical: sizes.margin,
  },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  badge: {
    paddingHorizontal: sizes.gap,
    paddingVertical: 1,
    borderRadius: 10,
    fontSize: 12,
    fontWeight: '600',
  },
  bin: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.danger },
});
