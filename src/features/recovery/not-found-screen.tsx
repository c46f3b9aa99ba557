import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { useColors } from '@/ui/theme/theme-context';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      <StateMessage
        illustration={<SearchX size={48} strokeWidth={1.5} color={colors.accent} />}
        title={t('recovery.notFound.title')}
        description={t('recovery.notFound.description')}
        action={{ label: t('common.backToCalculator'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
