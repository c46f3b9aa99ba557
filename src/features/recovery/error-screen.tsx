import { type ErrorBoundaryProps, useNavigation, usePathname } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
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

function ErrorScreen({ action }: { action: { label: string; onPress: () => void } }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(t('recovery.error.title'));

  return (
    <Screen>
      <StateMessage
        isError
        illustration={<TriangleAlert size={48} strokeWidth={1.5} color={colors.error} />}
        title={t('recovery.error.title')}
        description={t('recovery.error.description')}
        action={action}
      />
    </Screen>
  );
}

/** Replaces a screen that threw while rendering. Its action mounts new screens, starting at the Calculator. */
export function ScreenErrorFallback(): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation('/');
  const isCalculator = usePathname() === '/';
  const loadInputs = useSetAtom(loadInputsAtom);

  const resetScreens = (): void => {
    // The same inputs would make the Calculator throw again, also after a restart.
    if (isCalculator) loadInputs(EMPTY_INPUTS);
    rootNavigation.dispatch(CommonActions.reset({ routes: [{ name: '(drawer)' }] }));
  };

  return <ErrorScreen action={{ label: t('common.backToCalculator'), onPress: resetScreens }} />;
}

/** Replaces the root layout when a layout threw. No navigator is mounted then. */
export function LayoutErrorFallback({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return <ErrorScreen action={{ label: t('common.tryAgain'), onPress: retry }} />;
}
