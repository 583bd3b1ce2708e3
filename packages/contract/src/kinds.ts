import { kindGroups } from './kinds-data';
import type { Category } from './product';

export const families = [
  'handbags',
  'travel',
  'pocket',
  'eyewear',
  'shoes',
  'outdoors',
  'sport',
  'jewellery',
  'tops',
  'layers',
  'dresses',
  'bottoms',
  'lounge',
  'underwear',
  'beach',
  'winter',
  'accessories',
  'baby',
  'fragrance',
  'care',
  'makeup',
  'teaCoffee',
  'table',
  'kitchen',
  'decor',
  'wall',
  'textiles',
  'furniture',
  'lighting',
  'plants',
  'stationery',
  'paper',
  'tech',
  'photo',
  'music',
  'toys',
  'games',
  'pets',
  'sweets',
  'pantry',
  'drinks',
  'craft',
  'household',
  'motoring',
] as const;
export type Family = (typeof families)[number];

/** How the product is normally set down. */
export type Rests = 'stands' | 'lies' | 'either';

export type Wear =
  | 'hand'
  | 'shoulder'
  | 'back'
  | 'eyes'
  | 'feet'
  | 'neck'
  | 'ears'
  | 'wrist'
  | 'finger'
  | 'head'
  | 'top'
  | 'dress'
  | 'legs';

export interface Kind {
  /** Also its English noun. */
  id: string;
  synonyms: string[];
  family: Family;
  category: Category;
  /** The usual longest side, as photographed. */
  sizeCm: number;
  rests: Rests;
  wear?: Wear;
}

export const kinds: Kind[] = kindGroups.flatMap(([family, category, rows]) =>
  rows.map(([id, sizeCm, rests, synonyms, wear]) => ({
    id,
    synonyms: synonyms ? synonyms.split(', ') : [],
    family,
    category,
    sizeCm,
    rests,
    wear,
  })),
);

function wordsOf(noun: string): string[] {
  return noun
    .toLowerCase()
    .replace(/’/g, "'")
    .split(/[\s,.-]+/)
    .filter(Boolean);
}

const kindByName = new Map(
  kinds.flatMap((kind) =>
    [kind.id, ...kind.synonyms].map((name) => [wordsOf(name).join(' '), kind]),
  ),
);

/** Plurals whose singular is another thing altogether. */
const pluralOnly = /^(shade|short|flat|pump|stud|hoop|wedge|boxer|slack)$/;

function named(words: string[]): Kind | undefined {
  const name = words.join(' ');
  const plural = pluralOnly.test(name) ? [] : [`${name}s`];
  const forms = [name, ...plural, name.replace(/s$/, ''), name.replace(/es$/, '')];
  return forms.map((form) => kindByName.get(form)).find(Boolean);
}

const leadIn =
  /^(an? |the )?((pair|set|bottle|jar|bunch|bar|box|tube|can|pack|bag|loaf|slice) of )?/;
const packaging = /^(bottle|jar|tube|tin|box|can|set)$/;

export interface KindMatch {
  kind: Kind;
  /** The words that named the kind, such as "tote" in "linen tote". */
  name: string;
  /** The words before them, which may narrow the kind ("linen") or change it ("sleeping" bag). */
  modifiers: string[];
}

export function matchKind(noun: string): KindMatch | undefined {
  const phrase = wordsOf(noun).join(' ').replace(leadIn, '');
  const words = phrase.replace(/ (with|in|for|on) .*/, '').split(' ');
  const contents = packaging.test(words[words.length - 1]) ? words.slice(0, -1) : [];
  // "Honey jar" sells honey, but "water bottle" sells a bottle: the longest name wins, then contents.
  for (let start = 0; start < words.length; start++) {
    for (const candidate of [words, contents]) {
      const kind = named(candidate.slice(start));
      if (kind) {
        return { kind, name: candidate.slice(start).join(' '), modifiers: words.slice(0, start) };
      }
    }
  }
  return undefined;
}

/** The kind that an English noun ends in, whatever its number, case and adjectives. */
export function findKind(noun: string): Kind | undefined {
  return matchKind(noun)?.kind;
}
