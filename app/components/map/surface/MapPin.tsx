import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { fromCoordinate, toCoordinate } from './nativeCoordinates';
import type { MapPinProps } from './props';

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

/** The identifier of a pin that has no press of its own. */
export const SEE_THROUGH = 'see-through';

export function MapPin({
  at,
  anchor = 'centre',
  layer,
  look,
  label,
  testID,
  onPress,
  onDragEnd,
  children,
}: MapPinProps): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <Marker
      key={look}
      identifier={onPress ? undefined : SEE_THROUGH}
      testID={testID}
      coordinate={toCoordinate(at)}
      // Android reads `anchor`, and Apple only `centerOffset`.
      anchor={ANCHORS[anchor]}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      zIndex={layer}
      accessible={label !== undefined}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      draggable={onDragEnd !== undefined}
      onPress={onPress && (() => onPress())}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromCoordinate(nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        onLayout={anchor === 'bottom' ? ({ nativeEvent }) => setHeight(nativeEvent.layout.height) : undefined}
      >
        {children}
      </View>
    </Marker>
  );
}
