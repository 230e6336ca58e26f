import { PATH_UNITS, screenPath } from '@route-map/core';
import { useRef, type ReactElement } from 'react';
import type { MapLinesProps } from './props';
import { useEveryFrame } from './useEveryFrame.web';

export function MapLines({ lines, strokes, layer, testID }: MapLinesProps): ReactElement {
  const group = useRef<SVGGElement>(null);
  useEveryFrame((viewport) => {
    const path = screenPath(lines, viewport);
    for (const stroke of group.current!.children) stroke.setAttribute('d', path);
  });
  return (
    <svg
      aria-hidden
      data-testid={testID}
      width="100%"
      height="100%"
      style={{ position: 'absolute', zIndex: layer }}
    >
      <g
        ref={group}
        transform={`scale(${1 / PATH_UNITS})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {strokes.map(({ color, width }) => (
          <path key={color} stroke={color} strokeWidth={width * PATH_UNITS} />
        ))}
      </g>
    </svg>
  );
}
