import { type Facts, greenClaim, readMaterials } from '#contract';

import { isOrdinaryMaterial } from './materials';
import { present, wholeWords } from '../grammar/words';
import { packs } from '../languages';
import { capitalise } from '../grammar/template';
import { readLabelled, tidyLines } from './labels';

/** The seller's facts, sorted by how a card must treat them. */
export interface SortedFacts extends Omit<Facts, 'notes'> {
  /** Notes that tell of a flaw. Like the condition, they are never left out. */
  flawNotes: string[];
  /** Notes such as "Weight: 300 g", which belong in a list. */
  labelledNotes: string[];
  proseNotes: string[];
  flawed: boolean;
  /** The seller's word for the colour, which overrules the photo. */
  colour: string;
}

const LONGEST_LISTED_NOTE = 5;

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

const isMaterial = (text: string) => isOrdinaryMaterial(text) || Boolean(readMaterials(text));

/** "925 silver, handmade, 2cm drop" is three notes, where one of them is the missing material. */
function splitAtMaterial(note: string): string[] {
  const parts = note.split(', ');
  const isList = parts.every((part) => part.split(' ').length <= LONGEST_LISTED_NOTE);
  const splits = isList && !isMaterial(note) && !readLabelled(note) && !tellsOfFlaw(note);
  return splits && parts.filter(isMaterial).length === 1 ? parts : [note];
}

/** A first word such as "iPhone" or "mAh" is spelled as it is on purpose. */
const withCapital = (note: string) =>
  /^\p{Ll}{3,}(?![\p{L}\d./:@])|^(an?|in|no|to|it|on) /u.test(note) ? capitalise(note) : note;

const bareSize = /^size ((?:UK|US|EU) ?[\d.]+|[\d.]+|\d?X*[SML])$/i;

export function sortFacts(facts: Facts): SortedFacts {
  const material = ifGiven(withoutGreenWords(facts.material));
  const size = ifGiven(withoutGreenWords(facts.size));
  const condition = ifGiven(withoutGreenWords(facts.condition));
  const notes = present(tidyLines(facts.notes).map(withoutGreenSentences).map(ifGiven)).flatMap(
    (note) => (material ? [note] : splitAtMaterial(note)),
  );
  const materialNote = material ? undefined : notes.find(isMaterial);
  const sizeNote = size ? undefined : notes.find((note) => bareSize.test(note));
  const flawNotes = notes.filter((note) => !namesColour(note) && tellsOfFlaw(note));
  const others = notes.filter((note) => ![...flawNotes, materialNote, sizeNote].includes(note));
  return {
    name: ifGiven(facts.name),
    brand: ifGiven(facts.brand),
    material: materialNote ?? material,
    size: sizeNote?.replace(bareSize, '$1') ?? size,
    condition,
    care: ifGiven(withoutGreenSentences(facts.care)),
    flawNotes,
    labelledNotes: others.filter((note) => readLabelled(note)),
    proseNotes: others.filter((note) => !readLabelled(note)).map(withCapital),
    flawed: flawNotes.length > 0 || tellsOfFlaw(condition),
    colour: readLabelled(notes.find(namesColour) ?? '')?.value ?? '',
  };
}
