import { arrangeAnnotations, type Annotation, type LatLng } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/MapCameraContext';
import { colors } from '../../style/theme';
import { Icon } from '../common/Icon';
import { AnnotationFigure } from './AnnotationFigure';
import { LAYERS } from './layers';
import { MapPin } from './surface/MapPin';

interface Handlers {
  onPress: (annotation: Annotation) => void;
  onMove?: (id: string, place: LatLng) => void;
}

interface AnnotationMarkerProps extends Handlers {
  annotation: Annotation;
  isShrunk: boolean;
}

const AnnotationMarker = memo(function AnnotationMarker({
  annotation,
  isShrunk,
  onPress,
  onMove,
}: AnnotationMarkerProps): ReactElement {
  const { id, kind, text, text_color, text_size, sign_color, sign_size } = annotation;
  return (
    <MapPin
      at={annotation}
      anchor={isShrunk ? 'centre' : 'bottom'}
      layer={isShrunk ? LAYERS.badge : LAYERS.annotation}
      look={[isShrunk, kind, text_color, text_size, sign_color, sign_size, text].join()}
      label={`${kind === 'sign' ? 'Sign' : 'Bubble'}: ${text}`}
      onPress={() => onPress(annotation)}
      onDragEnd={onMove && ((place) => onMove(id, place))}
    >
      {isShrunk ? (
        <View style={[styles.badge, { backgroundColor: sign_color, borderRadius: kind === 'sign' ? 3 : 9 }]}>
          <Icon name="more-horiz" size={14} color={text_color} />
        </View>
      ) : (
        <AnnotationFigure annotation={annotation} />
      )}
    </MapPin>
  );
});

interface AnnotationMarkersProps extends Handlers {
  annotations: readonly Annotation[];
  frontId: string | null;
}

export const AnnotationMarkers = memo(function AnnotationMarkers({
  annotations,
  frontId,
  ...handlers
}: AnnotationMarkersProps): ReactElement[] {
  return arrangeAnnotations(annotations, useViewport(), frontId).map(({ annotation, isShrunk }) => (
    <AnnotationMarker key={annotation.id} annotation={annotation} isShrunk={isShrunk} {...handlers} />
  ));
});

const styles = StyleSheet.create({
  badge: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.secondary,
  },
});
