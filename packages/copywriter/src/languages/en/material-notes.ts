import type { Wording } from '../../grammar/pack';

const grain = (wood: string) => `The grain of ${wood} is a little different in every piece.`;

export const materialNotes: Wording['materialNotes'] = {
  cotton: 'Cotton is an everyday fabric that is easy to live with.',
  linen:
    'Linen tends to soften with use, and its creases are part of its charm. // Linen has a relaxed texture that looks good without being perfect.',
  wool: 'Wool comes into its own when the weather turns cold.',
  'merino wool': 'Merino is known for being finer than ordinary wool.',
  cashmere: 'Cashmere is prized for being soft and warm without much weight.',
  silk: 'Silk takes colour and light in a way that few other fabrics do.',
  denim:
    'Denim tends to gain character the more it is used. // Denim is one of the few fabrics that look better with a little age.',
  velvet: 'Velvet looks lighter or darker as the light moves across it.',
  leather:
    'Leather tends to take on a character of its own with use. // Leather repays a little care, and is happiest away from radiators and strong sun.',
  suede: 'Suede has a soft, matt surface that gives its colour depth.',
  straw: 'Straw has a texture that always looks like summer.',
  rattan: 'Rattan has a warm, informal look that is easy to live with.',
  wood: grain('wood'),
  oak: grain('oak'),
  walnut: grain('walnut'),
  pine: grain('pine'),
  beech: grain('beech'),
  stoneware:
    'Stoneware is fired at a high temperature, which gives it its solid feel. // Stoneware has long been the potter’s choice for things that are used every day.',
  porcelain: 'Porcelain has a fine, smooth body that shows off a shape well.',
  marble: 'The markings in marble are different in every piece.',
  'stainless steel': 'Stainless steel asks for little more than a wipe to keep it looking good.',
  'cast iron': 'Cast iron has a weight that you notice as soon as you pick it up.',
  brass: 'Brass has a warm colour that can deepen with age.',
  copper: 'Copper has a warm colour that can deepen with age.',
  titanium: 'Titanium is known for being light for its strength.',
  'sterling silver':
    'Sterling silver can darken over time, and a soft cloth brings back the shine.',
};
