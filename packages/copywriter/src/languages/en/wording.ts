import { type KnownMaterial, knownMaterials } from '#contract';

import type { Grammar, Wording } from '../../grammar/pack';
import { colours } from './colours';
import { materialNotes } from './material-notes';

const smallWords = 'a an the and or for of in on to with at by from'.split(' ');

export const grammar: Grammar = {
  forms: ['s', 'p'],
  phrases: {
    this: '[this|these] {described}',
    thisObject: '{this}',
    pronoun: '[it|they]',
    object: '[it|them]',
    is: '[is|are]',
    has: '[has|have]',
    a: '[a |]{described}',
    described: '<{colour} ><{twoColours} ><{brand} ><{material} >{noun}< in {blend}>',
    named: 'the <{brand} >{name}< {noun}>',
    handmade: 'handmade',
    vintage: 'vintage',
    secondHand: 'pre-owned',
    qualityQuery: '{quality} {noun}',
    blendOf: '{part} blend',
    twoColours: '{first} and {second}',
    query: '<{brand} ><{colour} ><{material} >{noun}',
    title:
      '<{quality} ><{brand} ><{name} ><{colour} ><{material} >{noun}< {titleUse}><, {blend}><, {size}>',
    namedTitle:
      '<{quality} ><{brand} >{name}< {titleUse}><, {colourName}><, {material}><, {blend}><, {size}>',
    titleUse: 'for {use}',
    hashtag: '{colour} {noun}',
    buyQuery: '{noun} for sale',
    giftQuery: '{noun} gift',
    termQuery: '{colour} {term}',
    and: 'and',
    share: '{amount} {part}',
  },
  polish: [[/\ba (?=[aeio]|um)/g, 'an ']],
  informal: [
    [/\bwill not\b/g, "won't"],
    [/\b(do|does|did|would) not\b/gi, "$1n't"],
    [/\bcannot\b/g, "can't"],
    // In "each picture from it is", the subject is not "it".
    [
      /(?<!\b(?:of|from|with|in|on|for|to|into|at|after|through|under|beside|\w+ing) )\b(it|there|that) is (?!to\b|not\b)(?=\w)/gi,
      "$1's ",
    ],
    [/(?<=\b(?:it|that) )is not\b/gi, "isn't"],
    [/\b(they|you|we) are (?=\w)/gi, "$1're "],
    [/\b(you|we) will (?=\w)/gi, "$1'll "],
    [/\b(we) would (?=\w)/gi, "$1'd "],
  ],
  titleCaseExcept: [...smallWords, 'de'],
  smallWords,
};

