import { describe, expect, it, vi } from 'vitest';

import { answers, fails, misbehaviours, mockModel } from '../larger-model/testing/mock-model';
import { readLabel, surePhrases } from './read-label';
import { readProduct } from './read-product';
import { closeUpOn, drawn, drawnMug } from './testing/drawn';

const cutoutPng = await drawnMug('#c81e1e');
const closeUp = await closeUpOn('#cfe0f5', cutoutPng);
const redMug = {
  product: expect.stringMatching(/mug|cup/),
  category: 'other',
  colours: ['red'],
  labelText: [],
};

it('reads the product, and not its ground, with the built-in model', async () => {
  expect(await readProduct({ closeUp, cutoutPng })).toMatchObject(redMug);
});

describe('with a larger model', () => {
  const reply = {
    product: 'Denby stoneware mug',
    alternatives: ['Mug', 'Beaker'],
    category: 'bag',
    colour: 'white',
  };

  it("strips its nouns, takes the kind's category and checks its colour", async () => {
    const { server, requests } = await mockModel(misbehaviours.breaksItsJson, answers(reply));
    expect(await readProduct({ closeUp, cutoutPng, largerModel: server })).toEqual({
      ...redMug,
      product: 'mug',
      alternatives: ['beaker'],
    });
    expect(JSON.stringify(requests[1].body.messages)).toContain('data:image/jpeg;base64,');
  });

  it('falls back to the built-in model, and says why', async () => {
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { server } = await mockModel(fails(400));
    expect(await readProduct({ closeUp, cutoutPng, largerModel: server })).toMatchObject(redMug);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('status 400'));
    warn.mockRestore();
  });
});

describe('label text', () => {
  it('is read from the product', async () => {
    // Strokes rather than a font, which a machine may lack.
    const tile = await drawn(`<rect y="120" width="600" height="360" rx="30" fill="#1c3f94"/>
      <path d="M70 220V380M70 300H150M150 220V380M280 220H200V380H280M200 300H270M330 220V380H400M450 380V220H490a42 42 0 0 1 0 85H450"
        fill="none" stroke="#fff" stroke-width="22"/>`);
    expect((await readLabel(tile)).map((words) => words.toUpperCase())).toEqual(['HELP']);
  });

  it('is not invented for a blank product', async () => {
    expect(await readLabel(cutoutPng)).toEqual([]);
  });

  it('keeps the surest reading of each line, and no refusal', () => {
    const said = {
      'Fernleaf.': 0.25,
      'FERNLEAF.': 0.2,
      'Fernloaf.': 0.35,
      'Hand.': 0.5,
      '"Hand Wash".': 0.7,
      'Lavender.': 0.1,
      'No brand.': 0.9,
      '12.': 0.9,
    };
    const phrases = surePhrases(
      Object.entries(said).map(([text, probability]) => ({ text, probability })),
    );
    expect(phrases).toEqual(['Hand Wash', 'Fernleaf']);
  });
});
