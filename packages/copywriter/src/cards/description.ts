import { lines, paragraphs, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, headingOf, notesOf } from './details';

const COLOURS_NAMED = 2;

/** What the product is and does, opened in one of three ways. */
function opening(narrator: Narrator): string {
  const { subject, voice, chance, tone } = narrator;
  const lead = () => narrator.say(subject.kind.lead, COLOURS_NAMED);
  const pitch = () => narrator.pitch(voice.pitches, COLOURS_NAMED);
  const named = subject.facts.name !== '' && !subject.nameSaysKind;
  const hook = narrator.setsScene && (tone !== 'plain' || chance.toss()) && narrator.hook();
  if (narrator.brief) return sentences(chance.pick([lead, pitch])());
  const pitchFirst = named || (!hook && chance.pick([true, false, false]));
  return pitchFirst ? sentences(hook, pitch(), lead()) : sentences(hook, lead(), pitch());
}

function advice(narrator: Narrator): string {
  const { subject, voice, chance } = narrator;
  const tip = () => narrator.say(subject.kind.tip);
  if (narrator.brief) return sentences(chance.toss() && tip());
  return sentences(
    tip(),
    narrator.colourAdvice(),
    !subject.facts.flawed && narrator.say(subject.family.suits),
    narrator.setsScene && narrator.say(voice.closers),
  );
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
    ...subject.facts.flawNotes,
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
