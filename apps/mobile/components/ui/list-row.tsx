import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colours, radii, space } from '@/theme';

import { slate } from './card';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({ title, subtitle, leading, trailing, onPress, disabled }: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && <Text variant="small">{subtitle}</Text>}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={colours.secondary} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...slate,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radii.row,
  },
  words: { flex: 1, gap: 2 },
});
