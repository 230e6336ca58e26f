import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes } from '../../style/theme';
import { Touchable } from './Touchable';

interface ChipsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  onChoose: (option: Option) => void;
}

export function Chips<Option extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChipsProps<Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
        >
          <View style={[styles.chip, option === chosen && styles.chosenChip]}>
            <Text style={[styles.label, option === chosen && styles.chosenLabel]}>{option}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: {
    minWidth: sizes.touch,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 20,
    backgroundColor: colors.divider,
  },
  chosenChip: { backgroundColor: colors.action },
  label: { fontSize: 14, fontWeight: '500', color: colors.text },
  chosenLabel: { color: colors.surface },
});
