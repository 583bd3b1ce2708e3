import { printedLabel, readLabelled } from '../facts/labels';
import type { LabelName } from '../grammar/pack';
import { capitalise } from '../grammar/template';
import { asSentence, listOf, present, sentences } from '../grammar/words';
import type { Narrator } from '../plan/narrator';
import type { Subject } from '../plan/subject';

export function labelFor({ lexicon: { wording }, worn }: Subject, name: LabelName): string {
  return (name === 'size' && worn && wording.wornSize) || printedLabel(name, wording);
}

function labelled(subject: Subject, name: LabelName, value: string | undefined) {
  if (!value) return undefined;
  const carriesLabel = readLabelled(value)?.name !== undefined;
  return carriesLabel ? value : labelFor(subject, name) + subject.lexicon.wording.colon + value;
}

const sizePatterns: [LabelName, RegExp][] = [
  ['capacity', /^[\d.,]+ ?([mc]?l|fl\.? ?oz|lit(re|er)s?)$/i],
  ['weight', /^[\d.,]+ ?(k?g|lbs?)$/i],
  ['dimensions', /^[\d.,]+ ?(cm|mm|in)?( ?[x×] ?[\d.,]+ ?(cm|mm|in)?)+ ?(cm|mm|m|in|inches|")$/i],
];

export function sizeLabel(size: string): LabelName {
  return sizePatterns.find(([, pattern]) => pattern.test(size))?.[0] ?? 'size';
}

/** The facts as labelled lines. Those that the seller did not give are undefined. */
export function detailsOf(subject: Subject) {
  const { facts, colours, lexicon } = subject;
  const colourNames = colours.map((colour) => lexicon.wording.colours[colour][1]);
  const material =
    lexicon.language === 'en' ? facts.material : (subject.material.whole ?? facts.material);
  return {
    name: labelled(subject, 'name', facts.name),
    brand: labelled(subject, 'brand', facts.brand),
    colour: labelled(subject, 'colour', capitalise(listOf(colourNames, lexicon.grammar) ?? '')),
    material: labelled(
      subject,
      'material',
      subject.material.whole ? capitalise(material) : material,
    ),
    size: labelled(subject, sizeLabel(facts.size), facts.size),
    care: labelled(subject, 'care', facts.care),
    condition: labelled(subject, 'condition', facts.condition),
  };
}

/** The notes that tell of a flaw, word for word. */
export function flawNote({ facts: { flawNotes }, lexicon }: Subject): string | undefined {
  if (flawNotes.length === 0) return undefined;
  const { leadIns, colon } = lexicon.wording;
  const joined = flawNotes.reduce(
    (text, note) => `${text}${/[.!?]$/.test(text) ? '' : ';'} ${note}`,
  );
  return leadIns.flaw + colon + joined;
}

/** The condition and every note that tells of a flaw. */
export function flawsOf(subject: Subject): string {
  return notesOf(present([detailsOf(subject).condition, flawNote(subject)]));
}

export function notesOf(notes: string[]): string {
  return sentences(...notes.map(asSentence));
}

/** The size in a sentence, where it is plainly a measurement or a volume. */
export function sizeSentence(narrator: Narrator): string | undefined {
  const { facts, traits, lexicon } = narrator.subject;
  const label = sizeLabel(facts.size);
  if (label === 'dimensions') return narrator.say(lexicon.wording.measures);
  if (label === 'capacity' && traits.vessel) return narrator.say(lexicon.wording.holds);
  const line = detailsOf(narrator.subject).size;
  return line && asSentence(line);
}

/** Names the product where the card's sentences could not. Call it once they are written. */
export function headingOf(narrator: Narrator): string {
  const { facts, untranslated } = narrator.subject;
  return present([
    !narrator.hasSaid('name') && facts.name,
    untranslated && capitalise(untranslated),
  ]).join(' – ');
}
