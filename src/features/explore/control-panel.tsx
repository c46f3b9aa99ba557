import { useStore } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { type ParameterName } from '@/math/functions/trig-function';
import { type Trace } from '@/math/plot/trace';
import { useSubmitCalculation } from '@/state/use-submit-calculation';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { createCalculationInputs } from './calculation-inputs';
import { useExploreAtom, useExploreValue, useUpdateExploreState } from './explore-store';
import { returnToStart } from './move-trace';
import { SliderCard } from './slider-card';

interface ControlPanelProps {
  parameterNames: ParameterName[];
  /** The slider card takes the remaining height of the parent. */
  fillsHeight: boolean;
}

/** Stays until the point moves away from `rejectedTrace`. */
function RejectionNotice({ rejectedTrace }: { rejectedTrace: Trace }): ReactElement | null {
  const { t } = useTranslation();
  const updateState = useUpdateExploreState();
  if (useExploreValue('trace') !== rejectedTrace) return null;
  const action = { label: t('explore.resetPoint'), onPress: () => updateState(returnToStart) };
  return <Notice severity="error" message={t('explore.unsupportedX')} action={action} />;
}

/** The sliders scroll within a height that does not depend on their sentence, so the plots keep their size. */
export function ControlPanel({ parameterNames, fillsHeight }: ControlPanelProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const store = useStore();
  const stateAtom = useExploreAtom();
  const submitCalculation = useSubmitCalculation();
  const [rejectedTrace, setRejectedTrace] = useState<Trace | null>(null);
  const sentenceLineCount = 1 + parameterNames.length / 2;
  const sentenceHeight = sentenceLineCount * TEXT_VARIANTS.caption.lineHeight * fontScale;
  const height = parameterNames.length * MIN_TOUCH_TARGET + sentenceHeight + SPACING.lg;

  function submitCurrentValues(): void {
    const state = store.get(stateAtom);
    const inputs = createCalculationInputs(state);
    if (inputs) submitCalculation(inputs);
    else setRejectedTrace(state.trace);
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={[styles.sliders, { height, flexGrow: fillsHeight ? 1 : 0 }]}
        contentContainerStyle={styles.sliderContent}
      >
        <SliderCard parameterNames={parameterNames} />
      </ScrollView>
      {rejectedTrace && <RejectionNotice rejectedTrace={rejectedTrace} />}
      <Button label={t('explore.calculate')} onPress={submitCurrentValues} />
    </>
  );
}

const styles = StyleSheet.create({
  sliders: { flexShrink: 1, borderRadius: RADIUS.card },
  sliderContent: { flexGrow: 1 },
});
