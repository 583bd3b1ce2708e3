import Brush from 'lucide-react-native/icons/brush';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { PillGroup } from '@/components/ui/pills';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { useRoom } from '@/hooks/use-room';
import { space } from '@/theme';

import type { FixTool } from './fix-canvas';

const effects = [
  { value: 'keep', label: 'Keep', icon: Plus },
  { value: 'remove', label: 'Remove', icon: Minus },
] as const;

export function FixTools({ tool, onChange }: { tool: FixTool; onChange: (tool: FixTool) => void }) {
  const { narrow } = useRoom();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.effects}>
          <PillGroup
            fill
            label="What a touch does"
            options={narrow ? effects.map(({ value, label }) => ({ value, label })) : effects}
            value={tool.keep ? 'keep' : 'remove'}
            onChange={(effect) => onChange({ ...tool, keep: effect === 'keep' })}
          />
        </View>
        <IconButton
          icon={Pointer}
          label="Tap a part"
          selected={tool.type === 'tap'}
          onPress={() => onChange({ ...tool, type: 'tap' })}
        />
        <IconButton
          icon={Brush}
          label="Brush"
          selected={tool.type === 'brush'}
          onPress={() => onChange({ ...tool, type: 'brush' })}
        />
      </View>
      <View style={styles.detail}>
        {tool.type === 'brush' ? (
          <Slider
            label="Brush size"
            value={tool.brushSize}
            min={4}
            max={60}
            step={1}
            onChange={(brushSize) => onChange({ ...tool, brushSize })}
          />
        ) : (
          <Text variant="small" centred>
            {tool.keep
              ? 'Blue is left out. Tap a part to bring it back.'
              : 'Blue is left out. Tap a part to remove it too.'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  effects: { flex: 1 },
  detail: { minHeight: 48, justifyContent: 'center' },
});
