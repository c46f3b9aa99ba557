import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ParameterName } from '@/math/functions/trig-function';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type ValidatedInputs } from '@/math/input/validate-inputs';
import { areOptionsOpenAtom, hasOptionInEffect } from '@/state/calculator-atoms';
import { Screen } from '@/ui/screen';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme/metrics';
import { PaneWidthContext, useSafeAreaWidth } from '@/ui/use-column-width';

import { ControlPanel } from './control-panel';
import { ExploreHeader } from './explore-header';
import { createExploreState, stopPlayback } from './explore-state';
import { ExploreAtomContext } from './explore-store';
import { PlotCard } from './plot-card';
import { Readout } from './readout';

const MAX_SIDE_PANEL_WIDTH = 288;
const MAX_SIDE_PANEL_WIDTH_RATIO = 0.46;
/** A lower window omits the equation in portrait, and cannot fit the readout above four sliders in landscape. */
const MIN_REGULAR_HEIGHT = 600;
/** The sliders scroll rather than leave the plots and the readout less than these heights. */
const MIN_HEIGHT = { plots: 148, readout: 84 };

interface ExploreContentProps {
  inputs: CalculatorInputs;
  validatedInputs: ValidatedInputs;
}

/** The plots are outside every scroll view, so their gestures never compete with scrolling. */
export function ExploreContent({ inputs, validatedInputs }: ExploreContentProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const safeAreaWidth = useSafeAreaWidth();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [stateAtom] = useState(() => atom(createExploreState(inputs, validatedInputs)));
  const updateState = useSetAtom(stateAtom);
  const hasShiftSliders = useAtomValue(areOptionsOpenAtom) || hasOptionInEffect(inputs);
  const [parameterNames] = useState<ParameterName[]>(hasShiftSliders ? ['a', 'b', 'c', 'd'] : ['a', 'b']);
  const isLandscape = width > height;
  const isCompactHeight = height < MIN_REGULAR_HEIGHT;
  const minPlotPaneHeight = MIN_HEIGHT.plots + MIN_HEIGHT.readout * fontScale;
  const sidePanelWidth = Math.min(MAX_SIDE_PANEL_WIDTH, MAX_SIDE_PANEL_WIDTH_RATIO * safeAreaWidth);
  const plotPaneWidth = safeAreaWidth - 2 * SPACING.lg - SPACING.sm - sidePanelWidth;
  const isReadoutInSidePanel = isLandscape && (!isCompactHeight || !parameterNames.includes('c'));

  return (
    <ExploreAtomContext value={stateAtom}>
      <Screen>
        <ExploreHeader />
        <View
          onTouchStart={() => updateState(stopPlayback)}
          style={[styles.body, isLandscape ? styles.landscapeBody : styles.portraitBody, { paddingBottom }]}
        >
          <View
            style={[styles.plotPane, isLandscape ? { width: plotPaneWidth } : { height: minPlotPaneHeight }]}
          >
            <PaneWidthContext value={isLandscape ? plotPaneWidth + 2 * SPACING.lg : null}>
              {!isReadoutInSidePanel && <Readout showsEquation={isLandscape || !isCompactHeight} />}
              <PlotCard fn={inputs.fn} angleUnit={inputs.angleUnit} />
            </PaneWidthContext>
          </View>
          <View style={[styles.controlPane, isLandscape && { width: sidePanelWidth }]}>
            {isReadoutInSidePanel && (
              <PaneWidthContext value={sidePanelWidth + 2 * SPACING.lg}>
                <Readout showsEquation />
              </PaneWidthContext>
            )}
            <ControlPanel parameterNames={parameterNames} fillsHeight={isLandscape && isCompactHeight} />
          </View>
        </View>
      </Screen>
    </ExploreAtomContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  portraitBody: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  landscapeBody: { flexDirection: 'row' },
  plotPane: { flexGrow: 1 },
  controlPane: { flexShrink: 1, gap: SPACING.sm },
});
