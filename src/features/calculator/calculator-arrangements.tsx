import { type ComponentType, memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/ui/card';
import { SPACING } from '@/ui/theme/metrics';

import { CALCULATE_BUTTON_CLEARANCE } from './calculate-button';
import { CalculatorHeader } from './calculator-header';
import { ExplanationCard } from './explanation-card';
import { CalculatorForm } from './form/calculator-form';
import { FormScrollView } from './form/form-scroll-view';
import { KeypadPanel } from './keypad/keypad-panel';
import { CurvePreview } from './preview/curve-preview';
import { FormulaPreview } from './preview/formula-preview';
import { type Arrangement, useCalculatorLayout } from './use-calculator-layout';

interface ArrangementProps {
  isKeypadOpen: boolean;
}

/** The preview stays outside the scroll view, so it is visible above whichever field is being edited. */
function PreviewCard({ showsCurve }: { showsCurve: boolean }): ReactElement {
  const { curveHeight } = useCalculatorLayout();
  return (
    <Card style={styles.previewCard}>
      <FormulaPreview />
      {showsCurve && (
        <View style={{ height: curveHeight }}>
          <CurvePreview />
        </View>
      )}
    </Card>
  );
}

function PortraitArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { canShowCurveWithKeypad } = useCalculatorLayout();
  return (
    <>
      <CalculatorHeader />
      <PreviewCard showsCurve={canShowCurveWithKeypad || !isKeypadOpen} />
      <FormScrollView>
        <CalculatorForm />
        {!isKeypadOpen && (
          <View style={styles.buttonClearance}>
            <ExplanationCard />
          </View>
        )}
      </FormScrollView>
      <KeypadPanel isOpen={isKeypadOpen} />
    </>
  );
}

function LandscapeArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { keypadPaneWidth } = useCalculatorLayout();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const heightAboveButton = safeHeight - CALCULATE_BUTTON_CLEARANCE - 2 * SPACING.sm;
  return (
    <View style={styles.panes}>
      <View style={[styles.flexible, isKeypadOpen && { paddingBottom: insets.bottom }]}>
        <CalculatorHeader />
        <PreviewCard showsCurve={false} />
        <FormScrollView>
          <CalculatorForm />
          <ExplanationCard />
        </FormScrollView>
      </View>
      <View style={[styles.keypadPane, { width: keypadPaneWidth }]}>
        <Card style={[styles.landscapeCurve, { maxHeight: heightAboveButton }]}>
          <CurvePreview />
        </Card>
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
      <PreviewCard showsCurve />
      <View style={[styles.panes, styles.tabletPanes]}>
        <View style={styles.flexible}>
          <FormScrollView>
            <CalculatorForm />
          </FormScrollView>
        </View>
        <View style={[styles.keypadPane, { width: keypadPaneWidth }]}>
          <ScrollView>
            <ExplanationCard />
          </ScrollView>
          <KeypadPanel isOpen={isKeypadOpen} />
        </View>
      </View>
    </>
  );
}

const COMPONENT_BY_ARRANGEMENT: Record<Arrangement, ComponentType<ArrangementProps>> = {
  portrait: PortraitArrangement,
  landscape: LandscapeArrangement,
  tablet: TabletArrangement,
};

/** Memoized, because the router renders the screen again whenever it gains or loses the focus. */
export const ArrangedContent = memo(function ArrangedContent({
  isKeypadOpen,
}: ArrangementProps): ReactElement {
  const ArrangementComponent = COMPONENT_BY_ARRANGEMENT[useCalculatorLayout().arrangement];
  return <ArrangementComponent isKeypadOpen={isKeypadOpen} />;
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  keypadPane: { overflow: 'hidden' },
  previewCard: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  buttonClearance: { paddingBottom: CALCULATE_BUTTON_CLEARANCE },
  landscapeCurve: { flex: 1, marginVertical: SPACING.sm },
  tabletPanes: { paddingRight: SPACING.lg },
});
