import { Drawer } from 'expo-router/drawer';
import { useWindowDimensions } from 'react-native';

import { colours } from '@/theme';

import { Menu } from './menu';

const MAX_MENU_WIDTH = 340;

export function MenuNavigator() {
  const width = Math.min(useWindowDimensions().width * 0.8, MAX_MENU_WIDTH);
  return (
    <Drawer
      drawerContent={(drawer) => <Menu {...drawer} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width, backgroundColor: colours.card },
        overlayColor: colours.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    />
  );
}
