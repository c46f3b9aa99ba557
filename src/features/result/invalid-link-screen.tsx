import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { StateMessage } from '@/ui/state-message';
import { useColors } from '@/ui/theme/theme-context';

interface InvalidLinkScreenProps {
  reason: 'unreadable' | 'invalidValues';
  onOpenCalculator: () => void;
}

export function InvalidLinkScreen({ reason, onOpenCalculator }: InvalidLinkScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      <ScreenHeader title={t('result.title')} leadingButton="back" />
      <StateMessage
        isError
        illustration={<Unlink size={48} color={colors.error} />}
        title={t('result.invalidLink.title')}
        description={t(`result.invalidLink.${reason}`)}
        action={{ label: t('result.invalidLink.openCalculator'), onPress: onOpenCalculator }}
      />
    </Screen>
  );
}
