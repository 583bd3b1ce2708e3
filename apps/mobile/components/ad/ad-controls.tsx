import { adCardLimits, type AdLayout, type Brand } from '#contract';

import { FontPicker } from '@/components/brand/font-picker';
import { Field } from '@/components/ui/field';
import { PillRow } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { Slider } from '@/components/ui/slider';
import { Swatch } from '@/components/ui/swatch';
import { percent } from '@/utils/words';

import { adTexts, cardWidths, colourChoices, type AdDesign } from './ad-design';

interface ControlsProps {
  design: AdDesign;
  onChange: (design: AdDesign) => void;
}

const fields = {
  headline: { label: 'Headline' },
  badge: { label: 'Badge', placeholder: 'e.g. -30%' },
  cta: { label: 'Call to action', placeholder: 'e.g. Shop now' },
};

export function AdWords({
  design,
  errors,
  onChange,
}: ControlsProps & { errors: Partial<Record<keyof AdDesign, string>> }) {
  return adTexts.map((name) => (
    <Field
      key={name}
      {...fields[name]}
      value={design[name]}
      limit={adCardLimits[name]}
      error={errors[name]}
      onChangeText={(text) => onChange({ ...design, [name]: text })}
    />
  ));
}

const palettes = [
  { name: 'cardColour', title: 'Card colour' },
  { name: 'accentColour', title: 'Badge and button colour' },
] as const;

const sliders = [
  { name: 'width', label: 'Size', ...cardWidths },
  { name: 'x', label: 'Across', min: 0, max: 1 },
  { name: 'y', label: 'Down', min: 0, max: 1 },
] as const;

export function AdStyle({ design, brand, onChange }: ControlsProps & { brand: Brand }) {
  const { layout } = design;
  const change = (changes: Partial<AdLayout>) =>
    onChange({ ...design, layout: { ...layout, ...changes } });

  return (
    <>
      {palettes.map(({ name, title }) => (
        <Section key={name} title={title}>
          <PillRow>
            {colourChoices(brand, layout[name]).map((colour) => (
              <Swatch
                key={colour}
                colour={colour}
                label={`${title} ${colour}`}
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
