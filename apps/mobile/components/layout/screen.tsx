import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OFFLINE_MESSAGE } from '@/api/errors';
import { Notice } from '@/components/ui/notice';
import { TextScaleLimit } from '@/components/ui/text';
import { useOnline } from '@/hooks/use-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { colours, MAX_CONTENT_WIDTH, space, textScales } from '@/theme';

import { Haze } from './haze';
import { Header, type HeaderProps } from './header';
import { ScrollListener } from './screen-list';

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Off for a body that fills the screen or brings its own list. */
  scroll?: boolean;
  /** The tab on show. Each opens at its top. */
  tab?: string;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { pinned, footer, scroll = true, tab, scrollRef, onRefresh, children, ...header } = props;
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setScrolled(nativeEvent.contentOffset.y > space.sm);
  useEffect(() => setScrolled(false), [tab]);
  const homeBar = footer ? 0 : insets.bottom;

  return (
    <View style={styles.page}>
      <Haze />
      <View role="main" style={styles.column}>
        <View style={[styles.top, scrolled && styles.overContent, { paddingTop: insets.top }]}>
          <TextScaleLimit value={textScales.fixed}>
            <Header {...header} />
            {!online && (
              <View style={styles.offline}>
                <Notice tone="warning" icon={WifiOff} message={OFFLINE_MESSAGE} />
              </View>
            )}
            {pinned}
          </TextScaleLimit>
        </View>
        {scroll ? (
          <KeyboardAwareScrollView
            key={tab}
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + space.section}
            extraKeyboardSpace={-insets.bottom}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={onScroll}
            style={styles.body}
            contentContainerStyle={[styles.content, { paddingBottom: homeBar + space.section }]}
          >
            {/* One child, so that the keyboard's spacer adds no gap of its own. */}
            <View style={styles.sections}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, { paddingBottom: homeBar }]}>
            <TextScaleLimit value={textScales.fixed}>
              <ScrollListener value={onScroll}>{children}</ScrollListener>
            </TextScaleLimit>
          </View>
        )}
        {footer && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  top: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  overContent: { backgroundColor: colours.bar, borderBottomColor: colours.line },
  offline: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.md },
  sections: { flexGrow: 1, gap: space.section },
});
