import { expect, it } from 'vitest';

import { parseFacts } from './parse-facts';

const clean = 'Material: linen\nSize: 38 x 42 cm\nWeight: 200 g\nSewn in Porto';

it('sorts labelled lines into facts and the rest into notes', () => {
  expect(parseFacts(clean)).toMatchObject({
    material: 'linen',
    size: '38 x 42 cm',
    notes: 'Weight: 200 g\nSewn in Porto',
    brand: '',
  });
});

it.each([
  ['Windows line ends and a byte order mark', `\ufeff${clean.replaceAll('\n', '\r\n')}\r\n`],
  [
    'blank lines and stray spaces',
    '\n  Material :  linen \n\n\tSize:38 x  42\u00a0cm\n \nWeight:   200 g\nSewn in Porto  ',
  ],
  ['labels in another case', 'MATERIAL: linen\nsize: 38 x 42 cm\nWEIGHT: 200 g\nSewn in Porto'],
  ['a pasted list', clean.replace(/^/gm, '- ')],
  [
    'other words for the labels',
    'Matière : linen\nDimensions: 38 x 42 cm\nWeight: 200 g\nBrand:\nSewn in Porto',
  ],
])('reads %s as it reads clean facts', (_, text) => {
  expect(parseFacts(text)).toEqual(parseFacts(clean));
});

it('keeps both the condition and the flaws', () => {
  expect(parseFacts('Condition: used\nflaws: none').condition).toBe('used; Flaws: none');
});

it('takes a link or a sentence with a colon for a note', () => {
  const notes = 'https://example.com/care\nOne thing you should know: it creaks';
  expect(parseFacts(notes).notes).toBe(notes);
});

it('refuses a fact over its limit, and names it', () => {
  expect(() => parseFacts(`Material: ${'x'.repeat(121)}`)).toThrow(
    'The material can be at most 120 characters.',
  );
});
