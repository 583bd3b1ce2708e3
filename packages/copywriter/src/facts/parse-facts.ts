import { type FactName, type Facts, factsSchema, Refusal } from '#contract';

import type { LabelName } from '../grammar/pack';
import { capitalise } from '../grammar/template';
import { readLabelled, tidyLines } from './labels';

const factOfLabel: Partial<Record<LabelName, FactName>> = {
  name: 'name',
  brand: 'brand',
  material: 'material',
  size: 'size',
  dimensions: 'size',
  capacity: 'size',
  condition: 'condition',
  care: 'care',
  notes: 'notes',
};

function readLine(line: string): [FactName, string] {
  const labelled = readLabelled(line);
  if (!labelled) return ['notes', line];
  const { label, name, value } = labelled;
  const fact = name && factOfLabel[name];
  if (fact) return [fact, value];
  // These keep their label: "Flaws: none" must not become "Condition: none".
  const relabelled =
    value && `${isAcronym(label) ? label.toUpperCase() : capitalise(label)}: ${value}`;
  return [name === 'flaws' ? 'condition' : 'notes', relabelled];
}

function isAcronym(label: string): boolean {
  return /^(sku|ean|upc|isbn|gtin|mpn|usb|ram|spf|uv|abv|uk|us|eu)$/.test(label);
}

/** Reads one fact a line, as "Material: linen" or free text. Refuses a fact over its limit. */
export function parseFacts(text: string): Facts {
  const facts: Partial<Facts> = {};
  for (const [name, value] of tidyLines(text).map(readLine)) {
    if (!value) continue;
    const earlier = facts[name];
    facts[name] = earlier ? `${earlier}${name === 'notes' ? '\n' : '; '}${value}` : value;
  }
  const parsed = factsSchema.safeParse(facts);
  if (!parsed.success) throw new Refusal('facts_too_long', parsed.error.issues[0].message);
  return parsed.data;
}
