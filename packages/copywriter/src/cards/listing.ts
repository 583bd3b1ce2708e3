import { type ListingRules, listingRules, listingText, type Marketplace } from '#contract';

import { fieldProblems, listProblems } from '../check/fields';
import type { Wording } from '../grammar/pack';
import { capitalise } from '../grammar/template';
import { present, wordsIn } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, flawsOf } from './details';
import { searchTerms, takeWhileFitting } from './search-terms';
import { fittedTitle, otherNames } from './titles';

const BRIEF_TAGS = 6;

/** How many other names a title carries: buyers on Etsy and eBay search its every word. */
const termsInTitle: Record<Marketplace, number> = { amazon: 0, etsy: 2, ebay: 2, shopify: 0 };

/** Says in words what the marketplace bans as a sign, so that a fact keeps its meaning. */
function spellOut(text: string, banned: RegExp | undefined, { signs }: Wording): string {
  if (!banned) return text;
  const words: Record<string, string> = {
    '°': ` ${signs.degrees} `,
    '~': ` ${signs.about} `,
    '±': '+/-',
    '…': '...',
    '€': ' EUR ',
    '£': ' GBP ',
  };
  const spelled = text.replace(new RegExp(banned, 'gu'), (sign) => words[sign] ?? ' ');
  return spelled
    .replace(/ +/g, ' ')
    .replace(/ ([,.])/g, '$1')
    .trim();
}

/** Breaks a long text between words, so that all of it is shown. */
function wrap(text: string, limit: number): string[] {
  const pieces = text.match(new RegExp(`\\S.{0,${limit - 1}}(?= |$)|\\S{${limit}}`, 'g'));
  return pieces ?? [];
}

function bulletsFor(narrator: Narrator, rules: ListingRules, title: string): string[] {
  const { subject, voice, brief } = narrator;
  const { facts, kind, family, lexicon } = subject;
  const tidy = (text: string) =>
    capitalise(spellOut(text, rules.bullets.banned, lexicon.wording)).replace(/(?<!\.)\.$/, '');
  const { name, brand, colour, material, size, care } = detailsOf(subject);
  const [lead, pitch] = [
    narrator.say(kind.lead),
    narrator.pitch(voice.pitches.filter((line) => !line.includes('{shop}'))),
  ];
  const selling = [
    pitch,
    narrator.say(kind.tip),
    narrator.colourAdvice(),
    !facts.flawed && narrator.say(family.suits),
  ];
  const roomForAll = rules.bullets.max > rules.bullets.min * 2;
  const measured = roomForAll ? [material, size] : [present([material, size]).join('; ')];
  const stated = [
    !title.includes(facts.name) && name,
    !title.includes(facts.brand) && !narrator.hasSaid('brand') && brand,
    ...measured,
    care,
    ...facts.proseNotes,
    ...facts.labelledNotes,
  ];
  const usable = (parts: (string | false | undefined)[]) =>
    present(parts)
      .map(tidy)
      .filter(
        (bullet) => bullet.length >= (rules.bullets.shortest ?? 1) && !rules.barred?.test(bullet),
      )
      .filter(
        (bullet) => fieldProblems('A bullet', bullet, rules.bullets, lexicon.grammar).length === 0,
      );

  const flaws = wrap(tidy(flawsOf(subject)), rules.bullets.limit);
  const optional = usable(selling).slice(0, brief ? 2 : undefined);
  // Chosen by need (flaws, facts, then selling) and shown in reading order.
  const needed = [...flaws, ...usable([lead]), ...usable(stated), ...optional, ...usable([colour])];
  const kept = takeWhileFitting([...new Set(needed)], (taken) => withinCaps(taken, rules));
  const order = [...usable([lead]), ...optional, ...usable([colour]), ...usable(stated), ...flaws];
  return [...new Set(order)].filter((bullet) => kept.includes(bullet));
}

function withinCaps(bullets: string[], { bullets: { max, total } }: ListingRules): boolean {
  return bullets.length <= max && (!total || bullets.join(' ').length <= total.limit);
}

function tagsFor(narrator: Narrator, rules: ListingRules): string {
  const { grammar } = narrator.subject.lexicon;
  const singleWords = rules.tagSeparator === ' ';
  // Amazon's search terms are single words, each once, and no brand's name.
  const terms = searchTerms(narrator, { withNames: !singleWords }).map((term) =>
    term.replace(/’/g, "'"),
  );
  const tags = singleWords
    ? [...new Set(terms.flatMap(wordsIn))].filter(
        (word) => word.length > 1 && !grammar.smallWords.includes(word),
      )
    : terms;
  const fits = (taken: string[]) =>
    listProblems('tag', taken, rules.tags, grammar).length === 0 &&
    (!narrator.brief || taken.length <= BRIEF_TAGS);
  return takeWhileFitting(tags, fits).join(rules.tagSeparator);
}

export function* listing(narrator: Narrator, marketplace: Marketplace): Generator<string> {
  const rules = listingRules[marketplace];
  const title = fittedTitle(
    narrator,
    rules.title,
    otherNames(narrator, ', ').slice(0, termsInTitle[marketplace]),
  );
  yield listingText({
    title,
    bullets: bulletsFor(narrator, rules, title),
    tags: tagsFor(narrator, rules),
  });
}
