import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type FunctionName } from '@/math/functions/function-table';
import { computeSolution } from '@/math/solution/compute-solution';
import { openInputRoute } from '@/state/input-routes';
import { useOpenCalculator } from '@/state/use-open-calculator';
import { RouteInputsGuard } from '@/ui/route-inputs-guard';

import { SolutionScreen } from './solution-screen';

interface ResultScreenProps {
  TutorialList: ComponentType<{ fn: FunctionName }>;
}

/** Solves the calculation in the route parameters. Memoized, because a route renders again when its focus changes. */
export const ResultScreen = memo(function ResultScreen({ TutorialList }: ResultScreenProps): ReactElement {
  const { t } = useTranslation();
  const openCalculator = useOpenCalculator();

  return (
    <RouteInputsGuard screenTitle={t('result.title')}>
      {(inputs, validatedInputs) => (
        <SolutionScreen
          solution={computeSolution(validatedInputs)}
          tutorialList={<TutorialList fn={inputs.fn} />}
          onEdit={() => openCalculator(inputs)}
          onExplore={() => openInputRoute('/explore', inputs)}
        />
      )}
    </RouteInputsGuard>
  );
});
