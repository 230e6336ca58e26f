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
  onPress: (annotation: Annotation, touched?: LatLng) => void;
  onMove?: (id: string, place: LatLng) => void;
}

interface AnnotationMarkerProps extends Handlers {
  annotation: Annotation;
  badgeAt: LatLng | null;
  isInFront: boolean;
}

const AnnotationMarker = memo(function AnnotationMarker({
  annotation,
  badgeAt,
  isInFront,
  onPress,
  onMove,
}: AnnotationMarkerProps): ReactElement {
  const { id, kind, text, text_color, text_size, sign_color, sign_size } = annotation;
  const isShrunk = badgeAt !== null;
  return (
    <MapPin
      at={badgeAt ?? annotation}
      anchor={isShrunk ? 'centre' : 'bottom'}
      layer={isShrunk ? LAYERS.badge : isInFront ? LAYERS.frontAnnotation : LAYERS.annotation}
      look={[isShrunk, kind, text_color, text_size, sign_color, sign_size, text].join()}
      label={`${kind === 'sign' ? 'Sign' : 'Bubble'}: ${text}`}
      onPress={(touched) => onPress(annotation, touched)}
      onDragEnd={onMove && ((place) => onMove(id, place))}
    >
      {isShrunk ? (
        <View style={[styles.badge, { backgroundColor: sign_color, borderRadius: kind === 'sign' ? 3 : 11 }]}>
          <Icon name="more-horiz" size={16} color={text_color} />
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
  return arrangeAnnotations(annotations, useViewport(), frontId).map(({ annotation, badgeAt }) => (
    <AnnotationMarker
      key={annotation.id}
      annotation={annotation}
      badgeAt={badgeAt}
      isInFront={annotation.id === frontId}
      {...handlers}
    />
  ));
});

const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.secondary,
  },
});
