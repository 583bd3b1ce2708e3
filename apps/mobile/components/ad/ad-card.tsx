import { StyleSheet, Text, View, type TextStyle, type ViewProps } from 'react-native';

import { brandFontFiles } from '@/theme';

import { inkOn, visibleAccent, type AdDesign } from './ad-design';

interface AdCardProps extends Pick<ViewProps, 'onLayout'> {
  design: AdDesign;
  width: number;
}

/** About this many average letters of the largest headline fill a line. */
const LETTERS_PER_LINE = 12;

/** Shrinks a long headline to four lines or so, and a long word to one. */
function headlineSize(headline: string): number {
  const longestWord = Math.max(...headline.split(/\s+/).map((word) => word.length));
  const crowding = Math.max(1, Math.sqrt(headline.length / 24), longestWord / LETTERS_PER_LINE);
  return Math.max(10.5 / crowding, 5.5);
}

/** The card itself. Every measure is in hundredths of its width, so it looks alike at any size. */
export function AdCard({ design, width, onLayout }: AdCardProps) {
  const { layout } = design;
  const [headline, badge, cta] = [design.headline.trim(), design.badge.trim(), design.cta.trim()];
  const unit = width / 100;
  const accent = visibleAccent(layout);
  const hasPanel = Boolean(headline || cta);

  const lettering = (size: number, ground: string): TextStyle => ({
    fontFamily: brandFontFiles[layout.fontFamily].bold,
    fontSize: size * unit,
    lineHeight: size * unit * 1.24,
    color: inkOn(ground),
  });
  const pill = {
    backgroundColor: accent,
    borderRadius: 9 * unit,
    paddingHorizontal: 6 * unit,
    paddingVertical: 3 * unit,
  };

  return (
    <View style={{ width }} onLayout={onLayout}>
      {!!badge && (
        <View
          style={[
            pill,
            styles.badge,
            { borderWidth: unit, borderColor: layout.cardColour },
            hasPanel && { marginRight: 6 * unit, marginBottom: -6 * unit },
          ]}
        >
          <Text allowFontScaling={false} style={lettering(badge.length > 6 ? 6 : 8.5, accent)}>
            {badge}
          </Text>
        </View>
      )}
      {hasPanel && (
        <View
          style={{
            gap: 5 * unit,
            padding: 8 * unit,
            borderRadius: 4 * unit,
            backgroundColor: layout.cardColour,
          }}
        >
          {!!headline && (
            <Text
              allowFontScaling={false}
              style={lettering(headlineSize(headline), layout.cardColour)}
            >
              {headline}
            </Text>
          )}
          {!!cta && (
            <View style={[pill, styles.cta]}>
              <Text allowFontScaling={false} style={lettering(5.2, accent)}>
                {cta}
              </Text>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-end', zIndex: 1 },
  cta: { alignSelf: 'flex-start', maxWidth: '100%' },
});
