import { DAYS_PER_WEEK } from '../../lib/monthLayout';

export const WEEK_HEIGHT = 70;
export const WEEK_NUMBER_WIDTH = 32;
export const DAY_NUMBER_HEIGHT = 44;
export const DAY_MARKER_SIZE = 32;
export const BAR_HEIGHT = 22;
/** The grid has fixed row heights, so its text grows less than other text. */
export const MAX_GRID_FONT_SCALE = 1.25;

export const END_MARGIN = 10;

export function getColumnWidth(gridWidth: number): number {
  return (gridWidth - WEEK_NUMBER_WIDTH - END_MARGIN) / DAYS_PER_WEEK;
}
