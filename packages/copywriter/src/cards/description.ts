import { alternativesIn } from '../grammar/lexicon';
import { lines, paragraphs, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import { detailsOf, flawNote, headingOf, notesOf } from './details';
import { sellingLines } from './selling-lines';

const withColours = { colourCount: 2 };

/** A note of more words than this is a sentence, and one of fewer a point for the list. */
const LONGEST_POINT = 7;

/** The more that the seller has to say, the less advice a description needs. */
const FACTS_OF_A_FULL_LIST = 4;

function opening(narrator: Narrator): string {
  const { subject, voice, chance, tone, rewriting } = narrator;
  const [first, second] = sellingLines(narrator, 'description');
  const say = (template?: string) => narrator.say(template, withColours);
  const pitch = () => narrator.pitch(voice.pitches, withColours);
  if (narrator.brief) return sentences(chance.toss() ? say(first) : pitch());
  // The hook belongs to Instagram, until a rewrite needs something new.
  const hook = rewriting && narrator.setsScene && chance.toss() && narrator.hook();
  const pitchIntroducesName =
    subject.facts.name !== '' &&
    !subject.nameSaysKind &&
    voice.pitches.some((template) => template.includes('{name}'));
  const opensWithPitch =
    tone !== 'plain' && subject.kind.uses.length > 0 && first.includes('{it}') && chance.toss();
  if (pitchIntroducesName || opensWithPitch)
    return sentences(hook, pitch(), say(first), say(second));
  return sentences(hook, say(first), say(second), pitch());
}

function advice(narrator: Narrator, count: number): string {
  const { subject, voice, chance } = narrator;
  const { kind, family, facts, material, broken } = subject;
  // A kind's only tip is Facebook's, and none may contradict the seller's own advice on care.
  const hasTip = !facts.care && (kind.tips.length > 1 || narrator.rewriting);
  const tip = () => hasTip && narrator.add(narrator.deck.deal(kind.tips)[0]);
  if (narrator.brief) return sentences(narrator.rewriting && chance.toss() && tip());
  const offers = [
    () => !broken && narrator.say(alternativesIn(material.note)),
    () => narrator.colourAdvice(),
    tip,
    () => subject.giftable && narrator.add(narrator.deck.deal(family.suits)[0]),
  ];
  // Chosen by chance, and shown in the order above.
  const chosen: (string | false | undefined)[] = [];
  for (const offer of chance.shuffle(offers)) {
    if (present(chosen).length < count) chosen[offers.indexOf(offer)] = offer();
  }
  // Without a second paragraph it would look unfinished, so any tip will do.
  const advised = sentences(...chosen) || (!facts.care && !broken && narrator.say(kind.tips));
  return sentences(advised, narrator.setsScene && narrator.say(voice.closers));
}

export function* description(narrator: Narrator): Generator<string> {
  const { subject } = narrator;
  const { proseNotes, labelledNotes } = subject.facts;
  const isPoint = (note: string) =>
    note.split(' ').length <= LONGEST_POINT && !/\.( |$)/.test(note);
  const story = notesOf(proseNotes.filter((note) => !isPoint(note)));
  const { brand, colour, material, size, care, condition } = detailsOf(subject);
  const stated = present([
    material,
    size,
    ...labelledNotes,
    ...proseNotes.filter(isPoint),
    care,
    condition,
    flawNote(subject),
  ]);
  const first = opening(narrator);
  const second = advice(narrator, stated.length < FACTS_OF_A_FULL_LIST ? 2 : 1);
  const listed = present([
    !first.includes(subject.facts.brand) && brand,
    stated.length > 0 && colour,
    ...stated,
  ]);
  const list = lines(...listed.map((line) => `• ${line}`));
  yield paragraphs(headingOf(narrator), first, story, second, list);
  yield paragraphs(headingOf(narrator), first, story, list);
  yield paragraphs(headingOf(narrator), first, story, lines(...stated));
}
