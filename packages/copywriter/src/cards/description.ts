import { lines, paragraphs, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, headingOf, noteLines, notesOf } from './details';

const COLOURS_NAMED = 2;

/** The kind's sentences, led if possible by one that does not begin "This red...". */
function kindSentences({ subject: { kind }, chance, rewriting }: Narrator): string[] {
  const both = present([kind.lead, kind.reason]);
  if (rewriting) return chance.shuffle(both);
  return kind.lead.startsWith('{it}') && chance.pick([true, true, false]) ? both.reverse() : both;
}

function opening(narrator: Narrator): string {
  const { subject, voice, chance, tone, rewriting } = narrator;
  const [first, second] = kindSentences(narrator);
  const say = (template?: string) => template && narrator.say(template, COLOURS_NAMED);
  const pitch = () => narrator.pitch(voice.pitches, COLOURS_NAMED);
  if (narrator.brief) return sentences(chance.toss() ? say(first) : pitch());
  // The hook belongs to Instagram, until a rewrite needs something new.
  const hook = rewriting && narrator.setsScene && chance.toss() && narrator.hook();
  const introducesName = subject.facts.name !== '' && !subject.nameSaysKind;
  const opensInTone = tone !== 'plain' && first.includes('{it}') && chance.toss();
  return introducesName || opensInTone
    ? sentences(hook, pitch(), say(first), say(second))
    : sentences(hook, say(first), say(second), pitch());
}

function advice(narrator: Narrator): string {
  const { subject, voice, chance, rewriting } = narrator;
  const tip = rewriting && chance.toss() && narrator.say(subject.kind.tip);
  if (narrator.brief) return sentences(tip);
  const suits = !subject.facts.flawed && narrator.say(subject.family.suits);
  const closer = narrator.setsScene && narrator.say(voice.closers);
  return sentences(...narrator.varied([narrator.colourAdvice(), tip, suits]), closer);
}

export function* description(narrator: Narrator): Generator<string> {
  const { subject } = narrator;
  const [first, second] = [opening(narrator), advice(narrator)];
  const { brand, colour, material, size, care, condition } = detailsOf(subject);
  const stated = present([
    material,
    size,
    ...subject.facts.labelledNotes,
    care,
    condition,
    ...noteLines(subject).flaws,
  ]);
  const listed = present([
    !narrator.hasSaid('brand') && brand,
    stated.length > 0 && colour,
    ...stated,
  ]);
  const list = lines(...listed.map((line) => `• ${line}`));
  yield paragraphs(headingOf(narrator), first, notesOf(subject), second, list);
  yield paragraphs(headingOf(narrator), first, notesOf(subject), list);
  yield paragraphs(headingOf(narrator), first, notesOf(subject), lines(...stated));
}
