import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OFFLINE_MESSAGE } from '@/api/errors';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { colours, MAX_CONTENT_WIDTH, space } from '@/theme';

import { Haze } from './haze';
import { Header, type HeaderProps } from './header';
import { ScrollListener } from './screen-list';

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Off for a body that fills the screen or brings its own list. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { pinned, footer, scroll = true, onRefresh, children, ...header } = props;
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setScrolled(nativeEvent.contentOffset.y > space.sm);
  const homeBar = footer ? 0 : insets.bottom;

  return (
    <View style={styles.page}>
      <Haze />
      <View style={styles.column}>
        <View style={[styles.top, scrolled && styles.overContent, { paddingTop: insets.top }]}>
          <Header {...header} />
          {!online && (
            <View style={styles.offline}>
              <Notice tone="warning" icon={WifiOff} message={OFFLINE_MESSAGE} />
            </View>
          )}
          {pinned}
        </View>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + space.section}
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
            <ScrollListener value={onScroll}>{children}</ScrollListener>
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
