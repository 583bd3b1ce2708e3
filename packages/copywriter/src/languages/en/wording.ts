import { type KnownMaterial, knownMaterials } from '#contract';

import type { Grammar, Wording } from '../../grammar/pack';

const smallWords = 'a an the and or for of in on to with at by from'.split(' ');

export const grammar: Grammar = {
  forms: ['s', 'p'],
  phrases: {
    this: '[this|these] {described}',
    thisObject: '{this}',
    pronoun: '[it|they]',
    object: '[it|them]',
    is: '[is|are]',
    a: '[a |]{described}',
    described: '<{colour} ><{twoColours} ><{material} >{noun}< in {blend}>< from {brand}>',
    twoColours: '{first} and {second}',
    query: '<{brand} ><{colour} ><{material} >{noun}',
    title: '<{brand} ><{name} ><{colour} ><{material} >{noun}< {titleUse}><, {blend}><, {size}>',
    namedTitle: '<{brand} >{name}< {titleUse}><, {colourName}><, {material}><, {blend}><, {size}>',
    titleUse: 'for {use}',
    giftQuery: '{noun} gift',
    buyQuery: 'buy {noun} online',
    and: 'and',
    share: '{amount} {part}',
  },
  polish: [[/\ba (?=[aeio]|um)/g, 'an ']],
  informal: [
    [/\bwill not\b/g, "won't"],
    [/\b(do|does|would) not\b/gi, "$1n't"],
    [/\bcannot\b/g, "can't"],
    [/\b(it|there|here|that) is (?=\w)/gi, "$1's "],
    [/\b(they|you|we) are (?=\w)/gi, "$1're "],
    [/\b(you|we) will (?=\w)/gi, "$1'll "],
    [/\b(we) would (?=\w)/gi, "$1'd "],
  ],
  titleCaseExcept: smallWords,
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
  seeCondition: 'Please read the condition notes in the listing.',
  listItem: '{use}',
  signs: { degrees: 'degrees', about: 'about' },
  colours: {
    black: [
      'black',
      'black',
      'Black goes with nearly everything you already wear.',
      'Black stands out against pale surfaces and anchors brighter colours.',
    ],
    white: [
      'white',
      'white',
      'White looks crisp against dark colours and relaxed with pale ones.',
      'White sits easily beside whatever you already own.',
    ],
    grey: [
      'grey',
      'grey',
      'Grey is an easy neutral, softer than black and just as simple to match.',
      'Grey is a calm neutral that lets other colours do the talking.',
    ],
    red: [
      'red',
      'red',
      'The red stands out best against black, navy or cream.',
      'A touch of red warms up a neutral room.',
    ],
    pink: [
      'pink',
      'pink',
      'Pink softens grey and navy, and looks fresh with white.',
      'Pink looks gentle beside white and livelier next to green.',
    ],
    orange: [
      'orange',
      'orange',
      'Orange comes alive next to navy, cream or brown.',
      'Orange brings warmth to white, grey and deep blue.',
    ],
    yellow: [
      'yellow',
      'yellow',
      'Yellow brightens navy, grey and white.',
      'Yellow brightens a corner even on a dull day.',
    ],
    green: [
      'green',
      'green',
      'Green pairs easily with cream, tan and navy.',
      'Green sits well with cream, brown and a few plants.',
    ],
    blue: [
      'blue',
      'blue',
      'Blue is easy to wear with white, grey and tan.',
      'Blue looks calm beside white and rich beside warm browns.',
    ],
    purple: [
      'purple',
      'purple',
      'Purple looks its best against grey, black or cream.',
      'Purple adds depth to a scheme of greys and creams.',
    ],
    brown: [
      'brown',
      'brown',
      'Brown works well with cream, olive and every shade of blue.',
      'Brown brings warmth, and sits well with cream and green.',
    ],
    beige: [
      'beige',
      'beige',
      'Beige is a quiet neutral that suits white, black and blue alike.',
      'Beige keeps things light and goes with most colour schemes.',
    ],
    gold: [
      'gold-tone',
      'gold-tone',
      'The gold tone looks warm against black, white and deep green.',
      'The gold tone adds a warm accent, especially against dark colours.',
    ],
    silver: [
      'silver-tone',
      'silver-tone',
      'The silver tone looks cool and clean with black, white and blue.',
      'The silver tone suits modern and traditional homes alike.',
    ],
    clear: [
      'clear',
      'clear',
      'With no colour to clash, it is a look that goes with everything.',
      'With no colour to clash, it is a look that suits any home.',
    ],
  },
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
    'flaws?|defects?|damaged?|scratch(?:es|ed)?(?![ -](?:resistant|proof))|scuff(?:s|ed)?|stain(?:s|ed)?(?![ -]resistant)|chip(?:s|ped)?|crack(?:s|ed)?|dent(?:s|ed)?|holes?|tears?|torn|rips?|ripped|marks?|faded|fading|missing|broken|worn|repaired|pilling|bobbling|snags?|frayed|tarnish(?:ed)?|rust|discolou?r\\w+|peeling|signs of (?:wear|use)|some wear|second[ -]hand|pre-?(?:owned|loved)|used|not work\\w*',
  filler:
    'elevate your|must-have|game[ -]changer|next level|look no further|unleash|perfect for any occasion',
};
