import { useRoute } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { decodeInputs } from '@/math/input/decode-inputs';
import { type ValidatedInputs, validateInputs } from '@/math/input/validate-inputs';
import { useOpenCalculator } from '@/state/use-open-calculator';

import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { StateMessage } from './state-message';
import { AccentProvider, useColors } from './theme/theme-context';

interface RouteInputsGuardProps {
  /** The header of the error state. */
  screenTitle: string;
  /** Rendered in the accent color of the function. */
  children: (inputs: CalculatorInputs, validatedInputs: ValidatedInputs) => ReactNode;
}

/** Validates the form in the route parameters, since a link can contain anything, and shows an error if it is invalid. */
export function RouteInputsGuard({ screenTitle, children }: RouteInputsGuardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openCalculator = useOpenCalculator();
  // `useLocalSearchParams` would percent-decode the text a second time.
  const inputs = decodeInputs({ ...useRoute().params });
  const validation = inputs && validateInputs(inputs);
  if (inputs && validation?.isValid) {
    return <AccentProvider fn={inputs.fn}>{children(inputs, validation.inputs)}</AccentProvider>;
  }

  return (
    <Screen>
      <ScreenHeader title={screenTitle} leadingButton="back" />
      <StateMessage
        isError
        illustration={<Unlink size={48} color={colors.error} />}
        title={t('invalidLink.title')}
        description={t(inputs ? 'invalidLink.invalidValues' : 'invalidLink.unreadable')}
        action={{ label: t('invalidLink.openCalculator'), onPress: () => openCalculator(inputs) }}
      />
    </Screen>
  );
}
