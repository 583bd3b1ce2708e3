import { type Facts, greenClaim } from '#contract';

import { present, wholeWords } from '../grammar/words';
import { packs } from '../languages';
import { readLabelled, tidyLines } from './labels';

/** The seller's facts, sorted by how a card must treat them. */
export interface SortedFacts extends Omit<Facts, 'notes'> {
  /** Notes that tell of a flaw. Like the condition, they are never left out. */
  flawNotes: string[];
  /** Notes such as "Weight: 300 g", which belong in a list. */
  labelledNotes: string[];
  proseNotes: string[];
  flawed: boolean;
  /** The seller named the colour, which overrules the photo. */
  namesColour: boolean;
}

const flawPatterns = Object.values(packs).map(({ wording }) => wholeWords(wording.flawWords));
const tellsOfFlaw = (text: string) => flawPatterns.some((pattern) => pattern.test(text));

const namesColour = (note: string) => readLabelled(note)?.name === 'colour';

function withoutGreenWords(text: string): string {
  if (!greenClaim.test(text)) return text;
  const rest = text.replace(new RegExp(greenClaim, 'gi'), '').replace(/ {2,}/g, ' ');
  return rest.replace(/ ?([,;])( ?[,;])+/g, '$1').replace(/^[ ,;]+|[ ,;]+$/g, '');
}

/** A sentence cannot lose a word and stay sound, so all of it goes, unless it tells of a flaw. */
function withoutGreenSentences(note: string): string {
  const kept = note
    .split(/(?<=[.!?;]) /)
    .filter((part) => !greenClaim.test(part) || tellsOfFlaw(part));
  return withoutGreenWords(kept.join(' '));
}

/** Sellers fill a field that does not apply with a dash or "n/a". */
const ifGiven = (text: string) => (/^(n\/a|[^\p{L}\p{N}]*)$/iu.test(text) ? '' : text);

export function sortFacts(facts: Facts): SortedFacts {
  const notes = present(tidyLines(facts.notes).map(withoutGreenSentences).map(ifGiven));
  const flawNotes = notes.filter((note) => !namesColour(note) && tellsOfFlaw(note));
  const others = notes.filter((note) => !flawNotes.includes(note));
  return {
    name: ifGiven(facts.name),
    brand: ifGiven(facts.brand),
    material: ifGiven(withoutGreenWords(facts.material)),
    size: ifGiven(withoutGreenWords(facts.size)),
    condition: ifGiven(withoutGreenWords(facts.condition)),
    care: ifGiven(withoutGreenSentences(facts.care)),
    flawNotes,
    labelledNotes: others.filter((note) => readLabelled(note)),
    proseNotes: others.filter((note) => !readLabelled(note)),
    flawed: flawNotes.length > 0 || tellsOfFlaw(facts.condition),
    namesColour: notes.some(namesColour),
  };
}
