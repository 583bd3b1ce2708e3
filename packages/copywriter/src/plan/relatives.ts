import type { FamilyName } from '../grammar/pack';
import { wordsIn } from '../grammar/words';

/** Products outside the kinds, of which their family's sentences are still true. */
const relatives: Partial<Record<FamilyName, string>> = {
  travel:
    'passport holder, passport cover, luggage tag, packing cube, travel pillow, camera bag, garment bag, laptop sleeve',
  pocket: 'money clip, lanyard, glasses case, key holder, pocket knife, lighter, hip flask',
  outdoors:
    'sleeping bag, hammock, camping stove, camping chair, torch, flashlight, headlamp, compass, binoculars, telescope, cooler, fishing rod, kayak, surfboard, snowboard, skis, ski goggles, scooter, roller skates, bike light, hiking pole',
  sport:
    'kettlebell, resistance band, jump rope, skipping rope, foam roller, yoga block, punching bag, golf club, baseball bat, cricket bat, baseball glove, badminton racket, paddle, swimming goggles, football boots, cleats, shin guards, jersey, football shirt',
  jewellery: 'charm, tiara, nose ring, toe ring, ear cuff, tie clip, jewellery, jewelry',
  layers: 'poncho, cape, kimono, gilet, fleece, shrug, overshirt',
  dresses: 'kaftan, dungarees, overalls, romper, sari, wedding dress, costume',
  lounge: 'nightdress, nightgown, tracksuit, sleep mask, eye mask, hot water bottle',
  underwear: 'briefs, knickers, panties, underwear, lingerie, tights, stockings',
  beach: 'sarong, cover up',
  winter: 'earmuffs, ear muffs, balaclava, leg warmers',
  accessories:
    'beret, visor, shawl, braces, suspenders, pocket square, watch strap, watch band, hair bow, hand fan, wig, hair extensions',
  baby: 'pacifier, dummy, teether, baby bottle, baby hat, baby carrier, baby dress, baby toy, stroller, pram, pushchair, high chair, crib, cot',
  care: 'toner, face oil, eye cream, hair spray, hairspray, beard oil, body scrub, body butter, bath salts, toothbrush, toothpaste, comb, shaving brush, shaving cream, aftershave, hair straightener, curling iron',
  makeup:
    'concealer, blush, blusher, bronzer, highlighter, eyeliner, lip liner, face powder, makeup sponge, makeup',
  teaCoffee:
    'coffee grinder, milk frother, tea infuser, tea strainer, tea set, tea caddy, sugar bowl, saucer, coffee pot',
  table:
    'napkin, napkin ring, placemat, table runner, cake stand, butter dish, egg cup, gravy boat, decanter, champagne flute, shot glass, beer glass, cocktail glass, chopsticks, fork, spoon, salt shaker, trivet',
  kitchen:
    'whisk, spatula, ladle, grater, colander, sieve, rolling pin, wok, baking tray, baking dish, cake tin, measuring cup, kitchen scale, oven mitt, oven glove, mortar and pestle, corkscrew, bottle opener, can opener, peeler, tongs, stand mixer, mixer, air fryer, microwave, juicer, bread bin, spice rack, microwave oven',
  decor:
    'bookends, garland, incense holder, snow globe, globe, hourglass, music box, piggy bank, terrarium, doormat, soap dispenser, soap dish, fridge magnet, magnet',
  wall: 'wall shelf, dreamcatcher, map, sign',
  textiles:
    'curtains, bedspread, duvet, comforter, pillowcase, bed sheet, bath mat, shower curtain',
  furniture:
    'bed, bed frame, bench, ottoman, pouf, pouffe, footstool, cabinet, sideboard, wardrobe, shelf, tv stand, coat rack, bean bag, console table, dressing table, closet, armoire, cupboard',
  lighting:
    'lampshade, lamp shade, wall light, wall lamp, sconce, night light, string lights, fairy lights, light bulb',
  plants:
    'orchid, bonsai, fern, monstera, flower, rose, tulip, seeds, plant stand, trowel, garden shears, hose, garden hose, wheelbarrow',
  stationery:
    'pencil, marker, crayons, eraser, ruler, stapler, scissors, washi tape, sticky notes, calendar, folder, binder, clipboard, pen holder, desk organiser, calculator, typewriter',
  paper: 'postcard, magazine, comic, invitation',
  tech: 'cable, monitor, television, tv, router, webcam, printer, projector, hard drive, usb drive, e reader, console, remote control, computer, drone, radio, vr headset, mouse pad, mouse mat, phone stand, laptop stand',
  photo: 'tripod, camera strap, camera flash, camcorder, action camera',
  music:
    'ukulele, violin, piano, drum, flute, trumpet, saxophone, harmonica, amplifier, synthesizer, synthesiser, cassette',
  toys: 'robot, puppet, kite, dollhouse, train set, toy train, toy boat, toy plane, toy robot, rocking horse, spinning top, yo yo',
  games: 'playing cards, card game, dice, dominoes, backgammon set',
  pets: 'dog coat, dog sweater, dog harness, harness, dog treats, dog food, cat food, scratching post, cat tree, pet carrier, bird cage',
  sweets:
    'brownie, muffin, macaron, croissant, pastry, waffle, pancake, ice cream, fudge, lollipop, dessert',
  pantry:
    'pasta, rice, flour, granola, cereal, nuts, salt, vinegar, syrup, peanut butter, butter, olives, pickles, crisps, crackers, eggs, pizza, sandwich, vegetables, tomatoes, apple, banana, lemon, pear, peach, pineapple, avocado, strawberries, blueberries, cherries',
  drinks: 'water, milk, smoothie, kombucha, cider, champagne, cocktail, energy drink, drink',
  craft:
    'wrench, spanner, pliers, saw, chisel, tape measure, toolbox, sander, paintbrush, paint brush, paint, glue gun, sewing machine, knitting needles, crochet hook, thread, fabric, beads, ribbon, measuring tape, handsaw',
  general:
    'iron, vacuum cleaner, fan, heater, cd, dvd, coin, stamp, gift box, hamper, hard hat, gnome, garden gnome, light fixture, cookware, goggles',
};

const familyByName = new Map(
  Object.entries(relatives).flatMap(([family, names]) =>
    names.split(', ').map((name) => [name, family as FamilyName] as const),
  ),
);

/** A first word that settles the family of whatever follows: a toy fire engine, a dog coat. */
const familyByOwner = new Map<string, FamilyName>([
  ['toy', 'toys'],
  ['dog', 'pets'],
  ['cat', 'pets'],
  ['pet', 'pets'],
  ['baby', 'baby'],
]);

export const relativeNames = [...familyByName.keys()];

export interface Relative {
  family: FamilyName;
  /** The listed name that the product ends in, unless its first word settled the family. */
  name?: string;
  /** The words before that name. */
  modifiers: string[];
}

/** The family of the longest listed name that the product ends in. */
export function findRelative(product: string): Relative | undefined {
  const words = wordsIn(product);
  const owned = familyByOwner.get(words[0]) ?? (words.at(-1) === 'toy' ? 'toys' : undefined);
  for (let start = 0; start < words.length; start++) {
    const ending = words.slice(start).join(' ');
    const name = [ending, ending.replace(/s$/, ''), `${ending}s`].find((form) =>
      familyByName.has(form),
    );
    const family = name && familyByName.get(name);
    if (family) return { family, name, modifiers: words.slice(0, start) };
    if (owned) return { family: owned, modifiers: [] };
  }
  return undefined;
}
