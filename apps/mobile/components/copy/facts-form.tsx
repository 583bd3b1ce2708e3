import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  claimsLeftOut,
  factLimits,
  factsSchema,
  factsToAskFor,
  type FactName,
  type FactPrompt,
  type Facts,
  type ProjectDetail,
  type ReadyProduct,
} from '#contract';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pills';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFacts, useLabelText, useSaveFacts } from '@/hooks/use-copy';
import { jot } from '@/store/copy-desk';
import { space } from '@/theme';
import { fieldErrors } from '@/utils/field-errors';
import { listed } from '@/utils/words';

export const factNames: Record<FactName, string> = {
  name: 'Product name',
  brand: 'Brand',
  material: 'Material',
  size: 'Size',
  condition: 'Condition and flaws',
  care: 'Care',
  notes: 'Notes',
};

/** The counter appears only once it matters. */
const NEAR_LIMIT = 0.8;

interface FactsFormProps {
  project: ProjectDetail;
  product: ReadyProduct;
}

export function FactsForm({ project, product }: FactsFormProps) {
  const facts = useFacts(project);
  // A failure here keeps the draft, and shows when Generate sends it again.
  const save = useSaveFacts(project.id);
  const labelLines = useLabelText(product).data ?? [];
  const [everything, setEverything] = useState(false);
  const [opened, setOpened] = useState<FactName[]>([]);
  const errors = fieldErrors(factsSchema.safeParse(facts).error);
  const leftOut = claimsLeftOut(facts).map((claim) => `"${claim}"`);

  const prompts = factsToAskFor(product.reading.product);
  const others = (Object.keys(factNames) as FactName[]).filter(
    (name) => !prompts.some((prompt) => prompt.name === name),
  );
  const shownOthers = others.filter((name) => everything || facts[name] || opened.includes(name));
  const fields: FactPrompt[] = [
    ...prompts,
    ...shownOthers.map((name) => ({ name, question: factNames[name], example: '' })),
  ];

  const change = (changes: Partial<Facts>) => jot('facts', project.id, { ...facts, ...changes });
  const settle = (changes: Partial<Facts>) => {
    change(changes);
    save.mutate();
  };

  return (
    <Section
      title="Your facts"
      hint="Optional. A photo can't prove these, so the text states only what you give here."
    >
      <View style={styles.fields}>
        <FactOffer
          caption="Tap to use this name in the text."
          offers={[project.name]}
          value={facts.name}
          onChoose={(name) => settle({ name })}
        />
        {fields.map(({ name, question, example }) => (
          <Field
            key={name}
            label={question}
            placeholder={example && `e.g. ${example}`}
            multiline={name === 'notes'}
            value={facts[name]}
            limit={
              facts[name].length > factLimits[name] * NEAR_LIMIT ? factLimits[name] : undefined
            }
            error={errors[name]}
            onChangeText={(text) => change({ [name]: text })}
            // Emptying a field must not take it away mid-edit.
            onFocus={() => setOpened([...opened, name])}
            onBlur={() => save.mutate()}
          />
        ))}
        {leftOut.length > 0 && (
          <Notice
            tone="warning"
            message={`${listed(leftOut)} will be left out, in notes with its whole sentence. EU law bans general green claims.`}
          />
        )}
        {/* Last, since it arrives late and would push a field from under the finger. */}
        <FactOffer
          caption="Read on the label. Tap one if it is the brand."
          offers={labelLines}
          value={facts.brand}
          onChoose={(brand) => settle({ brand })}
        />
        {shownOthers.length < others.length && (
          <Button
            kind="secondary"
            label="More facts"
            icon={Plus}
            onPress={() => setEverything(true)}
          />
        )}
      </View>
    </Section>
  );
}

interface FactOfferProps {
  caption: string;
  offers: string[];
  value: string;
  onChoose: (value: string) => void;
}

/** Words that the app already has. They become a fact only by the seller's tap. */
function FactOffer({ caption, offers, value, onChoose }: FactOfferProps) {
  if (offers.length === 0) return null;
  return (
    <View style={styles.offer}>
      <Text variant="label">{caption}</Text>
      <PillRow>
        {offers.map((offer) => (
          <Pill
            key={offer}
            role="checkbox"
            label={offer}
            selected={offer === value}
            onPress={() => onChoose(offer === value ? '' : offer)}
          />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.gutter }, offer: { gap: space.sm } });
