import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('calculator.title')} leadingButton="menu" />
    </Screen>
  );
}
