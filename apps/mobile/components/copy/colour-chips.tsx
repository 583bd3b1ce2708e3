import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { plainColours, type PlainColour } from '#contract';
import { Pill, PillRow } from '@/components/ui/pills';
import { toggled } from '@/utils/lists';
import { capitalised } from '@/utils/words';

const dots: Record<PlainColour, string | string[]> = {
  black: '#111111',
  white: '#ffffff',
  grey: '#8b8f96',
  red: '#d62f2f',
  pink: '#f29bbb',
  orange: '#f08a24',
  yellow: '#f5d327',
  green: '#3c9a57',
  blue: '#2f6fdc',
  purple: '#8a4fc7',
  brown: '#7d5234',
  beige: '#dccbaa',
  gold: '#cfa53a',
  silver: '#c3c8cf',
  clear: 'transparent',
  multicoloured: ['#d62f2f', '#f5d327', '#3c9a57', '#2f6fdc'],
};

const MAX_COLOURS = 3;

/** Multicoloured stands alone: it replaces the other colours, and any of them replaces it. */
function afterTap(chosen: PlainColour[], colour: PlainColour): PlainColour[] {
  const isMix = (one: PlainColour) => one === 'multicoloured';
  return toggled(chosen, colour).filter((kept) => isMix(kept) === isMix(colour));
}

interface ColourChipsProps {
  chosen: PlainColour[];
  onChange: (colours: PlainColour[]) => void;
}

export function ColourChips({ chosen, onChange }: ColourChipsProps) {
  const [read] = useState(chosen);
  const [all, setAll] = useState(false);
  const offered = new Set([...chosen, ...read, ...(all ? plainColours : [])]);

  return (
    <PillRow>
      {[...offered].map((colour) => (
        <Pill
          key={colour}
          role="checkbox"
          label={capitalised(colour)}
          dot={dots[colour]}
          selected={chosen.includes(colour)}
          disabled={afterTap(chosen, colour).length > MAX_COLOURS}
          onPress={() => {
            onChange(afterTap(chosen, colour));
            if (!chosen.includes(colour)) setAll(false);
          }}
        />
      ))}
      {!all && <Pill label="Add" icon={Plus} onPress={() => setAll(true)} />}
    </PillRow>
  );
}
