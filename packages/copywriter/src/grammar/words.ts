import type { Grammar } from './pack';

export function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Stands in for `\p{L}`, which takes milliseconds to compile in each of a few hundred patterns. */
const LATIN_LETTER = '[a-zß-öø-ÿœ]';

/** Matches a pattern only as whole words; `\b` knows no accents. */
export function wholeWords(pattern: string, flags = ''): RegExp {
  const words = pattern.replaceAll('\\p{L}', LATIN_LETTER);
  return new RegExp(`(?<!${LATIN_LETTER})(?:${words})(?!${LATIN_LETTER})`, `i${flags}`);
}

export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Words run together as in a hashtag, for comparing. */
export function runTogether(text: string): string {
  return wordsIn(withoutAccents(text)).join('');
}

/** Whether two texts have a word in common, articles and the like aside. */
export function sharesWord(one: string, other: string, { smallWords }: Grammar): boolean {
  const stem = (word: string) => word.replace(/s$/, '');
  const others = wordsIn(other).map(stem);
  return wordsIn(one).some((word) => !smallWords.includes(word) && others.includes(stem(word)));
}

/** Shorter words are mostly grammar, and nobody hears them twice. */
const SHORTEST_ECHO = 5;

/** The words of a template that a reader would notice from an earlier text. */
export function echoes(template: string, earlier: string): string[] {
  const [said, heard] = [template, earlier].map((text) => wordsIn(text.replace(/\{\w+\}/g, '')));
  const isHeard = (word: string) =>
    heard.some((other) => other.startsWith(word.slice(0, SHORTEST_ECHO)));
  return [...new Set(said)].filter((word) => word.length >= SHORTEST_ECHO && isHeard(word));
}

/** Whether two sentences, or their templates, start with the same word. */
export function opensAlike(one: string, other: string): boolean {
  return wordsIn(one).at(0) === wordsIn(other).at(0);
}

export function listOf(items: string[], { phrases }: Grammar): string {
  const last = items[items.length - 1];
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} ${phrases.and} ${last}` : last;
}

export function asSentence(text: string): string {
  return /[\p{L}\p{N})%]$/u.test(text) ? `${text}.` : text;
}

type Part = string | false | undefined;

export function present(parts: Part[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

export const sentences = (...parts: Part[]) => present(parts).join(' ');
export const lines = (...parts: Part[]) => present(parts).join('\n');
export const paragraphs = (...parts: Part[]) => present(parts).join('\n\n');

export const wordSet = (words: string) => new Set(words.split(' '));
