import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '@/ui/card';
import { ScreenScrollView } from '@/ui/screen';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/ui/theme/metrics';

import { useRowStyles } from './row-styles';

/** A load that finishes within this time shows no placeholder, which would only flicker. */
const PLACEHOLDER_DELAY_MS = 200;

const FORMULA_BAR_WIDTHS = ['48%', '32%', '56%', '40%', '52%', '36%'] as const;

/** The outline of the sort control and the rows, shown while the first page loads. */
export function HistoryPlaceholder(): ReactElement | null {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasDelayElapsed) return null;
  return (
    <ScreenScrollView scrollEnabled={false}>
      <View style={styles.sortControl} />
      <ListCard accessible role="progressbar" aria-label={t('history.loading')}>
        {FORMULA_BAR_WIDTHS.map((width) => (
          <View key={width} style={rowStyles.row}>
            <View style={[rowStyles.tile, rowStyles.mutedTile]} />
            <View style={rowStyles.textColumn}>
              <View style={[styles.bar, { width }]} />
              <View style={styles.bar} />
            </View>
          </View>
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  sortControl: { height: MIN_TOUCH_TARGET, borderRadius: RADIUS.control, backgroundColor: colors.track },
  bar: {
    width: '72%',
    height: SPACING.md,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.grid,
  },
}));
