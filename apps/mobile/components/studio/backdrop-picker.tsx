import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  backdrops,
  clamp,
  findBackdrop,
  layoutStudio,
  WHITE_BACKDROP,
  type BackdropChoice,
  type BackdropGroup,
  type CameraAngle,
  type Mood,
  type ReadyProduct,
} from '#contract';
import type { Action } from '@/components/ui/button';
import { OptionCard } from '@/components/ui/option-card';
import { PillGroup } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { space, textScales } from '@/theme';

import { StagedProduct } from './staged-product';

interface BackdropPickerProps {
  product: ReadyProduct;
  choice: BackdropChoice;
  brandColours: string[];
  /** Missing until the seller chooses one. */
  angle: CameraAngle | undefined;
  mood: Mood;
  /** Takes the place of the chosen backdrop's name. */
  shortcut?: Action;
  onChange: (choice: BackdropChoice) => void;
}

const groups = [
  { value: 'colour', label: 'Colour' },
  { value: 'concept', label: 'Concept' },
  { value: 'location', label: 'Location' },
] as const;

const CARD_WIDTH = 96;

const inGroup = (group: BackdropGroup) => backdrops.filter((backdrop) => backdrop.group === group);

export function BackdropPicker(props: BackdropPickerProps) {
  const { product, choice, angle, mood, onChange } = props;
  const cardWidth = CARD_WIDTH * clamp(useWindowDimensions().fontScale, 1, textScales.titles);
  const chosen = findBackdrop(choice);
  // Browsing another group changes nothing, and a new choice from elsewhere brings its own group.
  const [browsing, setBrowsing] = useState<{ group: BackdropGroup; from: string }>();
  const group = browsing?.from === chosen.id ? browsing.group : chosen.group;
  const choose = (next: BackdropChoice) => {
    setBrowsing(undefined);
    onChange({ colour: undefined, ...next });
  };

  const name = chosen.id === WHITE_BACKDROP ? `${chosen.name}, for marketplaces` : chosen.name;
  return (
    <Section
      title="Backdrop"
      action={
        props.shortcut ?? (
          <Text variant="small" colour="body">
            {name}
          </Text>
        )
      }
    >
      <PillGroup
        fill
        label="Backdrop type"
        options={groups}
        value={group}
        onChange={(next) => setBrowsing({ group: next, from: chosen.id })}
      />
      {group === 'colour' ? (
        <Swatches {...props} onChange={choose} />
      ) : (
        <ScrollView key={group} horizontal style={styles.shelf}>
          <View role="radiogroup" aria-label="Backdrop" style={styles.cards}>
            {inGroup(group).map(({ id, name: label }) => (
              <View key={id} style={{ width: cardWidth }}>
                <OptionCard
                  label={label}
                  pictureRatio={1}
                  selected={id === chosen.id}
                  onPress={() => choose({ backdrop: id })}
                >
                  <StagedProduct
                    product={product}
                    choice={{ backdrop: id }}
                    layout={layoutStudio(product.shape, product.stance, {
                      backdrop: id,
                      aspectRatio: '1:1',
                      angle,
                    })}
                    mood={mood}
                  />
                </OptionCard>
              </View>
            ))}
          </View>
        </ScrollView>
      )}
    </Section>
  );
}

function Swatches({ choice, brandColours, onChange }: BackdropPickerProps) {
  const chosen = findBackdrop(choice);
  return (
    <View role="radiogroup" aria-label="Surface colour" style={styles.swatches}>
      {inGroup('colour').map(({ id, name, swatch }) => (
        <Swatch
          key={id}
          colour={swatch}
          label={name}
          selected={id === chosen.id}
          onPress={() => onChange({ backdrop: id })}
        />
      ))}
      {[...new Set(brandColours)].map((colour) => (
        <Swatch
          key={colour}
          colour={colour}
          label={`Brand colour ${colour}`}
          selected={colour === choice.colour}
          onPress={() => onChange({ backdrop: WHITE_BACKDROP, colour })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: space.xs },
  shelf: { marginHorizontal: -space.gutter },
  cards: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
});
