import { DrawerActions } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeading } from '@/components/ui/screen-heading';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH, space } from '@/theme';
import { goBack } from '@/utils/navigation';

export interface HeaderProps {
  /** Set in grey capitals. */
  title?: string;
  /** The one glowing word after it. */
  script?: string;
  leading?: 'back' | 'menu';

  right?: ReactNode;
}

export function Header({ title, script, leading = 'back', right }: HeaderProps) {
  const navigation = useNavigation();
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());
  const heading = [title, script].filter(Boolean).join(' ');

  return (
    <View style={styles.bar}>
      {leading === 'menu' ? (
        <IconButton icon={Menu} label="Open menu" onPress={openMenu} />
      ) : (
        <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      )}
      {!!heading && (
        <ScreenHeading title={heading} style={styles.title}>
          <Text variant="caps" numberOfLines={1} style={styles.capitals}>
            {title}
          </Text>
          <Text variant="script" numberOfLines={1} style={styles.script}>
            {script}
          </Text>
        </ScreenHeading>
      )}

      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  capitals: { flexShrink: 1 },
  // The script's loops reach past its advance width.
  script: { paddingHorizontal: 6 },
  right: { minWidth: MIN_TOUCH, flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
