import type { Noun } from './lexicon';
import type { Grammar } from './pack';

/** A value marked `typed` is the seller's own: no rule of grammar or capitals may touch it. */
export type SlotValue = string | { typed: string } | undefined;

export interface Setting {
  grammar: Grammar;
  noun: Noun;
  values: Record<string, SlotValue>;
  /** Phrases that replace the language's own; `undefined` withholds one. */
  phrases?: Record<string, string | undefined>;
}

export interface Filled {
  text: string;
  slots: Set<string>;
}

export type Casing = 'sentence' | 'title' | 'asWritten';

/** While grammar is applied, a private-use character stands for each of the seller's values. */
const FIRST_STAND_IN = 0xe000;
const standIns = /[\ue000-\ue0ff]/g;

export function capitalise(text: string): string {
  return text.replace(
    /^([¿¡«“„"\s]*)(\p{Ll})/u,
    (_, mark: string, letter: string) => mark + letter.toUpperCase(),
  );
}

function applyCasing(text: string, casing: Casing, { titleCaseExcept }: Grammar): string {
  if (casing === 'asWritten') return text;
  if (casing === 'title' && titleCaseExcept) {
    const word = /[\p{L}\d'’]+/gu;
    return capitalise(
      text.replace(word, (found) => (titleCaseExcept.includes(found) ? found : capitalise(found))),
    );
  }
  return text
    .split(/(?<=[.?!] )/)
    .map(capitalise)
    .join('');
}

function agree(template: string, { form, plural }: Noun): string {
  return template.replace(/\[([^\]]*)\]/g, (_, choices: string) => {
    const options = choices.split('|');
    return options[options.length === 2 ? Number(plural) : form];
  });
}

/** Fills a template, or gives nothing when a slot that it needs has no value. */
export function fill(template: string, setting: Setting, casing: Casing): Filled | undefined {
  const { grammar, noun, values } = setting;
  const phrases: Record<string, string | undefined> = { ...grammar.phrases, ...setting.phrases };
  const typed: string[] = [];
  const slots = new Set<string>();

  function slotText(slot: string): string | undefined {
    const phrase = phrases[slot];
    if (phrase !== undefined) return expand(phrase);
    const value = values[slot];
    if (!value) return undefined;
    slots.add(slot);
    if (typeof value === 'string') return value.replace(standIns, '');
    return String.fromCharCode(FIRST_STAND_IN + typed.push(value.typed) - 1);
  }

  function expand(part: string): string | undefined {
    let complete = true;
    const text = agree(part, noun).replace(
      /<([^>]*)>|\{(\w+)\}/g,
      (_, optional: string | undefined, slot: string) => {
        if (optional !== undefined) return expand(optional) ?? '';
        const found = slotText(slot);
        complete &&= found !== undefined;
        return found ?? '';
      },
    );
    return complete ? text : undefined;
  }

  const expanded = expand(template);
  if (expanded === undefined) return undefined;
  const spaced = expanded.replace(/ {2,}/g, ' ').trim();
  const polished = grammar.polish.reduce((text, [from, to]) => text.replace(from, to), spaced);
  const cased = applyCasing(polished, casing, grammar);
  return {
    text: cased.replace(standIns, (mark) => typed[mark.charCodeAt(0) - FIRST_STAND_IN]),
    slots,
  };
}
