import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSubmitCalculation } from '@/state/use-submit-calculation';
import { Screen } from '@/ui/screen';
import { AccentProvider } from '@/ui/theme/theme-context';
import { useSafeAreaWidth } from '@/ui/use-column-width';

import { CalculateButton } from './calculate-button';
import { CalculateContext } from './calculate-context';
import { ArrangedContent } from './calculator-arrangements';
import { functionNameAtom, isKeypadOpenAtom } from './editing/field-atoms';
import { useKeypadDismissal } from './keypad/use-keypad-dismissal';
import { MAX_CALCULATOR_WIDTH } from './use-calculator-layout';
import { useValidatedAction } from './use-validated-action';

interface CalculatorScreenProps {
  /** Shown at the bottom edge while the keypad is closed. It applies the bottom inset. */
  adBanner: ReactNode;
}

export function CalculatorScreen({ adBanner }: CalculatorScreenProps): ReactElement {
  const fn = useAtomValue(functionNameAtom);
  const isKeypadOpen = useAtomValue(isKeypadOpenAtom);
  const insets = useSafeAreaInsets();
  const calculate = useValidatedAction(useSubmitCalculation());
  useKeypadDismissal();

  const bodyMargin = Math.max(useSafeAreaWidth() - MAX_CALCULATOR_WIDTH, 0) / 2;
  const bannerStyle = { marginLeft: -insets.left - bodyMargin, marginRight: -insets.right - bodyMargin };

  return (
    <AccentProvider fn={fn}>
      <Screen>
        <View style={styles.body}>
          <CalculateContext value={calculate}>
            <ArrangedContent isKeypadOpen={isKeypadOpen} />
            {!isKeypadOpen && <CalculateButton />}
          </CalculateContext>
          {/* The banner stays mounted in one native parent, because each mount requests a new ad. */}
          <View
            collapsable={false}
            aria-hidden={isKeypadOpen}
            style={[bannerStyle, isKeypadOpen && styles.collapsed]}
          >
            {adBanner}
          </View>
        </View>
      </Screen>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, width: '100%', maxWidth: MAX_CALCULATOR_WIDTH, alignSelf: 'center' },
  collapsed: { height: 0, overflow: 'hidden' },
});
