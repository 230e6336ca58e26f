// Stands in for react-native-maps. Its behaviour by platform follows that library's native code.
import { Component, createElement, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { LatLng, MapViewProps, MapPolylineProps, Region } from 'react-native-maps';

export const SCREEN = { width: 390, height: 844 };
export const DENSITY = 2.625;

export interface Spot {
  x: number;
  y: number;
}

// Written apart from core's projection, so that a mistake there cannot cancel itself out.
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const stretch = (latitude: number) => Math.log(Math.tan(Math.PI / 4 + toRadians(latitude) / 2));
const unstretch = (north: number) => (Math.atan(Math.exp(north)) * 360) / Math.PI - 90;
const wrap = (longitude: number) => ((((longitude + 180) % 360) + 360) % 360) - 180;

export default class MapView extends Component<MapViewProps> {
  centre: LatLng = { latitude: 0, longitude: 0 };
  /** In dp to a radian of longitude. */
  scale = 1;

  get zoom() {
    return Math.log2((this.scale * 2 * Math.PI) / 256);
  }

  componentDidMount() {
    this.fit(this.props.initialRegion!);
  }

  project({ latitude, longitude }: LatLng): Spot {
    return {
      x: SCREEN.width / 2 + toRadians(wrap(longitude - this.centre.longitude)) * this.scale,
      y: SCREEN.height / 2 - (stretch(latitude) - stretch(this.centre.latitude)) * this.scale,
    };
  }

  /** A leg runs from longitude to longitude as given, so one from 179 to −179 goes round the world. */
  projectLine(line: LatLng[]): Spot[] {
    const { x } = this.project(line[0]);
    return line.map((corner) => ({
      x: x + toRadians(corner.longitude - line[0].longitude) * this.scale,
      y: this.project(corner).y,
    }));
  }

  unproject({ x, y }: Spot): LatLng {
    return {
      latitude: unstretch(stretch(this.centre.latitude) - (y - SCREEN.height / 2) / this.scale),
      longitude: wrap(this.centre.longitude + ((x - SCREEN.width / 2) / this.scale / Math.PI) * 180),
    };
  }

  region(): Region {
    const { top = 0, bottom = 0 } = this.props.mapPadding ?? {};
    const northWest = this.unproject({ x: 0, y: top });
    const southEast = this.unproject({ x: SCREEN.width, y: SCREEN.height - bottom });
    const latitudeDelta = northWest.latitude - southEast.latitude;
    const eastLessWest = southEast.longitude - northWest.longitude;
    return Platform.OS === 'android'
      ? {
          latitude: (northWest.latitude + southEast.latitude) / 2,
          longitude: this.centre.longitude,
          latitudeDelta,
          longitudeDelta: eastLessWest,
        }
      : { ...this.centre, latitudeDelta, longitudeDelta: (eastLessWest + 360) % 360 };
  }

  private fit({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
    const height = stretch(latitude + latitudeDelta / 2) - stretch(latitude - latitudeDelta / 2);
    this.centre = { latitude, longitude: wrap(longitude) };
    this.scale = Math.min(SCREEN.width / toRadians(longitudeDelta), SCREEN.height / height);
  }

  animateToRegion(region: Region) {
    this.fit(region);
    queueMicrotask(() => this.props.onRegionChangeComplete?.(this.region(), { isGesture: false }));
  }

  /** The user's fingers move the map. */
  gestureTo(centre: LatLng, zoom: number) {
    this.centre = centre;
    this.scale = (256 * 2 ** zoom) / (2 * Math.PI);
    this.props.onRegionChange?.(this.region(), { isGesture: true });
    this.props.onRegionChangeComplete?.(this.region(), { isGesture: true });
  }

  render() {
    return createElement('NativeMap', { ...this.props, view: this });
  }
}

export function Marker(props: { children: ReactNode }) {
  return createElement('NativeMarker', props);
}

let overlaysAdded = 0;

/** Apple's map ignores `zIndex`: a line that is new or has changed goes on top of all the others. */
export function Polyline(props: MapPolylineProps) {
  const [stacking] = useState(() => new Map<'level', number>());
  const shape = JSON.stringify(props);
  useLayoutEffect(() => {
    stacking.set('level', Platform.OS === 'ios' ? ++overlaysAdded : (props.zIndex ?? 0));
  }, [props.zIndex, shape, stacking]);
  return createElement('NativePolyline', { ...props, level: () => stacking.get('level') });
}
