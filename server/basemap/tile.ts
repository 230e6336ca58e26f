export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The closest zoom at which world tiles are cut. Like every zoom in this folder, it counts 512-pixel tiles. */
export const WORLD_MAX_ZOOM = 10;
