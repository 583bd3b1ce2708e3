import { type CopyLanguage, type Tone, tones } from '#contract';

import { packs } from '../languages';
import type { LanguagePack } from './pack';

export interface Noun {
  text: string;
  /** Its place in `grammar.forms`. */
  form: number;
  plural: boolean;
  countable: boolean;
}

export interface KindEntry {
  noun: Noun;
  /** Every name that the entry's sentences agree with, the usual one first. */
  names: string[];
  uses: string[];
  lead: string;
  /** More on why to want it, for the description and the listing. */
  reason?: string;
  /** For Instagram and X, so that neither repeats another card. */
  caption?: string;
  quip?: string;
  tip: string;
  terms: string[];
}

export interface FamilyEntry {
  hooks: Record<Tone, string>;
  question: string;
  suits: string;
  terms: string[];
  hashtags: string[];
}

export interface Lexicon extends Omit<LanguagePack, 'kinds' | 'families' | 'narrower'> {
  language: CopyLanguage;
  kinds: Record<string, KindEntry>;
  families: Record<string, FamilyEntry>;
  narrower: Map<string, Partial<Noun>>;
}

function readTable<Entry>(
  table: string,
  readRow: (cells: string[]) => Entry,
): Record<string, Entry> {
  const rows = table.split('\n').filter(Boolean);
  return Object.fromEntries(
    rows.map((row) => {
      const colon = row.indexOf(':');
      const cells = row.slice(colon + 1).split(/ \|(?= |$)/);
      return [row.slice(0, colon), readRow(cells.map((cell) => cell.trim()))];
    }),
  );
}

const listIn = (cell: string) => cell.split(', ').filter(Boolean);

function readKind(
  [head, uses, lead, tip, terms, reason, caption, quip]: string[],
  forms: string[],
): KindEntry {
  const [, spelled, mark, uncountable] = /^(.+) (\w+)(\*?)$/.exec(head) ?? [];
  const names = spelled.split('/');
  const noun = {
    text: names[0],
    form: forms.indexOf(mark),
    plural: mark.endsWith('p'),
    countable: !uncountable,
  };
  return {
    noun,
    names,
    uses: listIn(uses),
    lead,
    reason,
    caption,
    quip,
    tip,
    terms: listIn(terms),
  };
}

function readFamily(cells: string[]): FamilyEntry {
  const [question, suits, terms, hashtags] = cells.slice(tones.length);
  const hooks = Object.fromEntries(tones.map((tone, index) => [tone, cells[index]]));
  return {
    hooks: hooks as Record<Tone, string>,
    question,
    suits,
    terms: listIn(terms),
    hashtags: listIn(hashtags),
  };
}

function readNarrower([text, mark]: string[], forms: string[]): Partial<Noun> {
  return mark ? { text, form: forms.indexOf(mark), plural: mark.endsWith('p') } : { text };
}

const loaded = new Map<CopyLanguage, Lexicon>();

export function lexiconOf(language: CopyLanguage): Lexicon {
  const pack = packs[language];
  const lexicon = loaded.get(language) ?? {
    ...pack,
    language,
    kinds: readTable(pack.kinds, (cells) => readKind(cells, pack.grammar.forms)),
    families: readTable(pack.families, readFamily),
    narrower: new Map(
      Object.entries(
        readTable(pack.narrower ?? '', (cells) => readNarrower(cells, pack.grammar.forms)),
      ),
    ),
  };
  loaded.set(language, lexicon);
  return lexicon;
}
