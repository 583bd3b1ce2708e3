import { StyleSheet, Text, View, type TextStyle, type ViewProps } from 'react-native';

import { brandFaces, tint } from '@/theme';

import { inkOn, shapeOf, visibleAccent, type AdDesign, type AdShape } from './ad-design';

interface AdCardProps extends Pick<ViewProps, 'onLayout'> {
  design: AdDesign;
  width: number;
}

/** In hundredths of the card's width, so that it looks alike at any size. */
const measures = {
  card: { headline: 10.5, leastHeadline: 5.5, badge: 8.5, cta: 5.2, padding: 8, gap: 5, pill: 3 },
  banner: {
    headline: 5.8,
    leastHeadline: 3.4,
    badge: 4.4,
    cta: 3.2,
    padding: 3.6,
    gap: 3,
    pill: 1.8,
  },
  lettering: {
    headline: 10,
    leastHeadline: 5,
    badge: 4.4,
    cta: 3.8,
    padding: 2,
    gap: 2.6,
    pill: 1.7,
  },
} satisfies Record<AdShape, object>;

/** About this many letters of the largest headline fill a line, and this many look uncrowded. */
const capacities: Record<AdShape, { line: number; whole: number }> = {
  card: { line: 12, whole: 24 },
  banner: { line: 18, whole: 18 },
  lettering: { line: 16, whole: 20 },
};
const LINE_HEIGHT = 1.24;
const HALO_OPACITY = 0.6;
const LONG_BADGE = { letters: 6, scale: 0.7 };

/** Shrinks a long headline to a few lines, and a long word to one. */
function headlineSize(headline: string, shape: AdShape): number {
  const { line, whole } = capacities[shape];
  const longestWord = Math.max(...headline.split(/\s+/).map((word) => word.length));
  const crowding = Math.max(1, Math.sqrt(headline.length / whole), longestWord / line);
  return Math.max(measures[shape].headline / crowding, measures[shape].leastHeadline);
}

export function AdCard({ design, width, onLayout }: AdCardProps) {
  const { layout } = design;
  const shape = shapeOf(layout);
  const measure = measures[shape];
  const unit = width / 100;
  const accent = visibleAccent(layout);

  const words = (text: string, size: number, color: string, halo?: TextStyle) => {
    const fontSize = size * unit;
    const face = { fontFamily: brandFaces[layout.fontFamily], fontSize, color };
    return (
      <Text
        allowFontScaling={false}
        style={[styles.words, face, halo, { lineHeight: fontSize * LINE_HEIGHT }]}
      >
        {text}
      </Text>
    );
  };
  const pill = {
    backgroundColor: accent,
    borderRadius: 3 * measure.pill * unit,
    paddingHorizontal: 2 * measure.pill * unit,
    paddingVertical: measure.pill * unit,
  };

  const [headline, badge, cta] = [design.headline.trim(), design.badge.trim(), design.cta.trim()];
  const ink = shape === 'lettering' ? layout.cardColour : inkOn(layout.cardColour);
  // Bare letters need something to stand on where the backdrop is busy.
  const halo =
    shape === 'lettering'
      ? { textShadowColor: tint(inkOn(ink), HALO_OPACITY), textShadowRadius: 2 * unit }
      : undefined;
  const title = !!headline && words(headline, headlineSize(headline, shape), ink, halo);
  const badgeSize = measure.badge * (badge.length > LONG_BADGE.letters ? LONG_BADGE.scale : 1);
  const offer = !!badge && words(badge, badgeSize, inkOn(accent));
  const button = !!cta && words(cta, measure.cta, inkOn(accent));
  const spacing = { gap: measure.gap * unit, padding: measure.padding * unit };

  if (shape === 'lettering') {
    return (
      <View style={[spacing, { width }]} onLayout={onLayout}>
        {title}
        <View style={[styles.pills, { gap: spacing.gap }]}>
          {offer && <View style={pill}>{offer}</View>}
          {!!cta && (
            <View style={[pill, { backgroundColor: ink }]}>
              {words(cta, measure.cta, inkOn(ink))}
            </View>
          )}
        </View>
      </View>
    );
  }

  const hasPanel = Boolean(title || button);
  const sticker = { borderWidth: (measure.pill / 3) * unit, borderColor: layout.cardColour };
  const overPanel = {
    marginHorizontal: 0.75 * spacing.padding,
    marginBottom: -0.75 * spacing.padding,
  };
  const panel = { borderRadius: 0.5 * spacing.padding, backgroundColor: layout.cardColour };
  return (
    <View style={{ width }} onLayout={onLayout}>
      {offer && (
        <View style={[pill, sticker, styles[`${shape}Badge`], hasPanel && overPanel]}>{offer}</View>
      )}
      {hasPanel && (
        <View style={[spacing, panel, shape === 'banner' && styles.banner]}>
          {title}
          {button && <View style={[pill, styles[`${shape}Button`]]}>{button}</View>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1, minWidth: 0 },

  banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cardBadge: { alignSelf: 'flex-end', zIndex: 1 },
  bannerBadge: { alignSelf: 'flex-start', zIndex: 1 },
  cardButton: { alignSelf: 'flex-start', maxWidth: '100%' },
  bannerButton: { maxWidth: '45%' },
});
