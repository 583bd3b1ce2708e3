import type { AdLayout, Brand } from '#contract';
import { FontPicker } from '@/components/brand/font-picker';
import { PillGroup, PillRow } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { Slider } from '@/components/ui/slider';
import { Swatch } from '@/components/ui/swatch';
import { percent } from '@/utils/words';

import {
  cardWidths,
  colourChoices,
  colourName,
  shapeOf,
  startingLayout,
  type AdDesign,
  type AdShape,
  type Setting,
} from './ad-design';

const shapes = [
  { value: 'banner', label: 'Banner' },
  { value: 'card', label: 'Card' },
  { value: 'lettering', label: 'Lettering' },
] as const;

const sliders = [
  { name: 'width', label: 'Size', ...cardWidths },
  { name: 'x', label: 'Across', min: 0, max: 1 },
  { name: 'y', label: 'Down', min: 0, max: 1 },
] as const;

interface AdStyleProps {
  design: AdDesign;
  brand: Brand;
  setting: Setting;
  onChange: (design: AdDesign) => void;
}

export function AdStyle({ design, brand, setting, onChange }: AdStyleProps) {
  const { layout } = design;
  const change = (changes: Partial<AdLayout>) =>
    onChange({ ...design, layout: { ...layout, ...changes } });
  const shape = shapeOf(layout);
  const reshape = (next: AdShape) => {
    const { x, y, width, cardColour } = startingLayout(next, brand, setting);
    // The colour that suits a panel is the opposite of the one that suits bare letters.
    const recoloured = (next === 'lettering') !== (shape === 'lettering') && { cardColour };
    change({ shape: next, x, y, width, ...recoloured });
  };
  const palettes = [
    { name: 'cardColour', title: shape === 'lettering' ? 'Letter colour' : 'Card colour' },
    {
      name: 'accentColour',
      title: shape === 'lettering' ? 'Badge colour' : 'Badge and button colour',
    },
  ] as const;

  return (
    <>
      <PillGroup fill label="Shape" options={shapes} value={shape} onChange={reshape} />
      {palettes.map(({ name, title }) => (
        <Section key={name} title={title}>
          <PillRow>
            {colourChoices(brand, layout[name]).map((colour) => (
              <Swatch
                key={colour}
                colour={colour}
                label={`${title}: ${colourName(colour)}`}
                selected={colour === layout[name]}
                onPress={() => change({ [name]: colour })}
              />
            ))}
          </PillRow>
        </Section>
      ))}
      <Section title="Font">
        <FontPicker value={layout.fontFamily} onChange={(fontFamily) => change({ fontFamily })} />
      </Section>
      <Section title="Place" hint="Or drag and pinch the card.">
        {sliders.map(({ name, ...slider }) => (
          <Slider
            key={name}
            {...slider}
            step={0.01}
            format={percent}
            value={layout[name]}
            onChange={(value) => change({ [name]: value })}
          />
        ))}
      </Section>
    </>
  );
}
