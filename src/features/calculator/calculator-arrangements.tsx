import { useAtomValue } from 'jotai';
import { type ComponentType, memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { areOptionsOpenAtom } from '@/state/calculator-atoms';
import { Card } from '@/ui/card';
import { SPACING } from '@/ui/theme/metrics';

import { CalculatorHeader } from './calculator-header';
import { visibleErrorsAtom } from './editing/field-atoms';
import { ExplanationCard } from './explanation-card';
import { CalculatorForm } from './form/calculator-form';
import { FormFooter } from './form/form-footer';
import { FormScrollView } from './form/form-scroll-view';
import { KeypadPanel } from './keypad/keypad-panel';
import { CurvePreview } from './preview/curve-preview';
import { FormulaPreview } from './preview/formula-preview';
import { type Arrangement, BUTTON_BOTTOM_OFFSET, useCalculatorLayout } from './use-calculator-layout';

/** With less height above the check mark, the explanation is beside it instead of behind it. */
const MIN_FULL_WIDTH_EXPLANATION_HEIGHT = 615;

interface ArrangementProps {
  isKeypadOpen: boolean;
}

/** The preview stays outside the scroll view, so it is visible above whichever field is being edited. */
function PreviewCard({ curveHeight }: { curveHeight: number }): ReactElement {
  return (
    <Card style={styles.previewCard}>
      <FormulaPreview />
      {curveHeight > 0 && (
        <View style={{ height: curveHeight }}>
          <CurvePreview />
        </View>
      )}
    </Card>
  );
}

/** Keeps its controls and text clear of the floating check mark and of the edge of the keypad. */
function PortraitForm({ isKeypadOpen }: ArrangementProps): ReactElement {
  const layout = useCalculatorLayout();
  const areOptionsOpen = useAtomValue(areOptionsOpenAtom);
  const hasErrors = useAtomValue(visibleErrorsAtom).length > 0;
  const showsFooter = !isKeypadOpen || areOptionsOpen || (layout.canShowFooterWithKeypad && !hasErrors);
  const isButtonBesideExplanation = layout.heightAboveButton < MIN_FULL_WIDTH_EXPLANATION_HEIGHT;
  const besideButtonStyle = { marginRight: layout.buttonSize + SPACING.sm };
  return (
    <FormScrollView>
      <CalculatorForm optionRowStyle={layout.isButtonBesideControls && besideButtonStyle} />
      {showsFooter ? <FormFooter /> : <View style={styles.footerGap} />}
      {!isKeypadOpen && (
        <View
          style={[
            { paddingBottom: BUTTON_BOTTOM_OFFSET + layout.buttonSize },
            (areOptionsOpen || isButtonBesideExplanation) && besideButtonStyle,
          ]}
        >
          <ExplanationCard />
        </View>
      )}
    </FormScrollView>
  );
}

function PortraitArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { curveHeight, curveHeightWithKeypad } = useCalculatorLayout();
  return (
    <>
      <CalculatorHeader />
      <PreviewCard curveHeight={isKeypadOpen ? curveHeightWithKeypad : curveHeight} />
      <PortraitForm isKeypadOpen={isKeypadOpen} />
      <KeypadPanel isOpen={isKeypadOpen} />
    </>
  );
}

/** While the keypad is closed, the ad banner takes the space below the form, so the footer is below the curve. */
function LandscapeArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { keypadPaneWidth, heightAboveButton, buttonSize } = useCalculatorLayout();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <View style={[styles.flexible, isKeypadOpen && { paddingBottom: insets.bottom }]}>
        <CalculatorHeader />
        <PreviewCard curveHeight={0} />
        <FormScrollView>
          <CalculatorForm />
          {isKeypadOpen ? (
            <FormFooter />
          ) : (
            <View style={styles.footerGap}>
              <ExplanationCard />
            </View>
          )}
        </FormScrollView>
      </View>
      <View style={[styles.keypadPane, { width: keypadPaneWidth }]}>
        <Card
          style={[
            styles.landscapeCurve,
            { maxHeight: heightAboveButton - 2 * SPACING.sm },
            !isKeypadOpen && styles.buttonAligned,
          ]}
        >
          <CurvePreview />
        </Card>
        {!isKeypadOpen && (
          <View style={{ marginRight: buttonSize + SPACING.xl }}>
            <FormFooter />
          </View>
        )}
        <KeypadPanel isOpen={isKeypadOpen} />
      </View>
    </View>
  );
}

function TabletArrangement({ isKeypadOpen }: ArrangementProps): ReactElement {
  const { keypadPaneWidth, curveHeight } = useCalculatorLayout();
  return (
    <>
      <CalculatorHeader />
      <PreviewCard curveHeight={curveHeight} />
      <View style={[styles.panes, styles.tabletPanes]}>
        <View style={styles.flexible}>
          <FormScrollView>
            <CalculatorForm />
            <FormFooter />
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
  footerGap: { paddingTop: SPACING.sm },
  buttonAligned: { marginRight: SPACING.lg },
  landscapeCurve: { flex: 1, marginVertical: SPACING.sm },
  tabletPanes: { paddingRight: SPACING.lg },
});
