import { type DrawerNavigationOptions } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';

const MAX_MENU_WIDTH = 310;
/** The backdrop beside the menu is the touch target that closes it. */
const MIN_BACKDROP_WIDTH = 56;

export function useDrawerOptions(): DrawerNavigationOptions {
  const { t } = useTranslation();
  const colors = useColors();
  const windowWidth = useWindowDimensions().width;
  const leftInset = useSafeAreaInsets().left;

  return {
    headerShown: false,
    drawerType: 'front',
    overlayColor: colors.backdrop,
    overlayAccessibilityLabel: t('menu.close'),
    drawerStyle: {
      width: Math.min(MAX_MENU_WIDTH + leftInset, windowWidth - MIN_BACKDROP_WIDTH),
      borderTopRightRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  };
}
