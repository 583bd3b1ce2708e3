import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, MAX_CONTENT_WIDTH, radii, space } from '@/theme';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} place="flex-end" onClose={onClose}>
      <View style={styles.sheet}>
        <View style={styles.head}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.section }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.lineStrong,
    backgroundColor: colours.deep,
    boxShadow: '0 -8px 16px rgba(0,0,0,0.5)',
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter },
});
