import { describeLength, routeMetres, type LatLng } from '@route-map/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { card, colors, MAP_BAR_FONT_SCALE, typography } from '../../style/theme';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface MapHeaderProps {
  title: string;
  /** The line under the title: a `RouteSummary`. */
  summary: ReactNode;
  onBack: () => void;
  /** What a press on the title does. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function MapHeader({ title, summary, onBack, action, children }: MapHeaderProps): ReactElement {
  return (
    <View testID="map-header" style={styles.header}>
      <IconButton label="Back" icon="arrow-back" onPress={onBack} />
      <View style={styles.words}>
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAP_BAR_FONT_SCALE}
          style={typography.strong}
        >
          {title}
        </Text>
        {summary}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {children}
    </View>
  );
}

export function RouteSummary({
  points,
  status,
}: {
  points: readonly LatLng[];
  status: string;
}): ReactElement {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={MAP_BAR_FONT_SCALE} style={typography.detail}>
      <Text style={styles.length}>{describeLength(routeMetres(points))}</Text> · {status}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { ...card, flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: 4 },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 4 },
  length: { color: colors.action, fontWeight: '700' },
});
