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
import { lexiconOf } from '../grammar/lexicon';
import { fill } from '../grammar/template';
import { cardsFor, requestFor } from '../testing/requests';

describe.each(copyLanguages)('the $name lexicon', ({ code }) => {
  /** The writer skips a draft that fails its checks, which would hide a sentence that always does. */
  function problemsIn(templates: string[], product: string): string[] {
    const { grammar, kinds: entries } = lexiconOf(code);
    const { noun } = entries[product];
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
        requestFor(product, { language: code }),
      );
      return problems.map((problem) => `${template}: ${problem}`);
    });
  }

  it('has every kind, each with a noun, three uses, its sentences and search terms', () => {
    const entries = lexiconOf(code).kinds;
    const expected = [...kinds.map(({ id }) => id), 'any', 'any clothing', 'any jewellery'];
    expect(Object.keys(entries).sort()).toEqual(expected.sort());
    const unsound = kinds.filter(({ id }) => {
      const { noun, uses, lead, reason = '', caption = '', quip = '', tip, terms } = entries[id];
      const namesProduct = [lead, reason, caption, quip].every((line) =>
        /\{(it|this\w*|them)\}/.test(line),
      );
      return noun.form < 0 || uses.length !== 3 || !namesProduct || !tip || terms.length < 2;
    });
    expect(unsound.map(({ id }) => id)).toEqual([]);
  });

  it('has narrower names only for products of a known kind', () => {
    expect([...lexiconOf(code).narrower.keys()].filter((name) => !findKind(name))).toEqual([]);
  });

  it('has every family', () => {
    const entries = lexiconOf(code).families;
    expect(Object.keys(entries).sort()).toEqual([...families, 'general'].sort());
    expect(Object.keys(entries).filter((name) => entries[name].hashtags.length < 3)).toEqual([]);
  });

  it('claims nothing in the sentences of any kind or family', () => {
    const lexicon = lexiconOf(code);
    const problems = kinds.flatMap(({ id, family }) => {
      const { lead, tip, uses, reason = '', caption = '', quip = '' } = lexicon.kinds[id];
      const { hooks, question, suits, terms, hashtags } = lexicon.families[family];
      const shared = [
        ...Object.values(hooks),
        question,
        suits,
        terms.join('; '),
        `#${hashtags.join(' #')}`,
      ];
      return problemsIn(
        [
          lead,
          tip,
          ...[reason, caption, quip].filter(Boolean),
          uses.join('; '),
          ...(id === kinds.find((kind) => kind.family === family).id ? shared : []),
        ],
        id,
      );
    });
    expect(problems).toEqual([]);
  });

  it('claims nothing in any tone or about any colour', () => {
    const { voices, wording } = lexiconOf(code);
    const templates = [
      ...tones.flatMap((tone) => Object.values(voices[tone]).flat()),
      ...Object.values(wording.colours).flat(),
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
      return !description.includes(materials[material]);
    });
    expect(unnamed).toEqual([]);
  });

  it('gives each kind a lead sentence of its own', () => {
    const leads = Object.values(lexiconOf(code).kinds).map(({ lead }) => lead);
    expect(leads.filter((lead, index) => leads.indexOf(lead) !== index)).toEqual([]);
  });
});
