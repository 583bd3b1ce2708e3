import type { FactName, Facts } from './copy';

/** What the built-in writer offers. A larger model writes in any language. */
export const copyLanguages = [
  { code: 'en', name: 'English' },
  { code: 'fr', name: 'Français' },
  { code: 'de', name: 'Deutsch' },
  { code: 'es', name: 'Español' },
  { code: 'it', name: 'Italiano' },
  { code: 'pt', name: 'Português' },
] as const;
export type CopyLanguage = (typeof copyLanguages)[number]['code'];

/** Takes a code, a locale such as pt-BR, or the language's own name. */
export function findLanguage(typed: string): CopyLanguage | undefined {
  const [wanted] = typed.trim().toLowerCase().split(/[-_]/);
  return copyLanguages.find(({ code, name }) => wanted === code || wanted === name.toLowerCase())
    ?.code;
}

export function languageNotOffered(typed: string): string {
  const offered = copyLanguages.map(({ code, name }) => `${name} (${code})`).join(', ');
  return `Copy cannot be written in "${typed}". Choose one of: ${offered}.`;
}

export const tones = ['plain', 'warm', 'playful', 'luxurious', 'bold'] as const;
export type Tone = (typeof tones)[number];

/** Beginnings of words without their accents, in the six languages. */
const toneStems: Record<Tone, string> = {
  plain:
    'plain simpl minimal clean clear direct honest practic pratique pratic fact neutr profess calm understat straight technic serious modern sobr sober schlicht sachlich klar sencill semplic essenzial',
  warm: 'warm friend cos coz kind gentle soft homel homey caring welcom natural rustic earthy personal artisan famil romantic heart relax cute sweet chaleur doux douce amical herzlich freundlich gemutlich calid cercan acoged cald accoglien acolhed caloros',
  playful:
    'play fun witt cheek quirk humo jok happy cheer light young youth silly whims lively bubbl sass casual colourful colorful ludi drole joyeu verspielt lustig witzig frech divert jugueton alegr giocos allegr brincalh descontra',
  luxurious:
    'lux eleg premium refin sophist chic exclusiv class timeless high-end upscale polish glam couture opulen raffin edel hochwertig lujo luss sofistic requint',
  bold: 'bold confiden edg strong loud energ daring urban street punch rebel sport fierce dynam power vibrant assertiv audac audaz mutig stark selbstbewusst atrevid decis grintos ousad',
};

function toneOf(word: string): Tone | undefined {
  return tones.find((tone) => toneStems[tone].split(' ').some((stem) => word.startsWith(stem)));
}

/** The tone that most of a brand's words point to; the earlier word settles a tie. */
export function nearestTone(toneWords: readonly string[]): Tone {
  const words = toneWords
    .join(', ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\b(not|never|no) (too )?[a-z]+/g, '')
    .replace(/\bfunctional/g, 'plain')
    .split(/[^a-z-]+/);
  const votes = words.map(toneOf).filter((tone) => tone !== undefined);
  const count = (tone: Tone) => votes.filter((vote) => vote === tone).length;
  return votes.reduce(
    (best, tone) => (count(tone) > count(best) ? tone : best),
    votes[0] ?? 'plain',
  );
}

/** The materials that the built-in writer translates, by their English names. */
export const knownMaterials = [
  'cotton',
  'organic cotton',
  'linen',
  'wool',
  'merino wool',
  'cashmere',
  'silk',
  'polyester',
  'recycled polyester',
  'nylon',
  'viscose',
  'elastane',
  'acrylic',
  'denim',
  'canvas',
  'velvet',
  'felt',
  'leather',
  'faux leather',
  'suede',
  'faux fur',
  'straw',
  'rattan',
  'jute',
  'cork',
  'rubber',
  'silicone',
  'plastic',
  'acetate',
  'resin',
  'wood',
  'oak',
  'walnut',
  'pine',
  'beech',
  'bamboo',
  'paper',
  'glass',
  'crystal',
  'ceramic',
  'stoneware',
  'porcelain',
  'clay',
  'marble',
  'concrete',
  'metal',
  'steel',
  'stainless steel',
  'cast iron',
  'aluminium',
  'brass',
  'copper',
  'titanium',
  'gold',
  'silver',
  'sterling silver',
  'gold-plated brass',
  'soy wax',
  'beeswax',
] as const;
export type KnownMaterial = (typeof knownMaterials)[number];

export interface MaterialPart {
  /** A share such as "80%", as typed. */
  share: string;
  material: KnownMaterial;
}

/** Reads "80% wool, 20% nylon" or "oak and brass". One unknown word leaves the whole untranslated. */
export function readMaterials(typed: string): MaterialPart[] | undefined {
  const parts = typed
    .toLowerCase()
    .replace(/\.$/, '')
    .split(/\s*(?:,\s|[/&+]|\band\b)\s*|\s(?=\d)/)
    .filter(Boolean);
  const known = parts.flatMap((part) => {
    const [, share = '', name] = /^(\d+(?:[.,]\d+)?\s?%)?\s*(.*)$/.exec(part) ?? [];
    const material = knownMaterials.find((candidate) => candidate === name);
    return material ? [{ share, material }] : [];
  });
  return known.length > 0 && known.length === parts.length ? known : undefined;
}

/** The facts whose words the built-in writer will print untranslated, for the app to say so. */
export function factsKeptAsTyped(facts: Facts, language: string): FactName[] {
  if (findLanguage(language) === 'en') return [];
  const hasWords = (name: FactName) => /[a-zß-ÿ]{3}/.test(facts[name]);
  const freeText = (['material', 'size', 'condition', 'care', 'notes'] as const).filter(hasWords);
  return freeText.filter((name) => name !== 'material' || !readMaterials(facts.material));
}
