import { type ComponentType, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/ui/theme/metrics';

import { CALCULATE_BUTTON_CLEARANCE } from './calculate-button';
import { CalculatorHeader } from './calculator-header';
import { ExplanationCard } from './explanation-card';
import { CalculatorForm } from './form/calculator-form';
import { FormScrollView } from './form/form-scroll-view';
import { KeypadPanel } from './keypad/keypad-panel';
import { CurvePreview } from './preview/curve-preview';
import { FormulaPreview } from './preview/formula-preview';
import { type Arrangement, useCalculatorLayout } from './use-calculator-layout';

/** The curve's card starts behind the formula's rounded corners, so that the two look like one card. */
const CARD_OVERLAP = RADIUS.card;

/** Fits the form with its options open. */
const TABLET_PANES_HEIGHT = 430;

interface ArrangementProps {
  isKeypadOpen: boolean;
}

/** The formula stays outside the scroll view, so it is visible above whichever field is being edited. */
function PortraitArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { curveHeight } = useCalculatorLayout();
  return (
    <>
      <CalculatorHeader />
      <FormulaPreview style={styles.formula} />
      <FormScrollView
        topOverlap={CARD_OVERLAP}
        contentStyle={[styles.column, !isKeypadOpen && styles.buttonClearance]}
      >
        <CurvePreview style={[styles.joinedCurve, { height: CARD_OVERLAP + curveHeight }]} />
        <CalculatorForm />
        {!isKeypadOpen && <ExplanationCard />}
      </FormScrollView>
      <KeypadPanel isOpen={isKeypadOpen} />
    </>
  );
}

function LandscapeArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { keypadPaneWidth } = useCalculatorLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panes, styles.flexible]}>
      <View style={[styles.flexible, isKeypadOpen && { paddingBottom: insets.bottom }]}>
        <CalculatorHeader />
        <FormulaPreview style={styles.formula} />
        <FormScrollView topOverlap={CARD_OVERLAP} contentStyle={[styles.column, styles.landscapeForm]}>
          <CalculatorForm />
          <ExplanationCard />
        </FormScrollView>
      </View>
      <View style={{ width: keypadPaneWidth }}>
        <CurvePreview style={styles.landscapeCurve} />
        <KeypadPanel isOpen={isKeypadOpen} />
      </View>
    </View>
  );
}

function TabletArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { keypadPaneWidth } = useCalculatorLayout();
  return (
    <>
      <CalculatorHeader />
      <FormulaPreview style={styles.formula} />
      <CurvePreview style={[styles.joinedCurve, styles.tabletCurve]} />
      <View style={[styles.panes, styles.tabletPanes]}>
        <View style={styles.flexible}>
          <FormScrollView topOverlap={0} contentStyle={styles.column}>
            <CalculatorForm />
          </FormScrollView>
        </View>
        <View style={{ width: keypadPaneWidth }}>
          <ScrollView contentContainerStyle={styles.tabletExplanation}>
            <ExplanationCard />
          </ScrollView>
          <KeypadPanel isOpen={isKeypadOpen} />
        </View>
      </View>
    </>
  );
}

export const COMPONENT_BY_ARRANGEMENT: Record<Arrangement, ComponentType<ArrangementProps>> = {
  portrait: PortraitArrangement,
  landscape: LandscapeArrangement,
  tablet: TabletArrangement,
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  panes: { flexDirection: 'row' },
  column: { paddingHorizontal: SPACING.lg },
  buttonClearance: { paddingBottom: CALCULATE_BUTTON_CLEARANCE },
  formula: { zIndex: 1, marginHorizontal: SPACING.lg },
  joinedCurve: { paddingTop: CARD_OVERLAP, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  landscapeForm: { paddingTop: CARD_OVERLAP, paddingBottom: SPACING.md },
  landscapeCurve: { flex: 1, marginVertical: SPACING.sm },
  tabletCurve: { flex: 1, marginTop: -CARD_OVERLAP, marginHorizontal: SPACING.lg },
  tabletPanes: { height: TABLET_PANES_HEIGHT, paddingRight: SPACING.lg },
  tabletExplanation: { paddingVertical: SPACING.md },
});
