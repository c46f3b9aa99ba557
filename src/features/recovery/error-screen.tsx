import { type ErrorBoundaryProps } from 'expo-router';
import { useSetAtom } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { loadInputsAtom } from '@/state/calculator-atoms';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { useColors } from '@/ui/theme/theme-context';
import { useAnnouncement } from '@/ui/use-announcement';

/** Replaces the root navigator after a rendering error. `retry` mounts a new one on its first screen. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const loadInputs = useSetAtom(loadInputsAtom);
  useAnnouncement(t('recovery.error.title'));

  const restartCalculator = (): void => {
    // The current inputs may have caused the error.
    loadInputs(EMPTY_INPUTS);
    void retry();
  };

  return (
    <Screen>
      <StateMessage
        isError
        illustration={<TriangleAlert size={48} strokeWidth={1.5} color={colors.error} />}
        title={t('recovery.error.title')}
        description={t('recovery.error.description')}
        action={{ label: t('common.backToCalculator'), onPress: restartCalculator }}
      />
    </Screen>
  );
}
