import { Drawer } from 'expo-router/drawer';
import { type ReactElement } from 'react';

import { SideMenu } from '@/features/menu/side-menu';
import { useDrawerOptions } from '@/features/menu/use-drawer-options';

export default function DrawerLayout(): ReactElement {
  const drawerOptions = useDrawerOptions();
  return (
    <Drawer
      backBehavior="firstRoute"
      drawerContent={({ state, navigation }) => (
        <SideMenu currentRouteName={state.routes[state.index]?.name} navigation={navigation} />
      )}
      // On History, the drawer's swipe would compete with the swipe of a row.
      screenOptions={({ route }) => ({ ...drawerOptions, swipeEnabled: route.name !== 'history' })}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}
