import { XMLBuilder } from 'fast-xml-parser';
import type { LatLng, MapContents } from '../map/schema.ts';

const NOT_IN_XML = /[\0-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/gu;

/** XML has no way to write these characters. */
export function withoutControls(text: string): string {
  return text.replace(NOT_IN_XML, '');
}

/** GPX forbids exponents, and a longitude of +180. Nine decimals are a tenth of a millimetre. */
function coordinatesOf({ lat, lng }: LatLng): { '@lat': string; '@lon': string } {
  const decimal = (degrees: number): string => degrees.toFixed(9).replace(/\.?0+$/, '');
  return { '@lat': decimal(lat), '@lon': decimal(lng).replace(/^180$/, '-180') };
}

/** The route goes out as a track, which other programs show as drawn; a GPX route they would plan anew. */
export function writeGpx(title: string, { points, annotations }: MapContents): string {
  const name = withoutControls(title);
  return new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    format: true,
    suppressEmptyNode: true,
  }).build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Shared Route Map',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name },
      wpt: annotations.map((sign) => ({
        ...coordinatesOf(sign),
        name: withoutControls(sign.text),
        type: sign.kind,
      })),
      trk: { name, trkseg: { trkpt: points.map(coordinatesOf) } },
    },
  });
}
