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

/** What is said of a kind of product. */
export interface Sayings {
  uses: string[];
  /** Why to want it. A lead can open a card, and a reason follows one. */
  leads: string[];
  reasons: string[];
  /** For Instagram and X, so that neither repeats another card. */
  captions: string[];
  quips: string[];
  tips: string[];
  terms: string[];
}

export interface KindEntry extends Sayings {
  noun: Noun;
  /** Every name that the entry's sentences agree with, the usual one first. */
  names: string[];
}

/** An English row leaves the noun to the reading, and another language's may give nothing else. */
export type RelativeEntry = Sayings & Partial<KindEntry>;

export interface FamilyEntry {
  hooks: Record<Tone, string[]>;
  questions: string[];
  suits: string[];
  terms: string[];
  hashtags: string[];
  lines: string[];
}

export interface Lexicon extends Pick<LanguagePack, 'grammar' | 'wording' | 'voices'> {
  language: CopyLanguage;
  kinds: Record<string, KindEntry>;
  families: Record<string, FamilyEntry>;
  relatives: Map<string, RelativeEntry>;
  narrower: Map<string, Partial<Noun>>;
}

const listIn = (cell = '') => cell.split(', ').filter(Boolean);

export const alternativesIn = (cell = '') => cell.split(' // ').filter(Boolean);

function readTable<Entry>(table = '', readRow: (cells: string[]) => Entry): [string, Entry][] {
  const rows = table.replace(/\n +/g, ' ').split('\n').filter(Boolean);
  return rows.flatMap((row) => {
    const colon = row.indexOf(':');
    const cells = row.slice(colon + 1).split(/ \|(?= |$)/);
    const entry = readRow(cells.map((cell) => cell.trim()));
    return listIn(row.slice(0, colon)).map((id): [string, Entry] => [id, entry]);
  });
}

const formOf = (mark: string, forms: string[]) => ({
  form: forms.indexOf(mark),
  plural: mark.endsWith('p'),
});

function readSayings([, uses, leads, tips, terms, reasons, captions, quips]: string[]): Sayings {
  return {
    uses: listIn(uses),
    leads: alternativesIn(leads),
    reasons: alternativesIn(reasons),
    captions: alternativesIn(captions),
    quips: alternativesIn(quips),
    tips: alternativesIn(tips),
    terms: listIn(terms),
  };
}

function readKind(cells: string[], forms: string[]): KindEntry {
  const [, spelled, mark, uncountable] = /^(.+) (\w+)(\*?)$/.exec(cells[0]) ?? [];
  const names = spelled.split('/');
  const noun = { text: names[0], ...formOf(mark, forms), countable: !uncountable };
  return { noun, names, ...readSayings(cells) };
}

function readFamily(cells: string[]): FamilyEntry {
  const [questions, suits, terms, hashtags, lines] = cells.slice(tones.length);
  const hooks = tones.map((tone, index) => [tone, alternativesIn(cells[index])]);
  return {
    hooks: Object.fromEntries(hooks) as FamilyEntry['hooks'],
    questions: alternativesIn(questions),
    suits: alternativesIn(suits),
    terms: listIn(terms),
    hashtags: listIn(hashtags),
    lines: alternativesIn(lines),
  };
}

function readPack(language: CopyLanguage): Lexicon {
  const pack = packs[language];
  const { forms } = pack.grammar;
  const readRelative = (cells: string[]) =>
    cells[0] ? readKind(cells, forms) : readSayings(cells);
  const readNarrower = ([text, mark]: string[]) => ({ text, ...(mark && formOf(mark, forms)) });
  return {
    ...pack,
    language,
    kinds: Object.fromEntries(readTable(pack.kinds, (cells) => readKind(cells, forms))),
    families: Object.fromEntries(readTable(pack.families, readFamily)),
    relatives: new Map(readTable(pack.relatives, readRelative)),
    narrower: new Map(readTable(pack.narrower, readNarrower)),
  };
}

const loaded = new Map<CopyLanguage, Lexicon>();

export function lexiconOf(language: CopyLanguage): Lexicon {
  const lexicon = loaded.get(language) ?? readPack(language);
  loaded.set(language, lexicon);
  return lexicon;
}
