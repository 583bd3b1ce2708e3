import { createContext, use } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';

import { TextScaleLimit } from '@/components/ui/text';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { space, textScales } from '@/theme';

/** Lets the screen shade its header once its list has scrolled. */
export const ScrollListener = createContext<ScrollViewProps['onScroll']>(undefined);

type ScreenListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh'> & { onRefresh: () => unknown };

/** The body of a `<Screen scroll={false}>` whose list may be long. */
export function ScreenList<Item>({
  onRefresh,
  contentContainerStyle,
  ...list
}: ScreenListProps<Item>) {
  return (
    <TextScaleLimit value={textScales.content}>
      <FlatList
        onScroll={use(ScrollListener)}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...list}
      />
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.sm },
});
