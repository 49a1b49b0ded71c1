import { useLayout } from '../useLayout.js';

const WIDEST = 440;
const TWO_COLUMNS_FROM = 600;

/** The width of the desk where it shares the screen, or null where it has it all. */
export function useDeskWidth() {
  const { width, isWide, isShort } = useLayout();
  return isWide || (isShort && width >= TWO_COLUMNS_FROM)
    ? Math.min(WIDEST, Math.round(width / 2))
    : null;
}
