import type { FamilyName } from '../grammar/pack';

export interface Traits {
  emoji: string;
  /** Where its colour is seen, which decides the advice on what goes with it. */
  setting?: 'worn' | 'home';
  /** The photo's colours are those of the packaging or the recipe, and nobody shops by them. */
  colourless?: boolean;
  /** A volume is what it holds, not how much of it there is. */
  vessel?: boolean;
  /** People search for it as a present; `false` where nobody would give one. */
  gift?: boolean;
}

const familyTraits: Record<FamilyName, Traits> = {
  handbags: { emoji: '👜', setting: 'worn', gift: true },
  travel: { emoji: '🧭', vessel: true },
  pocket: { emoji: '✨', gift: true },
  eyewear: { emoji: '👀', setting: 'worn' },
  shoes: { emoji: '👣', setting: 'worn' },
  outdoors: { emoji: '🌲' },
  sport: { emoji: '💪', vessel: true },
  jewellery: { emoji: '✨', setting: 'worn', gift: true },
  tops: { emoji: '✨', setting: 'worn' },
  layers: { emoji: '🍂', setting: 'worn' },
  dresses: { emoji: '💃', setting: 'worn' },
  bottoms: { emoji: '✨', setting: 'worn' },
  lounge: { emoji: '🛋️', gift: true },
  underwear: { emoji: '✨' },
  beach: { emoji: '☀️' },
  winter: { emoji: '❄️', setting: 'worn', gift: true },
  accessories: { emoji: '✨', setting: 'worn', gift: true },
  baby: { emoji: '🍼', gift: true },
  fragrance: { emoji: '✨', colourless: true, gift: true },
  care: { emoji: '🛁', colourless: true, gift: true },
  makeup: { emoji: '💄', colourless: true },
  teaCoffee: { emoji: '☕', setting: 'home', vessel: true, gift: true },
  table: { emoji: '🍽️', setting: 'home', vessel: true, gift: true },
  kitchen: { emoji: '🍳', vessel: true },
  decor: { emoji: '🏡', setting: 'home', gift: true },
  wall: { emoji: '🖼️', colourless: true, gift: true },
  textiles: { emoji: '🏡', setting: 'home' },
  furniture: { emoji: '🏡', setting: 'home' },
  lighting: { emoji: '💡', setting: 'home' },
  plants: { emoji: '🌿', colourless: true, gift: true },
  stationery: { emoji: '✏️', gift: true },
  paper: { emoji: '✨', colourless: true },
  tech: { emoji: '⚡' },
  photo: { emoji: '📷' },
  music: { emoji: '🎶' },
  toys: { emoji: '🎈', gift: true },
  games: { emoji: '🧩', colourless: true, gift: true },
  pets: { emoji: '🐾' },
  sweets: { emoji: '😋', colourless: true },
  pantry: { emoji: '🧺', colourless: true },
  drinks: { emoji: '🥂', colourless: true },
  craft: { emoji: '🙌' },
  household: { emoji: '🏡', gift: false },
  motoring: { emoji: '🚗', gift: false },
  general: { emoji: '✨' },
};

const coloured = { colourless: false };
const colourless = { colourless: true };

/** Relatives of which a photo shows only the packaging. */
const packaged =
  'toilet paper, paper towels, tissues, laundry detergent, cleaning spray, washing up liquid, air freshener, matches, battery, light bulb, nappies, wet wipes, cotton pads, hand sanitiser, mouthwash, plasters, incense sticks, screen protector, ink cartridge, game cartridge, camera film, tyre, car battery, motor oil, spark plug, brake disc, sticky tape, glue, watercolour set, gift card, tarot cards, vitamins, protein powder, chewing gum';

/** Relatives that have a colour, in families that mostly do not. */
const tools =
  'electric shaver, hair clippers, nail clippers, tweezers, massage gun, face roller, makeup sponge, dartboard, plant stand, curling iron, toothbrush, comb, shaving brush, trowel, garden shears, hose, garden hose, wheelbarrow';

const each = (names: string, traits: Partial<Traits>) =>
  Object.fromEntries(names.split(', ').map((name) => [name, traits]));

const kindTraits: Record<string, Partial<Traits>> = {
  ...each(packaged, colourless),
  ...each(tools, coloured),
  'hair straightener': coloured,
  'wedding dress': { emoji: '💍', setting: undefined },
  'watch strap': { emoji: '⌚' },
  wig: { setting: undefined, gift: false },
  tracksuit: { emoji: '✨', setting: 'worn' },
  'football shirt': { emoji: '⚽' },
  'football boots': { emoji: '⚽' },
  stroller: { gift: false },
  'fridge magnet': { gift: true },
  backpack: { emoji: '🎒', setting: 'worn' },
  suitcase: { emoji: '🧳' },
  sunglasses: { emoji: '😎' },
  sneakers: { emoji: '👟' },
  'high-tops': { emoji: '👟' },
  heels: { emoji: '👠' },
  't-shirt': { emoji: '👕' },
  jeans: { emoji: '👖' },
  watch: { emoji: '⌚' },
  smartwatch: { emoji: '⌚' },
  umbrella: { emoji: '☔', setting: undefined },
  hairbrush: coloured,
  razor: coloured,
  'hair dryer': coloured,
  'makeup brush': coloured,
  coffee: { ...colourless, vessel: false },
  tea: { ...colourless, vessel: false, emoji: '🍵' },
  teapot: { emoji: '🫖' },
  candle: { emoji: '🕯️', setting: undefined },
  'wax melts': colourless,
  'video game': { ...colourless, emoji: '🎮' },
  'game console': { emoji: '🎮' },
  'trading card': { emoji: '✨' },
  microphone: { emoji: '🎤' },
  suit: { emoji: '✨' },
  'essential oil': { ...colourless, emoji: '🌿' },
  sunscreen: { emoji: '☀️', gift: false },
  deodorant: { gift: false },
  'sports bra': { setting: 'worn' },
  'alarm clock': { emoji: '⏰' },
  'reed diffuser': colourless,
  mirror: { emoji: '🪞' },
  'plant pot': { ...coloured, setting: 'home' },
  'watering can': { ...coloured, vessel: true },
  bouquet: { emoji: '💐' },
  sticker: colourless,
  book: { emoji: '📚' },
  headphones: { emoji: '🎧' },
  earbuds: { emoji: '🎧' },
  'vinyl record': colourless,
  'teddy bear': { emoji: '🧸' },
  'boxing gloves': { emoji: '🥊' },
  bicycle: { emoji: '🚲' },
  doughnut: { emoji: '🍩' },
  pie: { emoji: '🥧' },
  grapes: { emoji: '🍇' },
  juice: { emoji: '🥤' },
  'soft drink': { emoji: '🥤' },
  beer: { emoji: '🍻' },
  yarn: { emoji: '🧶' },
};

export function traitsOf(family: FamilyName, kindId: string): Traits {
  return { ...familyTraits[family], ...kindTraits[kindId] };
}
