import { fromScreen, screenProjection, shiftByPixels, type Pixel, type Viewport } from '@route-map/core';
import { useRef, type CSSProperties, type MouseEvent, type PointerEvent, type ReactElement } from 'react';
import { useMapCamera } from '../../../contexts/MapCameraContext';
import type { MapPinProps } from './props';
import { useEveryFrame } from './useEveryFrame.web';

const DRAG_STARTS_AT = 6;

const BARE: CSSProperties = {
  position: 'absolute',
  display: 'flex',
  width: 'max-content',
  userSelect: 'none',
};
// Only a draggable pin takes the pointer. Other taps fall through to the map, and core decides what they hit.
const DRAGGABLE: CSSProperties = { ...BARE, pointerEvents: 'auto', touchAction: 'none', cursor: 'grab' };

export function MapPin({
  at,
  anchor = 'centre',
  layer,
  label,
  testID,
  onPress,
  onDragEnd,
  children,
}: MapPinProps): ReactElement {
  const { live } = useMapCamera();
  const element = useRef<HTMLDivElement>(null);
  const grip = useRef<{ start: Pixel; offset: Pixel | null } | null>(null);
  const wasDragged = useRef(false);

  const place = (viewport: Viewport): void => {
    const { x, y } = screenProjection(viewport)(at);
    const offset = grip.current?.offset ?? { x: 0, y: 0 };
    const lift = anchor === 'bottom' ? 100 : 50;
    element.current!.style.transform = `translate(${x + offset.x}px, ${y + offset.y}px) translate(-50%, -${lift}%)`;
  };
  useEveryFrame(place);

  const release = (): void => {
    grip.current = null;
    place(live.getState());
  };
  const press = ({ detail, clientX: x, clientY: y }: MouseEvent): void => {
    if (detail === 0) onPress?.();
    else if (!wasDragged.current) onPress?.(fromScreen({ x, y }, live.getState()));
  };
  const dragging = onDragEnd && {
    onPointerDown({ clientX, clientY, pointerId, currentTarget }: PointerEvent): void {
      currentTarget.setPointerCapture(pointerId);
      grip.current = { start: { x: clientX, y: clientY }, offset: null };
      wasDragged.current = false;
    },
    onPointerMove({ clientX, clientY }: PointerEvent): void {
      if (!grip.current) return;
      const offset = { x: clientX - grip.current.start.x, y: clientY - grip.current.start.y };
      wasDragged.current ||= Math.hypot(offset.x, offset.y) >= DRAG_STARTS_AT;
      if (wasDragged.current) grip.current.offset = offset;
      place(live.getState());
    },
    onPointerUp(): void {
      const offset = grip.current?.offset;
      release();
      if (offset) onDragEnd(shiftByPixels(at, offset, live.getState().camera.zoom));
    },
    onPointerCancel: release,
  };

  return (
    <div
      ref={element}
      data-testid={testID}
      role={label && (onPress ? 'button' : 'img')}
      aria-label={label}
      tabIndex={onDragEnd ? 0 : onPress && -1}
      style={{ ...(onDragEnd ? DRAGGABLE : BARE), zIndex: layer }}
      onClick={press}
      onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onPress?.()}
      {...dragging}
    >
      {children}
    </div>
  );
}
