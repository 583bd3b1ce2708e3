import { View } from 'react-native';

import { untouchedPlacement, type Placement } from '#contract';
import { Section } from '@/components/ui/section';
import { Slider } from '@/components/ui/slider';
import { percent } from '@/utils/words';

import { placementLimits } from './placement';

interface PlacementControlsProps {
  /** Missing until the seller changes it. */
  placement: Placement | undefined;
  canTurn: boolean;
  onChange: (placement: Placement | undefined) => void;
}

const degrees = (value: number) => `${Math.round(value)}°`;

const controls = [
  { name: 'scale', label: 'Size', step: 0.01, format: percent },
  { name: 'rotation', label: 'Turn', step: 1, format: degrees },
  { name: 'x', label: 'Across', step: 0.01, format: percent },
  { name: 'y', label: 'Down', step: 0.01, format: percent },
] as const;

export function PlacementControls({ placement, canTurn, onChange }: PlacementControlsProps) {
  const current = placement ?? untouchedPlacement;
  return (
    <Section
      title="Position"
      hint="You can also drag, pinch and twist the preview."
      action={placement && { label: 'Reset', onPress: () => onChange(undefined) }}
    >
      <View>
        {controls
          .filter(({ name }) => canTurn || name !== 'rotation')
          .map(({ name, ...slider }) => (
            <Slider
              key={name}
              {...slider}
              {...placementLimits[name]}
              value={current[name]}
              onChange={(value) => onChange({ ...current, [name]: value })}
            />
          ))}
      </View>
    </Section>
  );
}
