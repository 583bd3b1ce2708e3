import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { readingSchema, type Reading, type ReadingCorrection } from '#contract';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { Pill, PillRow } from '@/components/ui/pills';
import { Text } from '@/components/ui/text';
import { categoryOptions } from '@/constants/categories';
import { space } from '@/theme';
import { capitalised } from '@/utils/words';

import { ColourChips } from './colour-chips';

interface ReadingChipsProps {
  reading: Reading;
  onCorrect: (changes: ReadingCorrection) => void;
}

const SHOWN_GUESSES = 4;

export function ReadingChips({ reading, onCorrect }: ReadingChipsProps) {
  // Kept as first seen, so that chips do not change places under the finger.
  const [guesses] = useState([reading.product, ...reading.alternatives].slice(0, SHOWN_GUESSES));
  const [naming, setNaming] = useState(false);
  const [recategorising, setRecategorising] = useState(false);

  return (
    <>
      <View style={styles.group}>
        <Text variant="label">Product</Text>
        <PillRow>
          {[...new Set([...guesses, reading.product])].map((product) => (
            <Pill
              key={product}
              role="radio"
              label={capitalised(product)}
              selected={product === reading.product}
              onPress={() => onCorrect({ product })}
            />
          ))}
          <Pill label="Something else" icon={Pencil} onPress={() => setNaming(true)} />
        </PillRow>
      </View>
      <View style={styles.group}>
        <Text variant="label">Colours, the main one first</Text>
        <ColourChips chosen={reading.colours} onChange={(colours) => onCorrect({ colours })} />
      </View>
      <View style={styles.group}>
        <Text variant="label">Category</Text>
        <PillRow>
          {categoryOptions
            .filter(({ value }) => recategorising || value === reading.category)
            .map(({ value, label }) => (
              <Pill
                key={value}
                role="radio"
                label={label}
                selected={value === reading.category}
                onPress={() => onCorrect({ category: value })}
              />
            ))}
          {!recategorising && (
            <Pill label="Change category" icon={Pencil} onPress={() => setRecategorising(true)} />
          )}
        </PillRow>
      </View>
      {naming && (
        <NamingDialog
          onName={(product) => onCorrect({ product })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

function NamingDialog({
  onName,
  onClose,
}: {
  onName: (name: string) => void;
  onClose: () => void;
}) {
  const [typed, setTyped] = useState('');
  const name = readingSchema.shape.product.safeParse(typed);
  const submit = () => {
    if (!name.success) return;
    onName(name.data);
    onClose();
  };

  return (
    <Dialog
      visible
      title="What is it?"
      confirm={{ label: 'Use this', disabled: !name.success, onPress: submit }}
      onClose={onClose}
    >
      <Field
        label="Kind of product"
        hint="A word or two in English. Its own name goes under Your facts."
        placeholder="tote bag"
        autoFocus
        autoCapitalize="none"
        value={typed}
        error={typed.trim() ? name.error?.issues[0].message : undefined}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
