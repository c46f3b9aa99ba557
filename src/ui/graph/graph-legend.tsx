import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { FUNCTION_TABLE, type FunctionName } from '@/math/functions/function-table';
import { type GraphLayout } from '@/math/plot/graph-layout';

import { ExtremumDots, OffScaleArrow, PointDot, ZeroDots } from './plot-markers';
import { DASHED_STROKE, GUIDE_STROKE, MIDLINE_STROKE, PERIOD_BAND_OPACITY } from './plot-style';
import { AppText } from '../app-text';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme-context';

const SYMBOL_SIZE = { width: 16, height: 16 };
const SYMBOL_CENTER = { x: 8, y: 8 };
const HORIZONTAL_LINE = 'M1 8H16';
const VERTICAL_LINE = 'M8 1V15';

function LegendItem({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.item}>
      <Svg {...SYMBOL_SIZE}>{children}</Svg>
      <AppText variant="captionMedium" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** Names the symbols that occur in `layout`. The graph's description covers them for screen readers. */
export function GraphLegend({ layout, fn }: { layout: GraphLayout; fn: FunctionName }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const markerKind = layout.marker?.kind;
  const { reciprocalOf } = FUNCTION_TABLE[fn];
  return (
    <View aria-hidden style={styles.legend}>
      {markerKind === 'point' && (
        <LegendItem text={t('graph.legend.point')}>
          <PointDot center={SYMBOL_CENTER} />
        </LegendItem>
      )}
      {(markerKind === 'above' || markerKind === 'below') && (
        <LegendItem text={t(`graph.legend.${markerKind}`)}>
          <OffScaleArrow center={SYMBOL_CENTER} side={markerKind} />
        </LegendItem>
      )}
      {layout.periodBand && (
        <LegendItem text={t('graph.legend.period')}>
          <Rect
            x={2}
            y={2}
            width={12}
            height={12}
            rx={3}
            fill={colors.accent}
            fillOpacity={2 * PERIOD_BAND_OPACITY}
          />
        </LegendItem>
      )}
      {layout.zeros.length > 0 && (
        <LegendItem text={t('graph.legend.zeros')}>
          <ZeroDots centers={[SYMBOL_CENTER]} />
        </LegendItem>
      )}
      {layout.extrema.length > 0 && (
        <LegendItem text={t('graph.legend.extrema')}>
          <ExtremumDots centers={[SYMBOL_CENTER]} />
        </LegendItem>
      )}
      {layout.poleXs.length > 0 && (
        <LegendItem text={t('graph.legend.poles')}>
          <Path d={VERTICAL_LINE} stroke={colors.textMuted} {...DASHED_STROKE} />
        </LegendItem>
      )}
      {layout.midlineY !== null && (
        <LegendItem text={t('graph.legend.midline')}>
          <Path d={HORIZONTAL_LINE} stroke={colors.accent} {...MIDLINE_STROKE} />
        </LegendItem>
      )}
      {reciprocalOf && (
        <LegendItem text={t('graph.legend.reciprocal', { fn: t(`common.functionNames.${reciprocalOf}`) })}>
          <Path d={HORIZONTAL_LINE} stroke={colors.textMuted} {...GUIDE_STROKE} />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
