/** Artwork is square, and drawn on a grid of `ARTWORK_GRID_SIZE` units. */
export interface ArtworkProps {
  size: number;
}

export const ARTWORK_GRID_SIZE = 280;
export const ARTWORK_VIEW_BOX = `0 0 ${ARTWORK_GRID_SIZE} ${ARTWORK_GRID_SIZE}`;
