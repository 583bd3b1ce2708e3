import {
  type ListingRules,
  listingRules,
  listingText,
  type ListRules,
  type Marketplace,
} from '#contract';

import { fieldProblems, listProblems } from '../check/fields';
import type { Wording } from '../grammar/pack';
import { capitalise } from '../grammar/template';
import { present, wordsIn } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import type { Subject } from '../plan/subject';
import { detailsOf, flawsOf, notesOf } from './details';
import { sellingLines } from './selling-lines';
import { searchTerms, takeWhileFitting, widerTerms } from './search-terms';
import { fittedTitle, otherNames } from './titles';

const BRIEF_TAGS = 6;

/** With no more bullets than this, material and size share one, and so do the notes. */
const FEW_BULLETS = 5;
const MOST_NOTE_BULLETS = 5;

/** Past this many bullets of the seller's own, uses and advice are padding. */
const FACTS_ENOUGH = 3;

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

/** The share of a bullet to fill before breaking early, at the end of a clause. */
const FULL_ENOUGH = 0.75;

/** Breaks a long text over bullets, so that all of it is shown and no last piece is too short. */
function wrap(text: string, { limit, shortest = 1 }: ListRules): string[] {
  const leavesEnough = `(?=$| .{${shortest}})`;
  const whole = `\\S.{0,${limit - 1}}$`;
  const afterClause = `\\S.{${Math.round(limit * FULL_ENOUGH)},${limit - 1}}(?<=[.,;!?])${leavesEnough}`;
  const betweenWords = `\\S.{${shortest - 1},${limit - 1}}${leavesEnough}`;
  const insideWord = `\\S.{0,${limit - 1}}(?=$|.{${shortest + 1}})`;
  return (
    text.match(new RegExp([whole, afterClause, betweenWords, insideWord].join('|'), 'g')) ?? []
  );
}

const isShort = (bullet: string, { shortest = 1 }: ListRules) => bullet.length < shortest;

function asBullet(text: string, { banned }: ListRules, { lexicon }: Subject): string {
  return capitalise(spellOut(text, banned, lexicon.wording)).replace(/(?<!\.)\.$/, '');
}

/** The condition and the flaws in full, in as many bullets as they need. */
export function flawBullets(subject: Subject, rules: ListRules): string[] {
  const disclosed = asBullet(flawsOf(subject), rules, subject);
  const padded = asBullet(`${subject.noun.text} – ${disclosed}`, rules, subject);
  return wrap(disclosed && isShort(disclosed, rules) ? padded : disclosed, rules);
}

/** The seller's facts that neither the title nor the sentences have given. */
function factBullets(narrator: Narrator, listing: ListingRules, title: string): string[] {
  const { bullets: rules, barred } = listing;
  const { facts, lexicon } = narrator.subject;
  const { name, brand, material, size, care } = detailsOf(narrator.subject);
  const measured = present([material, size]);
  const notes = notesOf(facts.proseNotes);
  const few = rules.max <= FEW_BULLETS;
  const sharesBullet = few || facts.proseNotes.length > MOST_NOTE_BULLETS;
  const fitsOne = notes.length <= rules.limit && !barred?.test(notes);
  return present([
    !title.includes(facts.name) && !narrator.hasSaid('name') && name,
    !title.includes(facts.brand) && !narrator.hasSaid('brand') && brand,
    ...(few ? [measured.join(lexicon.wording.colon.replace(':', ';'))] : measured),
    ...(sharesBullet && fitsOne ? [notes] : facts.proseNotes),
    ...facts.labelledNotes,
    care,
  ]);
}

