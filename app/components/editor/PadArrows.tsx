import { NUDGE_PIXELS, type Direction } from '@route-map/core';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useEditor } from '../../contexts/EditorContext';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { useRepeat } from '../../hooks/useRepeat';
import { haptics } from '../../services/haptics';
import { colors, sizes, typography } from '../../style/theme';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const CELL = 48;
const HOLD_MS = 350;
const ARROWS: Record<Direction, { icon: IconName; left: number; top: number }> = {
  up: { icon: 'keyboard-arrow-up', left: CELL, top: 0 },
  left: { icon: 'keyboard-arrow-left', left: 0, top: CELL },
  right: { icon: 'keyboard-arrow-right', left: 2 * CELL, top: CELL },
  down: { icon: 'keyboard-arrow-down', left: CELL, top: 2 * CELL },
};

function PadArrow({ direction }: { direction: Direction }): ReactElement {
  const editor = useEditor();
  const { live } = useMapCamera();
  const nudge = useCallback(
    () => editor.nudge(direction, live.getState().camera.zoom),
    [direction, editor, live],
  );
  const repeat = useRepeat(
    useCallback(() => {
      haptics.tick();
      nudge();
    }, [nudge]),
  );
  const { icon, left, top } = ARROWS[direction];
  return (
    <IconButton
      label={`Move ${direction}`}
      icon={icon}
      color={colors.action}
      delayLongPress={HOLD_MS}
      onPress={nudge}
      onLongPress={repeat.start}
      onPressOut={repeat.stop}
      style={[styles.arrow, { left, top }]}
    />
  );
}

export const PadArrows = memo(function PadArrows(): ReactElement {
  return (
    <View style={styles.cross}>
      <View style={[styles.bar, { width: CELL, height: 3 * CELL }]} />
      <View style={[styles.bar, { width: 3 * CELL, height: CELL }]} />
      <Text allowFontScaling={false} style={typography.caption}>
        {NUDGE_PIXELS} px
      </Text>
      {(Object.keys(ARROWS) as Direction[]).map((direction) => (
        <PadArrow key={direction} direction={direction} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cross: { width: 3 * CELL, height: 3 * CELL, alignItems: 'center', justifyContent: 'center' },
  bar: { position: 'absolute', borderRadius: sizes.radius, backgroundColor: colors.tintStrong },
  arrow: { position: 'absolute', width: CELL, height: CELL },
});
