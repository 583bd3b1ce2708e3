import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

interface ColumnsProps {
  count: number;
  gap?: number;
  children: ReactNode;
}

export function Columns({ count, gap = space.md, children }: ColumnsProps) {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ width: `${100 / count}%`, padding: gap / 2 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
