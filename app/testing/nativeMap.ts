// What the phone's map shows, and what it tells the app when it is touched. See fakeMaps.tsx for its camera.
import type { LatLng } from '@route-map/core';
import { Platform } from 'react-native';
import type { TestInstance } from 'test-renderer';
import type MapView from './fakeMaps';
import { DENSITY, type Spot } from './fakeMaps';
import { hostsOfType, measure, styleOf, textOf } from './hostTree';

const isAndroid = Platform.OS === 'android';

export const mapView = (): MapView => hostsOfType('NativeMap').at(-1)!.props.view;
export const toNative = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });
export const spotOf = (place: LatLng) => mapView().project(toNative(place));

const pictures = new WeakMap<TestInstance, ReturnType<typeof paint>>();

function paint(marker: TestInstance) {
  const [words] = marker.queryAll(({ type }) => type === 'Text');
  const [board] = marker.queryAll(({ type }) => type === 'RNSVGRect');
  const fill = board?.props.fill?.payload;
  return {
    ...measure(marker),
    text: textOf(marker),
    textStyle: words && styleOf(words),
    fill: fill && `#${(fill & 0xffffff).toString(16).padStart(6, '0').toUpperCase()}`,
  };
}

/** Android shows a bitmap, made when the marker is added and again only when its size changes. */
export function drawMarkers() {
  for (const marker of hostsOfType('NativeMarker')) {
    const [shown, next] = [pictures.get(marker), paint(marker)];
    const isResized = shown?.width !== next.width || shown.height !== next.height;
    if (isResized || !isAndroid) pictures.set(marker, next);
  }
}

function describeMarker(host: TestInstance) {
  const picture = pictures.get(host) ?? paint(host);
  const { width, height } = picture;
  const { anchor = { x: 0.5, y: 1 }, centerOffset = { x: 0, y: 0 }, coordinate } = host.props;
  const { x, y } = mapView().project(coordinate);
  const [left, top] = isAndroid
    ? [x - anchor.x * width, y - anchor.y * height]
    : [x + centerOffset.x - width / 2, y + centerOffset.y - height / 2];
  return {
    ...picture,
    host,
    label: host.props.accessibilityLabel as string | undefined,
    centre: { x: left + width / 2, y: top + height / 2 },
    tip: { x: left + width / 2, y: top + height },
  };
}

export function markers(label?: string | RegExp) {
  return hostsOfType('NativeMarker')
    .filter(({ props: { accessibilityLabel: own = '', testID } }) =>
      label instanceof RegExp ? label.test(own) : [undefined, own, testID].includes(label),
    )
    .map(describeMarker);
}

export function marker(label: string | RegExp) {
  const found = markers(label);
  if (found.length === 1) return found[0];
  throw new Error(`${found.length} markers match ${label}, of: ${markers().map((each) => each.label)}`);
}

export function polylines(testID: string) {
  return hostsOfType('NativePolyline')
    .filter(({ props }) => props.testID === testID)
    .map(({ props }) => ({
      corners: mapView().projectLine(props.coordinates),
      width: props.strokeWidth as number,
      level: props.level() as number,
    }));
}

/** The corners of the route on screen, without its casing. */
export const routeLine = () =>
  polylines('route-line')
    .filter(({ width }) => width === 5)
    .flatMap(({ corners }) => corners);

export interface Delivery {
  /** Apple's map reports a tap on a marker to both, in either order. */
  order?: 'marker first' | 'map first';
  /** Whether the map's own report says that a marker was hit. */
  withAction?: boolean;
}

/** The events of one tap, to be sent one by one. */
export function tapEvents(touch: Spot, { order = 'marker first', withAction = false }: Delivery = {}) {
  const view = mapView();
  const position = isAndroid ? { x: Math.trunc(touch.x * DENSITY), y: Math.trunc(touch.y * DENSITY) } : touch;
  const spot = isAndroid ? { x: position.x / DENSITY, y: position.y / DENSITY } : touch;
  const onMap = { coordinate: view.unproject(spot), position };
  const send = (handler: 'onPress' | 'onMarkerPress', nativeEvent: object) => () =>
    view.props[handler]?.({ nativeEvent } as never);

  const hit = markers()
    .filter(({ centre, width, height }) => {
      return Math.abs(spot.x - centre.x) <= width / 2 && Math.abs(spot.y - centre.y) <= height / 2;
    })
    .sort((a, b) => a.host.props.zIndex - b.host.props.zIndex)
    .at(-1)?.host.props;
  if (!hit) return [send('onPress', onMap)];

  const onMarker = { action: 'marker-press', id: hit.identifier, coordinate: hit.coordinate, position };
  const markerEvents = [
    () => hit.onPress?.({ nativeEvent: onMarker }),
    // The marker's event bubbles up to the map.
    ...(withAction || isAndroid ? [send('onPress', onMarker)] : []),
    send('onMarkerPress', onMarker),
  ];
  if (isAndroid) return markerEvents;
  return order === 'marker first'
    ? [...markerEvents, send('onPress', onMap)]
    : [send('onPress', onMap), ...markerEvents];
}
