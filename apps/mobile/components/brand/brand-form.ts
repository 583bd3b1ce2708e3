import {
  brandSchema,
  campaignScenes,
  moodFor,
  suggestBackdrop,
  suggestScene,
  type Brand,
} from '#contract';
import { listed } from '@/utils/words';

/** The brand as it is typed: the tone words are one line. */
export type BrandForm = Omit<Brand, 'toneWords'> & { toneWords: string };

export function formOf(brand: Brand): BrandForm {
  return { ...brand, toneWords: brand.toneWords.join(', ') };
}

export function splitToneWords(line: string): string[] {
  const words = line.split(/[,;\n]/).map((word) => word.trim().toLowerCase());
  return [...new Set(words.filter(Boolean))];
}

export function readBrand(form: BrandForm) {
  return brandSchema.safeParse({ ...form, toneWords: splitToneWords(form.toneWords) });
}

const gradeWords = [
  ['warmth', 'warmer', 'cooler'],
  ['brightness', 'brighter', 'darker'],
  ['vividness', 'more vivid', 'more muted'],
] as const;

/** What the visual notes will do, in a sentence; undefined if no word of them has an effect. */
export function effectOfNotes(visualNotes: string): string | undefined {
  const brand = { ...brandSchema.parse({}), visualNotes };
  const mood = moodFor({ brand });
  const grades = gradeWords
    .filter(([grade]) => mood[grade] !== 0)
    .map(([grade, more, less]) => (mood[grade] > 0 ? more : less));
  const backdrop = suggestBackdrop(brand);
  const scene = campaignScenes.find(({ id }) => id === suggestScene(brand));

  const effects = [
    grades.length > 0 && `Sets become ${listed(grades)}.`,
    mood.props === 'hidden' && 'Props are left out.',
    backdrop && `Studio suggests ${backdrop.name}.`,
    scene && `Campaign suggests ${scene.name}.`,
  ];
  return effects.filter(Boolean).join(' ') || undefined;
}
