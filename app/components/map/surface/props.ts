import type { LatLng } from '@route-map/core';
import type { ReactNode } from 'react';

export const GLIDE_MS = 300;

/** Draws its lines and pins, reports taps, and keeps the surrounding `MapCamera` informed. Nothing more. */
export interface MapSurfaceProps {
  onTap: (place: LatLng) => void;
  children: ReactNode;
}

export interface MapLinesProps {
  lines: readonly (readonly LatLng[])[];
  /** Drawn in order, each over the one before. */
  strokes: readonly { color: string; width: number }[];
  layer: number;
  /** What these lines lie on. Apple's map has no layers, and puts a line that changes over all the others. */
  over?: object;
  testID: string;
}

export interface MapPinProps {
  at: LatLng;
  /** The part of the content that sits on the place. */
  anchor?: 'centre' | 'bottom';
  layer: number;
  /** Changes whenever the content does: Android keeps a bitmap of it, which would go stale. */
  look?: string;
  label?: string;
  testID?: string;
  /** A tap may arrive here, at the surface's `onTap`, or at both in either order. Where it fell is given if known. */
  onPress?: (touched?: LatLng) => void;
  onDragEnd?: (place: LatLng) => void;
  children: ReactNode;
}
