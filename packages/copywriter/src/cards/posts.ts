import type { Tone } from '#contract';

import { echoes, lines, paragraphs, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, flawsOf, headingOf, notesOf, sizeSentence } from './details';
import { hashtags } from './search-terms';
import { facebookTip, sellingLines } from './selling-lines';

/*
 * Each post has a shape of its own: Instagram a caption, TikTok a list, X one thought and Facebook
 * a conversation. Each yields its fullest version first, then ones that give up the least.
 */

const USES_LISTED = 3;

/** A tip that shares this many words with the sentence before it only says that again. */
const ECHOES_OF_A_REPEAT = 2;

const listMarks: Record<Tone, string> = {
  plain: '✓',
  warm: '♡',
  playful: '👉',
  luxurious: '·',
  bold: '→',
};

function emojiFor({ tone, subject }: Narrator): string | false {
  return (tone === 'warm' || tone === 'playful') && subject.traits.emoji;
}

function withEmoji(narrator: Narrator, line: string | undefined): string {
  return sentences(line, line && emojiFor(narrator));
}

function conditionPointer({ subject }: Narrator): string | false {
  return flawsOf(subject) !== '' && subject.lexicon.wording.seeCondition;
}

function detailLines({ subject, hasSaidMaterial }: Narrator, care?: string | false): string {
  const { material, size } = detailsOf(subject);
  return lines(!hasSaidMaterial && material, size, care, flawsOf(subject));
}

/** The last resort, for facts that no longer post could carry within the channel's rules. */
function barest(narrator: Narrator): string {
  return sentences(narrator.phrase('{noun}.', 'sentence'), conditionPointer(narrator));
}

export function* instagram(narrator: Narrator): Generator<string> {
  const { subject, voice, brief } = narrator;
  const framed = () => narrator.pitch(voice.captions, { place: 1 });
  const own = () => narrator.say(subject.kind.captions) ?? framed();
  const caption = narrator.varied([own, framed])[0]();
  const reason = !brief && narrator.add(sellingLines(narrator, 'instagram'));
  const plain = narrator.tone === 'plain';
  const hook = narrator.setsScene && (!plain || narrator.rewriting) && narrator.hook();
  const uses = !brief && !reason && !hook && narrator.say(voice.pitches, { place: 1 });
  // Only the first line shows until the reader taps, and a hook makes no sense after the caption.
  const [first, ...rest] = present([hook, caption, reason, uses]);
  const opening = paragraphs(
    lines(headingOf(narrator), withEmoji(narrator, first)),
    sentences(...rest),
  );
  const details = detailLines(narrator);
  const call = narrator.say(voice.linkCalls);
  const post = paragraphs(opening, !brief && notesOf(subject.facts.proseNotes), details, call);
  yield paragraphs(post, hashtags(narrator, brief ? 3 : 5));
  yield post;
  yield paragraphs(opening, flawsOf(subject), call);
  yield barest(narrator);
}

export function* tiktok(narrator: Narrator): Generator<string> {
  const { subject, voice, tone } = narrator;
  const listed = narrator.uses.slice(0, USES_LISTED);
  const uses = subject.kind.uses.filter((use) => listed.includes(use));
  const hook = narrator.setsScene && tone !== 'plain' && narrator.hook(1);
  const heads = [uses.length > 0 ? voice.listHeads : subject.kind.quips, voice.intros];
  const head = narrator.say(
    heads.find((templates) => templates.length > 0),
    { place: 2 },
  );
  const item = (use: string) =>
    narrator.phrase(subject.lexicon.wording.listItem, 'sentence', { use });
  const list = lines(
    hook,
    sentences(emojiFor(narrator), head),
    ...uses.map((use) => `${listMarks[tone]} ${item(use)}`),
  );
  const call = !narrator.brief && narrator.say(voice.linkCalls, { place: 1 });
  const post = lines(headingOf(narrator), list, detailsOf(subject).size, flawsOf(subject), call);
  yield lines(post, hashtags(narrator, narrator.brief ? 2 : 4));
  yield post;
  yield barest(narrator);
}

function oneThought(narrator: Narrator): string | undefined {
  const { subject, voice, brief, setsScene } = narrator;
  const { captions, quips, tips } = subject.kind;
  const intro = () => narrator.say(voice.intros, { place: 3 });
  // A quip is too light for a luxurious voice, which takes what the other cards have left.
  const calm = [...sellingLines(narrator, 'x'), ...narrator.deck.deal(captions).slice(1)];
  const quip = () =>
    narrator.say(narrator.tone === 'luxurious' ? calm : quips) ??
    narrator.pitch(voice.captions, { place: 3 });
  const withHook = () => sentences(setsScene && narrator.hook(), narrator.pitch(voice.captions));
  const withTip = () => sentences(intro(), narrator.say(tips));
  return narrator.varied(brief ? [quip, intro] : [quip, withHook, withTip])[0]();
}

export function* x(narrator: Narrator): Generator<string> {
  const { subject, voice, chance } = narrator;
  const thought = oneThought(narrator);
  const heading = headingOf(narrator);
  const closer = sentences(
    narrator.setsScene && narrator.say(voice.closers, { place: 1 }),
    narrator.setsScene && emojiFor(narrator),
  );
  const size = sizeSentence(narrator);
  const tags = hashtags(narrator, narrator.brief ? chance.pick([0, 1]) : chance.pick([2, 2, 3]));
  // The flaws in full come before any selling; only when they cannot fit does the post point to them.
  for (const disclosed of [flawsOf(subject), conditionPointer(narrator)]) {
    yield lines(heading, sentences(thought, size, disclosed || closer, tags));
    yield lines(heading, sentences(thought, size, disclosed));
    yield lines(subject.untranslated, sentences(thought, disclosed));
    yield sentences(
      narrator.phrase('{query}.', 'sentence', { material: undefined, brand: undefined }),
      disclosed,
    );
  }
  yield barest(narrator);
}

/** Why to want it. A plain voice needs no introduction, and none may name the product twice over. */
function openingReason(narrator: Narrator): string {
  const { voice, tone, brief, rewriting, chance } = narrator;
  const [spare] = sellingLines(narrator, 'facebook');
  // The uses belong to the description and TikTok, unless there is no other reason to give.
  if (spare === undefined || (rewriting && chance.toss()))
    return sentences(narrator.pitch(voice.captions), !brief && narrator.add(spare));
  const introduces = brief || (tone !== 'plain' && spare.includes('{it}'));
  return sentences(introduces && narrator.say(voice.intros), !brief && narrator.say(spare));
}

export function* facebook(narrator: Narrator): Generator<string> {
  const { subject, voice } = narrator;
  const reason = openingReason(narrator);
  const { care } = detailsOf(subject);
  const details = detailLines(narrator, !narrator.brief && care);
  // A tip must not contradict the seller's own advice on care.
  const advice = facebookTip(narrator) ?? '';
  const tip =
    !narrator.brief &&
    !care &&
    echoes(advice, reason).length < ECHOES_OF_A_REPEAT &&
    narrator.say(present([advice]));
  const story = lines(headingOf(narrator), sentences(reason, tip));
  const notes = !narrator.brief && notesOf(subject.facts.proseNotes);
  const { questions } = subject.family;
  const question = narrator.add(questions) ?? narrator.say(questions);
  const invitation = withEmoji(narrator, sentences(question, narrator.say(voice.replyCalls)));
  yield paragraphs(story, notes, details, invitation);
  yield paragraphs(story, flawsOf(subject), invitation);
}
