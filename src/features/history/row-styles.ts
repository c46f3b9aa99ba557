import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';

const TILE_SIZE = 44;

/** The layout that calculation rows, unreadable rows and loading placeholders share. */
export const useRowStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 72,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  mutedTile: { backgroundColor: colors.grid },
  textColumn: { flex: 1 },
}));
