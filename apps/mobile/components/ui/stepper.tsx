import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { IconButton } from './icon-button';

interface StepperProps {
  /** What is stepped through, such as "pose". */
  noun: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
  children: ReactNode;
}

/** Previous and Next, either side of what they change. */
export function Stepper({ noun, index, count, onChange, children }: StepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${noun}`}
        disabled={index >= count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
});
