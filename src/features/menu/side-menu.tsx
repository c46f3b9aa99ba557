import { type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import Calculator from 'lucide-react-native/icons/calculator';
import Info from 'lucide-react-native/icons/info';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/services-context';
import { AppIdentity } from '@/ui/app-identity';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/theme/metrics';
import { useFallibleAction } from '@/ui/use-fallible-action';

import { MenuItem } from './menu-item';

/** Below this window height, the logo is beside the name so that every item fits. */
const COMPACT_HEADER_BREAKPOINT = 500;

function CommunityItem(): ReactElement {
  const { t } = useTranslation();
  const { communityUrl } = useServices().config;
  const { runAction: openCommunity, hasFailed } = useFallibleAction(() => Linking.openURL(communityUrl));

  return (
    <>
      <MenuItem label={t('menu.community')} icon={MessagesSquare} isExternal onPress={openCommunity} />
      {hasFailed && <Notice severity="error" message={t('common.linkFailed')} />}
    </>
  );
}

interface SideMenuProps {
  currentRouteName: string | undefined;
  navigation: DrawerContentComponentProps['navigation'];
}

/** Memoized, because the drawer renders again on every navigation of the stack around it. */
export const SideMenu = memo(function SideMenu({
  currentRouteName,
  navigation,
}: SideMenuProps): ReactElement {
  const { t } = useTranslation();
  const drawerStatus = useDrawerStatus();
  const isCompact = useWindowDimensions().height < COMPACT_HEADER_BREAKPOINT;
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left };

  const getRouteProps = (routeName: string): { isCurrent: boolean; onPress: () => void } => ({
    isCurrent: routeName === currentRouteName,
    onPress: () => {
      navigation.navigate(routeName);
      // Navigating to the current route leaves the drawer open.
      navigation.closeDrawer();
    },
  });

  return (
    <View
      role="navigation"
      aria-label={t('menu.label')}
      aria-hidden={drawerStatus === 'closed'}
      // A flattened view has no native view to receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={() => navigation.closeDrawer()}
      style={[styles.menu, insetStyle]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppIdentity caption={t('menu.tagline')} style={isCompact ? styles.compactHeader : styles.header} />
        <MenuItem label={t('menu.calculator')} icon={Calculator} {...getRouteProps('index')} />
        <MenuItem label={t('menu.history')} icon={HistoryIcon} {...getRouteProps('history')} />
        <MenuItem label={t('menu.removeAds')} icon={Sparkles} {...getRouteProps('remove-ads')} />
        {/* The key discards the failure notice when the menu closes. */}
        <CommunityItem key={drawerStatus} />
        <MenuItem label={t('menu.about')} icon={Info} {...getRouteProps('about')} />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { paddingHorizontal: SPACING.md },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  compactHeader: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
});
