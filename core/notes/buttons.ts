import { boxesOverlap, type Box, type Dimensions } from '../geo/projection.ts';

const SIZE = 54;
const GAP = 10;
const MARGIN = 12;

/**
 * Round buttons make way for notes. They stack at the lower right, as low as the notes there allow; failing
 * that they line up along the foot of the band between the notes. The first button is the lowest or rightmost.
 */
export function placeButtons(
  count: number,
  area: Dimensions,
  band: Box,
  notes: Box[],
): { buttons: Box[]; clear: Box } {
  if (count === 0) return { buttons: [], clear: band };
  const x = area.width - MARGIN - SIZE;
  const lineUp = (floor: number, step: { x: number; y: number }): Box[] =>
    Array.from({ length: count }, (_, index) => ({
      x: x - index * step.x,
      y: floor - GAP - SIZE - index * step.y,
      width: SIZE,
      height: SIZE,
    }));
  const hasRoom = (buttons: Box[]): boolean =>
    buttons.every((button) => button.y >= 0 && !notes.some((note) => boxesOverlap(note, button)));

  const lowerNotesAtRight = notes.filter((note) => note.y > band.y && note.x + note.width > x);
  const column = lineUp(Math.min(area.height, ...lowerNotesAtRight.map(({ y }) => y)), {
    x: 0,
    y: SIZE + GAP,
  });
  if (hasRoom(column)) {
    const reachesBand = column.some((button) => boxesOverlap(button, band));
    return { buttons: column, clear: reachesBand ? { ...band, width: x } : band };
  }
  const row = lineUp(band.y + band.height, { x: SIZE + GAP, y: 0 });
  if (band.height < SIZE + GAP) return { buttons: [], clear: band };
  return { buttons: row, clear: { ...band, height: band.height - SIZE - GAP } };
}
