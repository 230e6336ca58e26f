import { NOTE_POSITIONS, POSITION_NAMES, type Note, type NotePosition } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../style/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PositionPickerProps {
  chosen: NotePosition;
  others: readonly Note[];
  onChoose: (position: NotePosition) => void;
}

/** A small screen with the six places. A taken one wears its note's colours. */
export const PositionPicker = memo(function PositionPicker({
  chosen,
  others,
  onChoose,
}: PositionPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Position" style={styles.screen}>
      {NOTE_POSITIONS.map((position) => {
        const isChosen = position === chosen;
        const occupant = others.find((note) => note.position === position);
        const fill = isChosen ? colors.action : occupant?.bg_color;
        return (
          <Touchable
            key={position}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${POSITION_NAMES[position]}${occupant ? ', taken' : ''}`}
            onPress={() => onChoose(position)}
          >
            <View
              style={[styles.place, fill !== undefined && { backgroundColor: fill, borderStyle: 'solid' }]}
            >
              {isChosen && <Icon name="check" size={sizes.inlineIcon} color={colors.surface} />}
              {occupant && !isChosen && (
                <Icon name="notes" size={sizes.inlineIcon} color={occupant.text_color} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {
    direction: 'ltr',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    width: 3 * sizes.touch + 9,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.disabled,
    borderRadius: sizes.radius,
  },
  place: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondary,
    borderRadius: 6,
  },
});
