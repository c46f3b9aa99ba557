import { router, useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { type ComponentType, memo, type ReactElement } from 'react';

import { type FunctionName } from '@/math/functions/function-table';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { decodeInputs } from '@/math/input/decode-inputs';
import { validateInputs } from '@/math/input/validate-inputs';
import { computeSolution } from '@/math/solution/compute-solution';
import { loadInputsAtom } from '@/state/calculator-atoms';
import { openInputRoute } from '@/state/input-routes';
import { AccentProvider } from '@/ui/theme/theme-context';

import { InvalidLinkScreen } from './invalid-link-screen';
import { SolutionScreen } from './solution-screen';

interface ResultScreenProps {
  TutorialList: ComponentType<{ fn: FunctionName }>;
}

function returnToCalculator(): void {
  router.dismissTo('/');
}

/** Takes the inputs as string props, so that a navigation that leaves them unchanged solves nothing again. */
const CalculationScreen = memo(function CalculationScreen({
  TutorialList,
  ...inputs
}: ResultScreenProps & CalculatorInputs): ReactElement {
  const loadInputs = useSetAtom(loadInputsAtom);
  const editInputs = (): void => {
    loadInputs(inputs);
    returnToCalculator();
  };

  const validation = validateInputs(inputs);
  if (!validation.isValid) return <InvalidLinkScreen reason="invalidValues" onOpenCalculator={editInputs} />;
  return (
    <AccentProvider fn={inputs.fn}>
      <SolutionScreen
        solution={computeSolution(validation.inputs)}
        tutorialList={<TutorialList fn={inputs.fn} />}
        onEdit={editInputs}
        onExplore={() => openInputRoute('/explore', inputs)}
      />
    </AccentProvider>
  );
});

/** Solves the calculation in the route parameters. They are validated again, since a link can contain anything. */
export function ResultScreen({ TutorialList }: ResultScreenProps): ReactElement {
  const inputs = decodeInputs(useLocalSearchParams());
  if (!inputs) return <InvalidLinkScreen reason="unreadable" onOpenCalculator={returnToCalculator} />;
  return <CalculationScreen {...inputs} TutorialList={TutorialList} />;
}
