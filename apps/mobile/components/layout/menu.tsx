import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Images from 'lucide-react-native/icons/images';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useBrand } from '@/hooks/use-brand';
import { useBalance } from '@/hooks/use-credits';
import { colours, radii, space } from '@/theme';
import { creditsText } from '@/utils/format';

const places = [
  { route: 'index', label: 'Projects', icon: Images },
  { route: 'brand-memory', label: 'Brand memory', icon: Palette },
  { route: 'lookbook', label: 'Catalogue', icon: BookOpen },
  { route: 'wallet', label: 'Credits', icon: Coins },
  { route: 'settings', label: 'Settings', icon: Settings },
];

export function Menu({ state, navigation }: DrawerContentComponentProps) {
  const { top, bottom } = useSafeAreaInsets();
  const balance = useBalance();
  const shopName = useBrand().data?.name || 'Your studio';
  const closed = useDrawerStatus() === 'closed';

  return (
    <ScrollView
      role="navigation"
      aria-hidden={closed}
      contentContainerStyle={[styles.menu, { paddingTop: top + 40, paddingBottom: bottom }]}
    >
      <View style={styles.shop}>
        <View style={styles.ring}>
          <Mark size={56} />
        </View>
        <Text variant="title" centred numberOfLines={2}>
          {shopName}
        </Text>
        {balance !== undefined && <Text variant="small">{creditsText(balance)} to spend</Text>}
      </View>
      {places.map(({ route, label, icon: Icon }) => {
        const current = state.routes[state.index].name === route;
        const open = () => {
          navigation.navigate(route);
          navigation.closeDrawer();
        };
        return (
          <Touchable
            key={route}
            label={label}
            selected={current}
            focusable={!closed}
            onPress={open}
            style={[styles.place, current && styles.current]}
          >
            <Icon size={22} strokeWidth={1.8} color={current ? colours.accent : colours.label} />
            <Text variant="strong" colour={current ? 'title' : 'label'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: space.xs, paddingHorizontal: space.md },
  shop: {
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.lg,
    paddingBottom: space.section,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
  ring: {
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colours.selectionEdge,
    backgroundColor: colours.deep,
  },
  place: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colours.selectionTint },
});