function bulletsFor(narrator: Narrator, listing: ListingRules, title: string): string[] {
  const { subject, brief } = narrator;
  const { facts, kind, family, lexicon } = subject;
  const rules = listing.bullets;
  const isAllowed = (bullet: string) =>
    !isShort(bullet, rules) &&
    !listing.barred?.test(bullet) &&
    fieldProblems('A bullet', bullet, rules, lexicon.grammar).length === 0;
  const usable = (...parts: (string | false | undefined)[]) =>
    present(parts)
      .map((part) => asBullet(part, rules, subject))
      .filter(isAllowed);

  const [first, second] = sellingLines(narrator, 'listing');
  const lead = usable(narrator.say(first));
  const stated = usable(...factBullets(narrator, listing, title));
  const reason = usable(narrator.say(second));
  const [use, use2, use3] = narrator.varied(kind.uses);
  const uses = usable(narrator.phrase(lexicon.wording.goodFor, 'sentence', { use, use2, use3 }));
  // The description has the first piece of advice.
  const advice = usable(narrator.colourAdvice(1));
  const selling = [...reason, ...(stated.length < FACTS_ENOUGH ? [...uses, ...advice] : [])];
  const colour = usable(detailsOf(subject).colour);
  const flaws = flawBullets(subject, rules);

  // Chosen by need, and shown in reading order.
  const byNeed = [...new Set([...lead, ...stated, ...(brief ? [] : [...selling, ...colour])])];
  const kept = takeWhileFitting(byNeed, (taken) => withinCaps([...taken, ...flaws], listing));
  // A tip sells nothing, so it is a bullet only where the marketplace wants more than there are.
  const spare = [
    ...selling,
    ...uses,
    ...colour,
    ...usable(
      !second && narrator.say(kind.reasons),
      narrator.say(kind.tips),
      subject.giftable && narrator.say(family.suits),
      narrator.hook(),
    ),
  ];
  const toMinimum = [...new Set(spare)]
    .filter((bullet) => !kept.includes(bullet))
    .slice(0, Math.max(0, rules.min - kept.length - flaws.length));
  const shown = [...kept, ...toMinimum];
  // Where bullets are few, what the seller chose to point out comes before anything general.
  const points = rules.max <= FEW_BULLETS ? usable(notesOf(facts.proseNotes)) : [];
  return [
    ...[...new Set([...lead, ...points, ...spare, ...stated])].filter((bullet) =>
      shown.includes(bullet),
    ),
    ...flaws,
  ];
}

function withinCaps(bullets: string[], { bullets: { max, total } }: ListingRules): boolean {
  return bullets.length <= max && (!total || bullets.join(' ').length <= total.limit);
}

function tagsFor(narrator: Narrator, rules: ListingRules): string {
  const { grammar } = narrator.subject.lexicon;
  const singleWords = rules.tagSeparator === ' ';
  // Amazon's search terms are single words, each once, and no brand's name.
  const terms = [
    ...searchTerms(narrator, { withNames: !singleWords }),
    ...widerTerms(narrator),
  ].map((term) => term.replace(/’/g, "'"));
  const tags = singleWords
    ? [...new Set(terms.flatMap(wordsIn))].filter(
        (word) => word.length > 1 && !grammar.smallWords.includes(word),
      )
    : [...new Set(terms)];
  const fits = (taken: string[]) =>
    listProblems('tag', taken, rules.tags, grammar).length === 0 &&
    (!narrator.brief || taken.length <= BRIEF_TAGS);
  return takeWhileFitting(tags, fits).join(rules.tagSeparator);
}

export function* listing(narrator: Narrator, marketplace: Marketplace): Generator<string> {
  const rules = listingRules[marketplace];
  const names = otherNames(narrator, ', ');
  const { size, condition } = narrator.subject.facts;
  const title = fittedTitle(narrator, rules.title, names, {
    // Buyers on eBay search by what a thing is, so a use only fills out a bare title.
    withUse: marketplace !== 'ebay' || present([...names, size, condition]).length === 0,
    mostEndings: termsInTitle[marketplace],
  });
  const parts = {
    // A title that began with a dash would be read back as a bullet.
    title: title.replace(/^[-*•–· ]+/, ''),
    bullets: bulletsFor(narrator, rules, title),
    tags: tagsFor(narrator, rules),
  };
  yield listingText(parts);
  // Split into Amazon's single words, a plating can read as a claim of the metal itself.
  const material = wordsIn(narrator.subject.material.whole ?? '');
  const tags = parts.tags.split(rules.tagSeparator).filter((tag) => !material.includes(tag));
  yield listingText({ ...parts, tags: tags.join(rules.tagSeparator) });
}
