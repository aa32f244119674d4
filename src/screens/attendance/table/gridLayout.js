// Sizes of the attendance grid.
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';

export const CELL_SIZE = TOUCH_TARGET_SIZE;
export const ROW_HEIGHT = CELL_SIZE + 1;
export const TOTAL_WIDTH = 54;
const MIN_NAME_WIDTH = 96;

/** Fits whole day columns into `viewportWidth`, and gives the remainder to the names. */
export function calculateGridLayout(viewportWidth, columnCount) {
    const visibleColumnCount = Math.min(
        columnCount,
        Math.floor((viewportWidth - MIN_NAME_WIDTH - TOTAL_WIDTH) / CELL_SIZE),
    );
    const nameWidth = viewportWidth - TOTAL_WIDTH - visibleColumnCount * CELL_SIZE;
    return {
        visibleColumnCount,
        nameWidth,
        contentWidth: nameWidth + columnCount * CELL_SIZE + TOTAL_WIDTH,
    };
}
