import { Stack } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteInputsGuard } from '@/ui/route-inputs-guard';

import { ExploreContent } from './explore-content';

/** From iOS 26 a swipe anywhere on the screen goes back by default, which would take over every drag. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <RouteInputsGuard screenTitle={t('explore.title')}>
        {(inputs, validatedInputs) => (
          <ExploreContent key={JSON.stringify(inputs)} inputs={inputs} validatedInputs={validatedInputs} />
        )}
      </RouteInputsGuard>
    </>
  );
}
