import { DATING_LIMITS } from '@pinfolk/common/schemas/dating';
import { clamp } from 'react-native-reanimated';
import { space } from '../../../constants/theme';

const COLUMN_COUNT = 3;
const ROW_COUNT = DATING_LIMITS.photoCount / COLUMN_COUNT;
const CELL_ASPECT_RATIO = 3 / 4;
const GAP = space.sm;

/** Returns the geometry of a photo grid that is `gridWidth` points wide. */
export function createPhotoGrid(gridWidth) {
  const columnPitch = (gridWidth + GAP) / COLUMN_COUNT;
  const rowPitch = columnPitch / CELL_ASPECT_RATIO;

  const getCellFrame = (index) => ({
    left: (index % COLUMN_COUNT) * columnPitch,
    top: Math.floor(index / COLUMN_COUNT) * rowPitch,
    width: columnPitch - GAP,
    height: rowPitch - GAP,
  });

  /** Returns the index of the cell nearest to where a drag from cell `index` ended. */
  function getDropIndex(index, { translationX, translationY }) {
    const { left, top } = getCellFrame(index);
    const column = clamp(Math.round((left + translationX) / columnPitch), 0, COLUMN_COUNT - 1);
    const row = clamp(Math.round((top + translationY) / rowPitch), 0, ROW_COUNT - 1);
    return row * COLUMN_COUNT + column;
  }

  return { height: ROW_COUNT * rowPitch - GAP, getCellFrame, getDropIndex };
}
