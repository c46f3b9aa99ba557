import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { buildFunctionEquation } from '@/math/functions/function-expression';
import { findInverseZero } from '@/math/plot/trace';
import { AppText } from '@/ui/app-text';
import { Formula } from '@/ui/formula/formula';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { playSelectionHaptic } from '@/ui/haptics';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useColumnWidth } from '@/ui/use-column-width';

import { buildReadout, getPointName } from './describe-trace';
import { useExploreValue } from './explore-store';

/** The height of a stacked fraction. The row reserves it, so that the plots do not resize during a trace. */
const VALUE_ROW_HEIGHT = 64;
/** The room that the name of a point needs beside its value. A pole also has the words "is undefined". */
const NAME_WIDTH = { pole: 170, other: 136 };

/** A larger name would break inside a word. */
const MAX_NAME_FONT_SCALE = 1.5;

function Equation(): ReactElement {
  const equation = buildFunctionEquation(useExploreValue('trigFunction'));
  return <InlineFormula expression={equation} color="textMuted" numberOfLines={0} />;
}

function TracedPoint(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const trigFunction = useExploreValue('trigFunction');
  const trace = useExploreValue('trace');
  const readout = buildReadout(trigFunction, trace);
  const name = getPointName(t, trigFunction, trace);
  const isPole = trace.evaluation.kind === 'pole';
  const nameWidth = name === null ? 0 : NAME_WIDTH[isPole ? 'pole' : 'other'];
  const maxWidth = useColumnWidth() - 2 * SPACING.xs - nameWidth;
  const hasSnapped = useExploreValue('traceSource') === 'drag' && name !== null;

  useEffect(() => {
    if (hasSnapped) playSelectionHaptic();
  }, [hasSnapped, trace]);

  return (
    <View style={[styles.valueRow, { minHeight: VALUE_ROW_HEIGHT * fontScale }]}>
      {findInverseZero(trace) ? (
        // The nested fractions of a zero such as arcsin(1/3)/2 would not fit the row if they were stacked.
        <InlineFormula expression={readout} size="medium" numberOfLines={0} style={styles.inlineValue} />
      ) : (
        <Formula expression={readout} size="large" maxWidth={maxWidth} isSingleLine />
      )}
      {isPole && (
        <AppText variant="heading" color="accent">
          {t('explore.isUndefined')}
        </AppText>
      )}
      {name !== null && (
        <View style={styles.chip}>
          <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {name}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The function, and the value and name of the traced point. */
export function Readout({ showsEquation }: { showsEquation: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="readout" style={styles.readout}>
      {showsEquation && <Equation />}
      <TracedPoint />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  readout: { paddingHorizontal: SPACING.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  inlineValue: { flex: 1, minWidth: 0 },
  chip: {
    flexShrink: 1,
    marginLeft: 'auto',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
}));