export const wording: Wording = {
  labels: {
    name: 'Name, product name, title, model',
    brand: 'Brand, maker, brand name',
    colour: 'Colour, color, colours, colors',
    material: 'Material, materials, fabric, composition, made of, made from',
    size: 'Size, sizes',
    dimensions: 'Dimensions, measurements',
    capacity: 'Volume, capacity',
    weight: 'Weight',
    condition: 'Condition, condition and flaws, condition & flaws',
    flaws: 'Flaws, flaw, defects, defect, damage',
    care: 'Care, care instructions, washing',
    notes: 'Notes, note',
  },
  colon: ': ',
  measures: '{it} measure[s|] {size}.',
  holds: '{it} hold[s|] {size}.',
  leadIns: { flaw: 'Please note' },
  seeCondition: 'Please read the condition notes in the listing.',
  goodFor: 'Ideal for {use}, {use2} and {use3}.',
  listItem: '{use}',
  signs: { degrees: 'degrees', about: 'about' },
  colours,
  materialNotes,
  materials: Object.fromEntries(knownMaterials.map((name) => [name, name])) as Record<
    KnownMaterial,
    string
  >,
  claims: {
    'faux leather': 'faux leather|vegan leather|pu leather|imitation leather',
    wood: 'wood|wooden|teak|mahogany',
    wool: 'wool|woollen|woolen|alpaca|mohair',
    gold: 'gold|karat|carat',
    silk: 'silk|satin',
    felt: 'wool felt|made of felt|felted',
    aluminium: 'aluminium|aluminum',
    paper: 'made of paper|recycled paper|acid-free',
    plated: '(?:gold|silver|rhodium)[ -](?:plated|filled)|vermeil',
    pearl: 'pearl',
    diamond: 'diamond',
    gemstone: 'gemstone|gem|sapphire|ruby|emerald|amethyst|opal|quartz|zirconia',
    genuine: 'genuine|authentic',
    handmade:
      'handmade|handcrafted|homemade|hand[ -](?:made|crafted|poured|stitched|painted|woven|thrown)|artisan|artisanal',
    vintage: 'vintage|antique',
    origin: 'made in|imported|locally (?:made|sourced|grown)|italian|swiss|japanese',
    organic: 'organic|all[ -]natural|natural ingredient',
    certified:
      'certified|fair ?trade|clinically|dermatologically|fda|oeko-tex|non-toxic|bpa[ -]free|food[ -]safe',
    waterproof:
      'waterproof|scratchproof|shockproof|leakproof|(?:water|scratch|leak|shock)[ -](?:proof|resistant|repellent)',
    sunProtection: 'uv\\d*|spf|polari[sz]ed',
    allergy: 'hypoallergenic|nickel[ -]free|sensitive skin',
    health:
      'cures|heals?|healing|relieves?|therapeutic|anti-?age?ing|anti-?bacterial|anti-?microbial|detox|orthopa?edic',
    diet: 'vegan|cruelty[ -]free|gluten[ -]free|sugar[ -]free|dairy[ -]free',
    washing: '(?:dishwasher|microwave|oven)[ -]safe|machine[ -]wash(?:able)?',
    durable: 'durable|unbreakable|long[ -]lasting|(?:high|premium|top)[ -]quality|breathable',
    price: 'on sale|discount(?:ed)?|bargain|cheap|affordable|best price|lowest price',
    shipping: 'free (?:shipping|delivery|returns)|(?:fast|next[ -]day) (?:shipping|delivery)',
    popularity: 'best[ -]?sell(?:er|ing)|award[ -]winning|top[ -]rated',
    scarcity: 'limited edition|limited stock|one of a kind|selling fast|only a few left',
    warranty: 'warranty|guaranteed?|money[ -]back',
  },
  metalLook: '(?:gold|silver)[ -]?(?:tone\\p{L}*|colou?r(?:ed)?)',
  flawWords:
    "flaws?|defects?|damaged?|scratch(?:es|ed)?(?![ -](?:resistant|proof))(?<!from scratch)|scuff(?:s|ed)?|stain(?:s|ed)?(?![ -](?:resistant|glass))|(?<!chocolate |choc )chip(?:s|ped)?|crack(?:s|ed)?|dent(?:s|ed)?|(?<!drainage |thumb |hanging )holes?|tears?(?![ -]drop)|torn|rips?|ripped|(?<!maker's |makers )marks?|faded|fading|missing|broken|(?<!be )worn|repaired|pilling|bobbling|snags?|frayed|tarnish(?:ed)?(?![ -](?:resistant|free))|rust(?![ -](?:resistant|proof))|discolou?r\\w+|peeling|creas(?:es|ed|ing)|yellow(?:ed|ing)|wobbl[ey]s?|signs of (?:wear|use)|(?:some|light|minor|slight) wear|second[ -]hand|pre-?(?:owned|loved)|(?<!be )used(?! (?:for|as|to|in|with))|not work\\w*|faulty|untested",
  usedWords:
    '(?<!be )used(?! (?:as|to|in|with))|second[ -]hand|pre-?(?:owned|loved)|worn (?:once|twice|a few times|\\d+ times)',
  brokenWords:
    "not working|(?:does|will|would) not (?:work|run|start|charge|(?:turn|power|switch) on)(?! (?:with|on|in))|(?:doesn|won)['’]?t (?:work|run|start|charge|(?:turn|power|switch) on)(?! (?:with|on|in))|for (?:parts|spares|repair)|spares (?:or|and) repairs?|faulty|untested",
  childWords:
    "(?:kid|child|children|toddler|boy|girl)['’]?s['’]?|toddler|age[sd]? \\d{1,2}|\\d{1,2} ?[-–/] ?\\d{1,2} ?(?:years|yrs|y|months|mths)",
  giftWords: 'presents?|gifts?|to give|thank-you',
  promises:
    'sturdy|robust|rugged|built to last|well[ -]made|craftsmanship|crafted|premium|comfortable|comfortably|comfy|ergonomic|true to size|fits? (?:well|perfectly)|(?:great|excellent|good|perfect|mint|pristine) condition|brand[ -]new|like new|adjustable|padded|cushioned|lined|zip(?:ped|per)?s?|compartments?|spacious|roomy|lightweight|insulated|non-slip|wireless|rechargeable|easy to clean',
  filler:
    'elevate your|must-have|game[ -]changer|next level|look no further|unleash|perfect for any occasion|an easy choice|a good choice|just the thing',
};
