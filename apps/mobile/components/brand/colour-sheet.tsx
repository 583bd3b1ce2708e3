import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorPickerRef } from 'reanimated-color-picker';

import { hexColourSchema } from '#contract';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { radii, space } from '@/theme';

interface ColourSheetProps {
  /** Missing for a new colour. */
  colour?: string;
  onChoose: (colour: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

const STARTING_COLOUR = '#c2603c';

export function ColourSheet({ colour, onChoose, onRemove, onClose }: ColourSheetProps) {
  const [typed, setTyped] = useState(colour ?? STARTING_COLOUR);
  const [submitted, setSubmitted] = useState(false);
  const picker = useRef<ColorPickerRef>(null);
  const hex = hexColourSchema.safeParse(typed);

  const type = (text: string) => {
    setTyped(text);
    const parsed = hexColourSchema.safeParse(text);
    if (parsed.success) picker.current?.setColor(parsed.data, 0);
  };
  const submit = () => (hex.success ? onChoose(hex.data) : setSubmitted(true));

  return (
    <Sheet visible title={colour ? 'Change colour' : 'Add a colour'} onClose={onClose}>
      <ColorPicker
        ref={picker}
        value={colour ?? STARTING_COLOUR}
        boundedThumb
        sliderThickness={32}
        onCompleteJS={(chosen) => setTyped(chosen.hex)}
        style={styles.picker}
      >
        <Panel1 style={styles.panel} />
        <HueSlider style={styles.hue} />
      </ColorPicker>
      <Field
        label="Hex code"
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        error={submitted ? hex.error?.issues[0].message : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="Use this colour" onPress={submit} />
      {colour && <Button kind="quiet" label="Remove colour" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.lg, paddingBottom: space.sm },
  panel: { height: 170, borderRadius: radii.control },
  hue: { borderRadius: radii.pill },
});
