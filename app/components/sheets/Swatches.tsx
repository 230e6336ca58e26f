import { PALETTE, readableOn } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../style/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SwatchesProps {
  label: string;
  chosen: string;
  onChoose: (color: string) => void;
}

export const Swatches = memo(function Swatches({ label, chosen, onChoose }: SwatchesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {Object.entries(PALETTE).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === chosen}
          onPress={() => onChoose(color)}
          style={styles.cell}
        >
          <View style={[styles.ring, color === chosen && styles.chosenRing]}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === chosen && <Icon name="check" size={sizes.inlineIcon} color={readableOn(color)} />}
            </View>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 22 },
  chosenRing: { borderColor: colors.action },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 17,
  },
});
