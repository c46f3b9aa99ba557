import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ParameterName } from '@/math/functions/trig-function';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type ValidatedInputs } from '@/math/input/validate-inputs';
import { areOptionsOpenAtom, hasOptionInEffect } from '@/state/calculator-atoms';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme/metrics';
import { PaneWidthContext, useSafeAreaWidth } from '@/ui/use-column-width';

import { ControlPanel } from './control-panel';
import { createExploreState, stopPlayback } from './explore-state';
import { ExploreAtomContext } from './explore-store';
import { PlayButton } from './play-button';
import { PlotCard } from './plot-card';
import { Readout } from './readout';

const SIDE_PANEL_WIDTH = 272;
const MIN_PLOT_PANE_WIDTH = 320;
/** A lower window puts the circle beside the graph in landscape, and omits the equation in portrait. */
const MIN_REGULAR_HEIGHT = 600;
/** The sliders scroll rather than leave the plots and the readout less than these heights. */
const MIN_HEIGHT = { plots: 220, readout: 84 };

interface ExploreContentProps {
  inputs: CalculatorInputs;
  validatedInputs: ValidatedInputs;
}

/** The plots are outside every scroll view, so their gestures never compete with scrolling. */
export function ExploreContent({ inputs, validatedInputs }: ExploreContentProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const safeAreaWidth = useSafeAreaWidth();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [stateAtom] = useState(() => atom(createExploreState(inputs, validatedInputs)));
  const updateState = useSetAtom(stateAtom);
  const hasShiftSliders = useAtomValue(areOptionsOpenAtom) || hasOptionInEffect(inputs);
  const [parameterNames] = useState<ParameterName[]>(hasShiftSliders ? ['a', 'b', 'c', 'd'] : ['a', 'b']);
  const isLandscape = width > height;
  const isLow = height < MIN_REGULAR_HEIGHT;
  const plotPaneBasis = isLandscape ? MIN_PLOT_PANE_WIDTH : MIN_HEIGHT.plots + MIN_HEIGHT.readout * fontScale;

  return (
    <ExploreAtomContext value={stateAtom}>
      <Screen>
        <ScreenHeader title={t('explore.title')} leadingButton="back">
          <PlayButton />
        </ScreenHeader>
        <View
          onTouchStart={() => updateState(stopPlayback)}
          style={[styles.body, isLandscape ? styles.landscapeBody : styles.portraitBody, { paddingBottom }]}
        >
          <PaneWidthContext value={isLandscape ? safeAreaWidth - SIDE_PANEL_WIDTH - SPACING.sm : null}>
            <View style={[styles.plotPane, { flexBasis: plotPaneBasis }]}>
              <Readout showsEquation={isLandscape || !isLow} />
              <PlotCard fn={inputs.fn} angleUnit={inputs.angleUnit} isSideBySide={isLandscape && isLow} />
            </View>
          </PaneWidthContext>
          <View style={[styles.controlPane, isLandscape && styles.sidePanel]}>
            <ControlPanel parameterNames={parameterNames} />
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
  sidePanel: { width: SIDE_PANEL_WIDTH },
});
