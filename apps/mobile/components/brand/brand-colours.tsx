import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { brandLimits } from '#contract';
import { IconButton } from '@/components/ui/icon-button';
import { PillRow } from '@/components/ui/pills';
import { Swatch } from '@/components/ui/swatch';

import { ColourSheet } from './colour-sheet';

interface BrandColoursProps {
  colours: string[];
  onChange: (colours: string[]) => void;
}

export function BrandColours({ colours, onChange }: BrandColoursProps) {
  const [editing, setEditing] = useState<number>();

  const replace = (index: number, ...replacement: string[]) => {
    onChange([
      ...new Set([...colours.slice(0, index), ...replacement, ...colours.slice(index + 1)]),
    ]);
    setEditing(undefined);
  };

  return (
    <PillRow>
      {colours.map((colour, index) => (
        <Swatch
          key={colour}
          role="button"
          colour={colour}
          label={`Change colour ${colour}`}
          onPress={() => setEditing(index)}
        />
      ))}
      {colours.length < brandLimits.colours && (
        <IconButton icon={Plus} label="Add a colour" onPress={() => setEditing(colours.length)} />
      )}
      {editing !== undefined && (
        <ColourSheet
          colour={colours[editing]}
          onChoose={(colour) => replace(editing, colour)}
          onRemove={() => replace(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </PillRow>
  );
}
