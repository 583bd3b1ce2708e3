import type { Tone } from '#contract';

import { lines, paragraphs, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, flawsOf, headingOf, notesOf, sizeSentence } from './details';
import { hashtags } from './search-terms';
import { sellingLines } from './selling-lines';

/*
 * Each post has a shape of its own: Instagram a caption, TikTok a list, X one thought and Facebook
 * a conversation. Each yields its fullest version first, then ones that give up the least.
 */

const USES_LISTED = 3;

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
  const { subject, voice, chance, brief } = narrator;
  const framed = () => narrator.pitch(voice.captions, { place: 1 });
  const own = () => narrator.say(subject.kind.captions) ?? framed();
  const caption = narrator.varied([own, framed])[0]();
  const reason = !brief && narrator.add(sellingLines(narrator, 'instagram'));
  const aside = !brief && !reason && narrator.colourAdvice(2);
  // A plain voice sets a scene only when it has nothing else to add.
  const wantsHook = narrator.tone !== 'plain' || narrator.rewriting || !(reason || aside);
  const hook = narrator.setsScene && wantsHook && narrator.hook();
  // Only the first line shows until the reader taps.
  const hookLeads = narrator.tone !== 'plain' && (reason || aside || chance.toss());
  const [first, ...rest] = hook && hookLeads ? [hook, caption, reason] : [caption, reason, hook];
  const opening = paragraphs(
    lines(headingOf(narrator), withEmoji(narrator, first)),
    sentences(...rest, aside),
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
  const uses = narrator.uses.slice(0, USES_LISTED);
  const hook = narrator.setsScene && tone !== 'plain' && narrator.hook(1);
  const head = narrator.say(uses.length > 0 ? voice.listHeads : voice.intros, { place: 2 });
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

export function* facebook(narrator: Narrator): Generator<string> {
  const { subject, voice } = narrator;
  // The uses belong to the description and TikTok, unless there is no other reason to give.
  const [spare] = sellingLines(narrator, 'facebook');
  const givesUses = spare === undefined || (narrator.rewriting && narrator.chance.toss());
  const pitch = givesUses ? narrator.pitch(voice.captions) : narrator.say(voice.intros);
  const { care } = detailsOf(subject);
  const details = detailLines(narrator, !narrator.brief && care);
  // A tip must not contradict the seller's own advice on care.
  const tip = !narrator.brief && !care && narrator.say(subject.kind.tips, { place: 1 });
  const reason = !narrator.brief && narrator.add(spare);
  const story = lines(headingOf(narrator), sentences(pitch, reason, tip));
  const notes = !narrator.brief && notesOf(subject.facts.proseNotes);
  const { questions } = subject.family;
  const question = narrator.add(questions) ?? narrator.say(questions);
  const invitation = withEmoji(narrator, sentences(question, narrator.say(voice.replyCalls)));
  yield paragraphs(story, notes, details, invitation);
  yield paragraphs(story, flawsOf(subject), invitation);
}
