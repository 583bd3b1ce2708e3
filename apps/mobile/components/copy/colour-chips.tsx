import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { plainColours, type PlainColour } from '#contract';
import { Pill, PillRow } from '@/components/ui/pills';
import { toggled } from '@/utils/lists';
import { capitalised } from '@/utils/words';

const dots: Record<PlainColour, string> = {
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
};

const MAX_COLOURS = 3;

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
          disabled={chosen.length >= MAX_COLOURS && !chosen.includes(colour)}
          onPress={() => {
            onChange(toggled(chosen, colour));
            if (!chosen.includes(colour)) setAll(false);
          }}
        />
      ))}
      {!all && <Pill label="Add" icon={Plus} onPress={() => setAll(true)} />}
    </PillRow>
  );
}
