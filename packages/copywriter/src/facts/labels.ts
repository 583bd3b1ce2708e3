import { type LabelName, labelNames, type Wording } from '../grammar/pack';
import { packs } from '../languages';

export function printedLabel(name: LabelName, wording: Wording): string {
  return wording.labels[name].split(', ')[0];
}

/** A seller may label facts in any of the languages, whichever the cards are in. */
const labelBySpelling = new Map(
  Object.values(packs).flatMap(({ wording }) =>
    labelNames.flatMap((name) =>
      wording.labels[name].split(', ').map((spelling) => [spelling.toLowerCase(), name] as const),
    ),
  ),
);

export interface LabelledLine {
  /** In lower case. */
  label: string;
  name?: LabelName;
  value: string;
}

/** Reads "Material: linen". A label is up to three words, so a sentence with a colon is not one. */
export function readLabelled(line: string): LabelledLine | undefined {
  const [, typed, value] = /^(\p{L}+(?: [\p{L}&]+){0,2}) ?[:：](?!\/\/) ?(.*)$/u.exec(line) ?? [];
  if (!typed) return undefined;
  const label = typed.toLowerCase();
  return { label, name: labelBySpelling.get(label), value };
}

/** Lines without blank ones, stray spaces or the marks of a pasted list. */
export function tidyLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/[\r\n\u2028\u2029]/)
    .map((line) =>
      line
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^[-*•–] /, ''),
    )
    .filter(Boolean);
}
