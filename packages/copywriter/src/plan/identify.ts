import {
  type Category,
  type CopyRequest,
  copyLanguages,
  type Kind,
  kinds,
  knownMaterials,
  matchKind,
  plainColours,
} from '#contract';

import { lexiconOf } from '../grammar/lexicon';
import type { FamilyName } from '../grammar/pack';
import { withoutAccents, wordSet } from '../grammar/words';
import { findRelative, type Relative } from './relatives';

export interface Identity {
  kind?: Kind;
  /** The English name that the kind was found by. */
  name: string;
  /** The reading gave no noun, and `name` is the language's word for any product. */
  unnamed?: boolean;
  /** Words that narrow the kind and that English text can keep, such as "floral". */
  modifiers: string[];
  /** The lexicon's row: the kind's id, or a general row. */
  row: string;
  /** Outside the kinds, the listed name whose row holds for the product. */
  relative?: string;
  family: FamilyName;
}

/** Words that make another product of any noun: a dog's coat is not a coat. */
const changers = wordSet(
  "dog dog's cat pet horse doll dolls doll's toy baby car miniature model fake artificial faux shaving safety printer",
);

/** Nouns whose sense hangs on the word before them: a sleeping bag, a napkin ring. */
const openNouns = wordSet(
  'bag pouch ring chain ball top cap belt tie pot pan glass glasses plate dish print pen table tablet mouse lens knife basket jar cup bowl book towel drill pumps flats studs hoops shades vest gloves chair stool tray controller keyboard record fruit soda throw pillow mirror speaker shoes boots robe gown blender hammer tumbler suit badge foundation conditioner charger spirit sweets fork spoon bed bench paint water milk butter sign map thread fabric monitor console charm drum mixer paddle marker rose salt eggs saw comb cooler torch cape braces dummy visor flute seeds nuts highlighter globe robot apple flower iron fan stamp magnet hamper bin bucket sponge crate safe tap sink bell crystal flag oven battery processor scanner rope clamp vice hinge car ink chalk zip buttons glue fish beans sugar peppers matches salad soup steak veil bonnet medal whistle',
);

/** Nothing in these is made for an animal, so a cat mug has a cat on it. */
const pictured = wordSet('teaCoffee jewellery wall decor stationery paper handbags pocket');
const animals = wordSet('dog cat horse');

const styleWords = wordSet(
  "small large big little mini midi maxi long short slim wide tall round square oval classic casual formal plain striped floral printed patterned quilted woven knitted beaded layered chunky dainty oversized cropped fitted summer winter hanging decorative modern retro men's women's mens womens unisex dining serving cereal salad dinner",
);

/** Words that the facts must vouch for, and colours, which the reading gives on their own. */
const unproven = new Set([
  ...knownMaterials.flatMap((material) => material.split(/[ -]/)),
  ...plainColours,
  ...wordSet(
    'wooden woollen golden gray navy pearl diamond gemstone fur satin lace handmade vintage antique genuine real natural waterproof vegan eco friendly sustainable',
  ),
]);

/** Here the colour names a variety, not how the product looks. */
const colourVarieties =
  /^(orange (juice|marmalade)|(red|white) wine|(green|black|white) tea|white chocolate)$/;

const spelling = (name: string) => withoutAccents(name).toLowerCase().replace(/’/g, "'");

/** A seller may correct the reading in their own language. */
function kindNamedIn(language: string, product: string): Kind | undefined {
  const offered = copyLanguages.find(({ code }) => code === language);
  const entries = offered && lexiconOf(offered.code).kinds;
  const wanted = spelling(product);
  return kinds.find(({ id }) => entries?.[id]?.names.some((name) => spelling(name) === wanted));
}

function outsideTheKinds(product: string, family: FamilyName, category?: Category): Identity {
  const sold =
    family === 'general' && (category === 'jewellery' || category === 'shoes') ? category : family;
  const row =
    sold === 'jewellery' ? 'any jewellery' : category === 'clothing' ? 'any clothing' : 'any';
  return { name: product, modifiers: [], row, family: sold };
}

function isAnotherThing(name: string, modifiers: string[]): boolean {
  return modifiers.some(
    (word) =>
      changers.has(word) ||
      !/^[a-z']+$/.test(word) ||
      (openNouns.has(name) && !styleWords.has(word)),
  );
}

function asRelative(product: string, relative: Relative, category?: Category): Identity {
  const { name, family, modifiers } = relative;
  const narrowing = modifiers.filter((word) => !unproven.has(word));
  // A tuning fork is not laid at table.
  if (name && isAnotherThing(name, narrowing)) return outsideTheKinds(product, 'general');
  return { ...outsideTheKinds(product, family, category), relative: name };
}

/** Finds the kind whose sentences are true of the product, or else its family, and neither in doubt. */
export function identify(
  { product, category }: CopyRequest['reading'],
  language: string,
): Identity {
  const match = matchKind(product);
  const relative = findRelative(product);
  // Photos are read in English, so a word that is also English is taken as English.
  const ownName = !match && !relative && kindNamedIn(language, product);
  if (ownName) {
    return { kind: ownName, name: product, modifiers: [], row: ownName.id, family: ownName.family };
  }
  if (!match) {
    return relative
      ? asRelative(product, relative, category)
      : outsideTheKinds(product, 'general', category);
  }
  const { kind, name } = match;
  const isPicture = (word: string) =>
    animals.has(word) && pictured.has(kind.family) && !openNouns.has(name);
  const namedByMore = relative && relative.modifiers.length < match.modifiers.length;
  if (namedByMore && !match.modifiers.some(isPicture)) return asRelative(product, relative);
  const modifiers = match.modifiers.filter(
    (word) => !unproven.has(word) || colourVarieties.test(`${word} ${name}`),
  );
  if (
    isAnotherThing(
      name,
      modifiers.filter((word) => !isPicture(word)),
    )
  )
    return outsideTheKinds(product, 'general');
  return { kind, name, modifiers, row: kind.id, family: kind.family };
}
