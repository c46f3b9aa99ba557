import { router, useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { SPACING } from './theme/metrics';

interface ScreenHeaderProps {
  title: string;
  /** Main screens open the side menu; stacked screens go back. */
  leadingButton: 'menu' | 'back';
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leadingButton, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = (): void => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <View style={styles.header}>
      {leadingButton === 'menu' ? (
        <IconButton label={t('common.openMenu')} icon={Menu} onPress={openMenu} />
      ) : (
        <IconButton label={t('common.back')} icon={ChevronLeft} onPress={() => router.back()} />
      )}
      <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
