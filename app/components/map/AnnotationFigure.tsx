import { annotationShape, type Annotation } from '@route-map/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { mapFonts } from '../../style/mapFonts';
import { colors } from '../../style/theme';

const POST_WIDTH = 4;
const BUBBLE_RADIUS = 16;

/** A square board on a post, or a round bubble with a tail. The lowest point is in the middle: the anchor. */
export function AnnotationFigure({ annotation }: { annotation: Annotation }): ReactElement {
  const { fontSize, lineHeight, paddingX, paddingY, minWidth, maxTextWidth, stem } =
    annotationShape(annotation);
  const { kind, text, text_color: color, sign_color: fill } = annotation;
  const isSign = kind === 'sign';
  const radius = isSign ? 3 : Math.min(BUBBLE_RADIUS, lineHeight / 2 + paddingY);
  const edge = { stroke: isSign ? colors.text : colors.secondary, strokeWidth: isSign ? 1.5 : 1 };

  return (
    <View style={styles.figure}>
      <View style={{ minWidth, paddingHorizontal: paddingX, paddingVertical: paddingY }}>
        <View style={styles.backing}>
          <Svg width="100%" height="100%" style={styles.unclipped}>
            <Rect width="100%" height="100%" rx={radius} fill={fill} {...edge} />
          </Svg>
        </View>
        <Text
          allowFontScaling={false}
          style={[
            isSign ? mapFonts.bold : mapFonts.regular,
            styles.text,
            { color, fontSize, lineHeight, maxWidth: maxTextWidth },
          ]}
        >
          {text}
        </Text>
      </View>
      <Svg width={2 * stem} height={stem + 2} style={styles.stem}>
        {isSign ? (
          <Rect x={stem - POST_WIDTH / 2} y={1} width={POST_WIDTH} height={stem + 1} fill={colors.text} />
        ) : (
          <Path d={`M${stem * 0.45} 0V1L${stem} ${stem + 2}L${stem * 1.3} 1V0`} fill={fill} {...edge} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  backing: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 1 },
  unclipped: { overflow: 'visible' },
  text: { alignSelf: 'center', textAlign: 'center' },
  // Overlaps the body, so that a bubble and its tail have no line between them.
  stem: { marginTop: -2, zIndex: 1 },
});
