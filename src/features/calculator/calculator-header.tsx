import { router } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/icon-button';
import { ScreenHeader } from '@/ui/screen-header';

export function CalculatorHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('calculator.title')} leadingButton="menu">
      <IconButton
        label={t('calculator.openHistory')}
        icon={HistoryIcon}
        onPress={() => router.navigate('/history')}
      />
    </ScreenHeader>
  );
}
