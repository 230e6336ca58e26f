import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors } from '../../style/theme';

/** The round marker of a point, with a number or an icon in it. */
export function Disc({ color, children }: { color: string; children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: color }]}>
      {typeof children === 'number' ? (
        <Text allowFontScaling={false} style={[styles.number, children > 99 && styles.longNumber]}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  number: { color: colors.surface, fontSize: 12, fontWeight: '700' },
  longNumber: { fontSize: 9 },
});
