import { describe, expect, it } from 'vitest';

import {
  copyLanguages,
  families,
  kinds,
  knownMaterials,
  listingParts,
  findKind,
  tones,
} from '#contract';

import { checkCard } from '../check/check-card';
import { alternativesIn, lexiconOf, type Sayings } from '../grammar/lexicon';
import { fill } from '../grammar/template';
import { relativeNames } from '../plan/relatives';
import { cardsFor, requestFor } from '../testing/requests';

describe.each(copyLanguages)('the $name lexicon', ({ code }) => {
  /** The writer skips a draft that fails its checks, which would hide a sentence that always does. */
  function problemsIn(templates: string[], product: string, facts = {}): string[] {
    const { grammar, kinds: entries } = lexiconOf(code);
    const { noun } = entries[product] ?? entries.any;
    const values = {
      noun: noun.text,
      use: 'x',
      use2: 'y',
      use3: 'z',
      name: 'N',
      shop: 'S',
      size: 'M',
    };
    const setting = { grammar, noun, values, phrases: { it: '{this}', them: '{thisObject}' } };
    return templates.flatMap((template) => {
      const text = fill(template, setting, 'sentence')?.text;
      if (text === undefined || /[<>|]/.test(text)) return [`${template} cannot be filled`];
      const problems = checkCard(
        { type: 'facebook', text },
        requestFor(product, { language: code, facts }),
      );
      return problems.map((problem) => `${template}: ${problem}`);
    });
  }

  const namesProduct = (line: string) => /\{(it|this\w*|them)\}/.test(line);
  const isOptional = (row: string) => ['any broken', 'any child'].includes(row);
  const required = (rows: object) =>
    Object.keys(rows)
      .filter((row) => !isOptional(row))
      .sort();
  const sentencesOf = ({ leads, reasons, captions, quips, tips, uses }: Sayings) => [
    ...leads,
    ...reasons,
    ...captions,
    ...quips,
    ...tips,
    ...(uses.length > 0 ? [uses.join('; ')] : []),
  ];

  it('has every kind, each with a noun, three uses, its sentences and search terms', () => {
    const entries = lexiconOf(code).kinds;
    const expected = [...kinds.map(({ id }) => id), 'any', 'any clothing', 'any jewellery'];
    expect(required(entries)).toEqual(expected.sort());
    const unsound = kinds.filter(({ id }) => {
      const { noun, uses, leads, reasons, captions, quips, tips, terms } = entries[id];
      const lines = [...leads, ...reasons];
      return (
        noun.form < 0 ||
        uses.length < 3 ||
        [lines, terms].some((list) => list.length < 2) ||
        [captions, quips, tips].some((list) => list.length === 0) ||
        ![...lines, ...captions, ...quips].every(namesProduct)
      );
    });
    expect(unsound.map(({ id }) => id)).toEqual([]);
  });

  it('has narrower names only for products of a known kind', () => {
    expect([...lexiconOf(code).narrower.keys()].filter((name) => !findKind(name))).toEqual([]);
  });

  it('has rows only for listed relatives, each with a noun of a known form or lines of its own', () => {
    const unsound = [...lexiconOf(code).relatives].filter(
      ([name, { noun, leads }]) =>
        !relativeNames.includes(name) ||
        !leads.every(namesProduct) ||
        (noun ? noun.form < 0 : leads.length === 0),
    );
    expect(unsound.map(([name]) => name)).toEqual([]);
  });

  it('has every family, with hashtags and lines that name the product', () => {
    const entries = lexiconOf(code).families;
    expect(required(entries)).toEqual([...families, 'general'].sort());
    const unsound = Object.entries(entries).filter(
      ([, { hashtags, lines }]) => hashtags.length < 3 || !lines.every(namesProduct),
    );
    expect(unsound.map(([name]) => name)).toEqual([]);
  });

  it('claims nothing in the sentences of any kind or relative', () => {
    const { kinds: entries, relatives } = lexiconOf(code);
    const problems = [...Object.entries(entries), ...relatives].flatMap(([name, entry]) =>
      problemsIn(sentencesOf(entry), name),
    );
    expect(problems).toEqual([]);
  });

  it('claims nothing in the sentences of any family', () => {
    const problems = Object.values(lexiconOf(code).families).flatMap(
      ({ hooks, questions, suits, lines, terms, hashtags }) =>
        problemsIn(
          [
            ...Object.values(hooks).flat(),
            ...questions,
            ...suits,
            ...lines,
            terms.join('; '),
            `#${hashtags.join(' #')}`,
          ],
          'any',
        ),
    );
    expect(problems).toEqual([]);
  });

  it('claims nothing of a material but the material', () => {
    const notes = Object.entries(lexiconOf(code).wording.materialNotes ?? {});
    const problems = notes.flatMap(([material, note]) =>
      problemsIn(alternativesIn(note), 'bag', { material }),
    );
    expect(problems).toEqual([]);
  });

  it('claims nothing in any tone or about any colour', () => {
    const { voices, wording } = lexiconOf(code);
    const templates = [
      ...tones.flatMap((tone) => Object.values(voices[tone]).flat()),
      ...Object.values(wording.colours).flat().flatMap(alternativesIn),
    ];
    expect(problemsIn(templates, 'mug')).toEqual([]);
  });

  it('needs no fallback for any kind: its posts keep their hashtags, and its listing its tags', () => {
    const bare = kinds.filter(({ id }) => {
      const { x, instagram, marketplace } = cardsFor(id, {
        language: code,
        types: ['x', 'instagram', 'marketplace'],
      });
      return (
        !x.includes('#') ||
        !instagram.includes('#') ||
        listingParts(marketplace).tags.split(', ').length < 4
      );
    });
    expect(bare.map(({ id }) => id)).toEqual([]);
  });

  it('can name every material that it translates', () => {
    const { materials } = lexiconOf(code).wording;
    const unnamed = knownMaterials.filter((material) => {
      const { description } = cardsFor('bag', {
        language: code,
        types: ['description'],
        facts: { material },
      });
      return !description.toLowerCase().includes(materials[material].toLowerCase());
    });
    expect(unnamed).toEqual([]);
  });

  it('gives each kind a lead sentence of its own', () => {
    const leads = Object.values(lexiconOf(code).kinds).map(({ leads: [first] }) => first);
    expect(leads.filter((lead, index) => leads.indexOf(lead) !== index)).toEqual([]);
  });
});
