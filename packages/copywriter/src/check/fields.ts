import { countField, type FieldRules, type ListRules } from '#contract';

import type { Grammar } from '../grammar/pack';
import { present, wordsIn } from '../grammar/words';

const timesIn = (items: string[], wanted: string) => items.filter((item) => item === wanted).length;

/** How one field breaks its channel's limits. `field` opens each sentence: "The title". */
export function fieldProblems(
  field: string,
  text: string,
  rules: FieldRules,
  grammar: Grammar,
): string[] {
  const { used, limit, unit } = countField(text, rules);
  const banned = rules.banned?.exec(text)?.[0];
  const twice = [...(rules.once ?? '')].find((sign) => timesIn([...text], sign) > 1);
  const { maxWordRepeats, maxHashtags = Infinity } = rules;
  const words = maxWordRepeats
    ? wordsIn(text).filter((word) => !grammar.smallWords.includes(word))
    : [];
  const repeated = words.find((word) => timesIn(words, word) > (maxWordRepeats ?? Infinity));
  const hashtags = text.match(/#\p{L}/gu)?.length ?? 0;
  return present([
    text.trim() === '' && `${field} is empty.`,
    used > limit && `${field} has ${used} ${unit}; the limit is ${limit}.`,
    banned && `${field} may not contain "${banned}".`,
    twice && `${field} may contain "${twice}" only once.`,
    repeated && `${field} repeats "${repeated}" too often.`,
    hashtags > maxHashtags && `${field} has ${hashtags} hashtags; the limit is ${maxHashtags}.`,
  ]);
}

export function listProblems(
  item: string,
  items: string[],
  rules: ListRules,
  grammar: Grammar,
): string[] {
  const { min, max, shortest = 1, total } = rules;
  return present([
    (items.length < min || items.length > max) &&
      `There are ${items.length} ${item}s; give ${min} to ${max}.`,
    items.some((text) => text.length < shortest) &&
      `Each ${item} needs at least ${shortest} characters.`,
    ...items.flatMap((text, index) =>
      fieldProblems(`The ${item} in place ${index + 1}`, text, rules, grammar),
    ),
    ...(total && items.length > 0
      ? fieldProblems(`The list of ${item}s`, items.join(' '), total, grammar)
      : []),
  ]);
}
