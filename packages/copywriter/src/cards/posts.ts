import type { Tone } from '#contract';

import { lines, paragraphs, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, flawsOf, headingOf, notesOf, sizeSentence } from './details';
import { hashtags } from './search-terms';

/*
 * Each post has a shape of its own: Instagram a caption, TikTok a list, X one thought and Facebook
 * a conversation. Each yields its fullest version first, then ones that give up the least.
 */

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

export function* instagram(narrator: Narrator): Generator<string> {
  const { subject, voice } = narrator;
  const hook = narrator.setsScene && withEmoji(narrator, narrator.hook());
  const caption = sentences(
    narrator.pitch(voice.captions),
    !narrator.brief &&
      (narrator.colourAdvice() ??
        (subject.facts.flawed ? undefined : narrator.say(subject.family.suits))),
  );
  const { material, size } = detailsOf(subject);
  const details = lines(!narrator.hasSaidMaterial && material, size);
  const call = narrator.say(voice.linkCalls);
  const body = lines(headingOf(narrator), caption);
  const notes = !narrator.brief && notesOf(subject);
  for (const tagCount of [narrator.brief ? 3 : 5, 0]) {
    yield paragraphs(
      hook,
      body,
      notes,
      lines(details, flawsOf(subject)),
      call,
      hashtags(narrator, tagCount),
    );
  }
  yield paragraphs(hook, caption, flawsOf(subject), call);
  yield paragraphs(hook, caption, conditionPointer(narrator), call);
}

export function* tiktok(narrator: Narrator): Generator<string> {
  const { subject, voice, uses, tone } = narrator;
  const listed = narrator.brief ? uses.slice(0, 2) : uses;
  const head = narrator.say(listed.length > 0 ? voice.listHeads : voice.intros);
  const list = listed.map(
    (use) =>
      `${listMarks[tone]} ${narrator.phrase(subject.lexicon.wording.listItem, 'sentence', { use })}`,
  );
  const body = lines(sentences(emojiFor(narrator), head), ...list);
  const call = !narrator.brief && narrator.say(voice.linkCalls);
  for (const tagCount of [narrator.brief ? 2 : 4, 0]) {
    yield lines(
      headingOf(narrator),
      body,
      detailsOf(subject).size,
      flawsOf(subject),
      call,
      hashtags(narrator, tagCount),
    );
  }
  yield lines(body, conditionPointer(narrator), call);
}

export function* x(narrator: Narrator): Generator<string> {
  const { subject, voice, chance, tone } = narrator;
  const thought =
    narrator.brief && chance.toss() ? narrator.say(voice.intros) : narrator.say(subject.kind.lead);
  const heading = headingOf(narrator);
  const closer =
    narrator.setsScene && tone !== 'plain' && withEmoji(narrator, narrator.say(voice.closers));
  const size = sizeSentence(narrator);
  const tags = hashtags(narrator, narrator.brief ? chance.pick([0, 1]) : chance.pick([2, 2, 3]));
  const shortest = narrator.phrase('{noun}.', 'sentence');
  // The flaws in full come before any selling; only when they cannot fit does the post point to them.
  for (const disclosed of [flawsOf(subject), conditionPointer(narrator)]) {
    yield lines(heading, sentences(thought, size, disclosed || closer, tags));
    yield lines(heading, sentences(thought, size, disclosed));
    yield lines(subject.untranslated, sentences(thought, disclosed));
    yield sentences(
      narrator.phrase('{query}.', 'sentence', { material: undefined, brand: undefined }),
      disclosed,
    );
    yield sentences(shortest, disclosed);
  }
}

export function* facebook(narrator: Narrator): Generator<string> {
  const { subject, voice } = narrator;
  const question = narrator.say(subject.family.question);
  const pitch = narrator.pitch(voice.pitches, 2);
  const size = sizeSentence(narrator);
  const material = !narrator.hasSaidMaterial && detailsOf(subject).material;
  const tip = !narrator.brief && narrator.say(subject.kind.tip);
  const story = lines(headingOf(narrator), sentences(pitch, tip, size));
  const notes = !narrator.brief && notesOf(subject);
  yield paragraphs(
    question,
    story,
    notes,
    lines(material, flawsOf(subject)),
    withEmoji(narrator, narrator.say(voice.replyCalls)),
  );
}
