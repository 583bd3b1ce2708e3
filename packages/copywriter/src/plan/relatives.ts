import type { FamilyName } from '../grammar/pack';
import { wordsIn } from '../grammar/words';

/** Products outside the kinds, of which their family's sentences are still true. */
const relatives: Partial<Record<FamilyName, string>> = {
  travel:
    'luggage tag, packing cube, travel pillow, camera bag, garment bag, drawstring bag, nappy bag, golf bag, cool bag, pannier',
  pocket: 'money clip, lanyard, glasses case, key holder, pocket knife, lighter, hip flask',
  outdoors:
    'hammock, camping stove, camping chair, torch, flashlight, headlamp, compass, binoculars, telescope, cooler, fishing rod, kayak, surfboard, snowboard, skis, ski goggles, scooter, roller skates, bike light, hiking pole, wetsuit, deckchair, parasol, barbecue, fishing reel, fishing lure, carabiner, rope, life jacket, snorkel, flippers, knee pads, horse saddle, bike saddle, bike pump',
  sport:
    'kettlebell, resistance band, jump rope, skipping rope, foam roller, yoga block, punching bag, golf club, baseball bat, cricket bat, baseball glove, badminton racket, paddle, swimming goggles, cleats, shin guards, jersey, leotard, tutu, pointe shoes, cycling jersey, cycling shoes, ice skates, ski boots, stopwatch, whistle, golf ball, bowling ball, hockey stick, table tennis bat, shuttlecock, archery bow, exercise ball, barbell, weight plate, treadmill, exercise bike',
  jewellery: 'tiara, nose ring, toe ring, ear cuff, tie clip, jewellery, jewelry, belly ring',
  layers: 'poncho, cape, shrug, overshirt',
  dresses: 'kaftan, romper, sari, costume',
  lounge: 'nightdress, nightgown, eye mask, hot water bottle',
  underwear: 'briefs, knickers, panties, underwear, lingerie, stockings',
  beach: 'sarong, cover up',
  winter: 'earmuffs, ear muffs, balaclava, leg warmers, ski suit, snowsuit',
  accessories:
    'beret, visor, braces, suspenders, pocket square, hand fan, hair extensions, hijab, turban, bonnet, veil, top hat, pocket watch',
  baby: 'pacifier, dummy, teether, baby bottle, baby hat, baby carrier, baby dress, baby toy, high chair, crib, cot, child car seat',
  care: 'face oil, eye cream, hair spray, hairspray, beard oil, body butter, bath salts, toothbrush, toothpaste, comb, shaving brush, shaving cream, aftershave, curling iron, electric shaver, hair clippers, nail clippers, tweezers, massage gun, face roller, eye patches',
  makeup:
    'concealer, bronzer, highlighter, lip liner, face powder, makeup sponge, makeup, false eyelashes, false nails',
  teaCoffee:
    'coffee grinder, milk frother, tea infuser, tea strainer, tea set, tea caddy, sugar bowl, saucer, coffee pot',
  table:
    'napkin, napkin ring, table runner, butter dish, egg cup, gravy boat, decanter, champagne flute, shot glass, beer glass, cocktail glass, chopsticks, fork, spoon, salt shaker, trivet, cocktail shaker, ice bucket, goblet, tankard, drinking straws',
  kitchen:
    'whisk, spatula, ladle, grater, colander, sieve, rolling pin, wok, baking tray, baking dish, cake tin, measuring cup, kitchen scale, oven mitt, oven glove, mortar and pestle, corkscrew, bottle opener, can opener, peeler, tongs, mixer, microwave, juicer, bread bin, spice rack, microwave oven, wine rack, dish rack, knife block, utensil holder, slow cooker, rice cooker, pressure cooker, waffle maker, sandwich toaster, food processor, knife sharpener, garlic press, pizza cutter, ice cream scoop, kitchen timer, cookie cutters, muffin tin, food container, water filter, ice cube tray',
  decor:
    'bookends, garland, incense holder, snow globe, globe, hourglass, music box, piggy bank, terrarium, soap dispenser, soap dish, magnet, crystal, seashell, bell, ashtray, incense sticks, oil burner, wind chime, birdhouse, bird feeder, christmas tree, christmas stocking, advent calendar',
  wall: 'wall shelf, dreamcatcher, map, sign',
  textiles:
    'bedspread, duvet, comforter, pillowcase, bed sheet, bath mat, shower curtain, window blind',
  furniture:
    'bench, ottoman, pouf, pouffe, footstool, cabinet, wardrobe, shelf, tv stand, coat rack, bean bag, console table, dressing table, closet, armoire, cupboard, room divider, headboard',
  lighting: 'wall light, wall lamp, sconce, night light, light bulb',
  plants:
    'orchid, bonsai, fern, monstera, flower, rose, tulip, seeds, plant stand, trowel, garden shears, hose, garden hose, wheelbarrow',
  stationery:
    'pencil, marker, crayons, eraser, ruler, stapler, scissors, washi tape, sticky notes, calendar, folder, binder, clipboard, pen holder, desk organiser, calculator, typewriter, photo album, envelopes, hole punch, paper clips, sticky tape, glue, pencil sharpener, chalkboard',
  paper: 'postcard, magazine, comic, invitation',
  tech: 'cable, router, webcam, printer, projector, usb drive, e reader, console, remote control, computer, radio, vr headset, phone stand, laptop stand, graphics card, motherboard, processor, memory module, circuit board, power supply, computer fan, memory card, extension lead, plug adapter, usb hub, stylus, screen protector, tablet case, ink cartridge, walkie talkie, telephone, security camera, joystick, handheld console, game cartridge, graphics tablet, scanner, 3d printer, solar panel',
  photo:
    'tripod, camera strap, camera flash, camcorder, action camera, selfie stick, ring light, camera film',
  music:
    'ukulele, violin, piano, drum, flute, trumpet, saxophone, harmonica, amplifier, synthesizer, synthesiser, cassette, soundbar, cd player, cassette player, mp3 player, cello, banjo, mandolin, accordion, clarinet, tambourine, xylophone, guitar pedal, guitar picks, dj controller',
  toys: 'robot, puppet, kite, dollhouse, train set, toy train, toy boat, toy plane, toy robot, rocking horse, spinning top, yo yo, frisbee, hula hoop, sledge, trampoline, tricycle, water pistol, puzzle cube, marbles, fidget spinner, play kitchen',
  games: 'playing cards, card game, dice, dominoes, backgammon set, dartboard',
  pets: 'dog coat, dog sweater, harness, dog treats, dog food, cat food, scratching post, cat tree, pet carrier, bird cage, aquarium',
  sweets:
    'brownie, muffin, macaron, croissant, pastry, waffle, pancake, ice cream, fudge, lollipop, dessert, marshmallows',
  pantry:
    'pasta, rice, flour, granola, cereal, nuts, salt, vinegar, syrup, peanut butter, butter, olives, pickles, crisps, crackers, eggs, pizza, sandwich, vegetables, tomatoes, apple, banana, lemon, pear, peach, pineapple, avocado, strawberries, blueberries, cherries, popcorn, pretzels, snack bar, dried fruit, lentils, beans, oats, sugar, noodles, canned food, yoghurt, chocolate spread, mustard, mayonnaise, sausages, ham, steak, fish, soup, burger, sushi, salad, bagel, oranges, melon, mango, kiwi fruit, raspberries, plums, coconut, carrots, potatoes, onions, garlic, peppers, mushrooms, pumpkin, herbs',
  drinks: 'water, milk, smoothie, kombucha, cider, champagne, cocktail, energy drink, drink',
  craft:
    'wrench, spanner, pliers, saw, chisel, tape measure, toolbox, sander, paintbrush, paint brush, paint, glue gun, knitting needles, crochet hook, thread, fabric, beads, ribbon, measuring tape, handsaw, step ladder, spirit level, angle grinder, soldering iron, multimeter, clamp, vice, socket set, hex keys, drill bits, utility knife, paint roller, screws, bolts, hinge, duct tape, spray paint, rubber stamp, ink, chalk, easel, watercolour set, buttons, zip, embroidered patch, embroidery hoop',
  tops: 'corset',
  household:
    'bin, bucket, mop, broom, dustpan, sponge, scrubbing brush, toilet brush, spray bottle, clothes hanger, clothes pegs, clothes airer, ironing board, garment steamer, storage box, storage chest, crate, shoe rack, magazine rack, coat hook, mattress, filing cabinet, safe, door handle, door knocker, drawer knob, letterbox, tap, shower head, sink, toilet seat, doorbell, light fixture, doorstop, padlock, bike lock, toilet paper, paper towels, tissues, laundry detergent, cleaning spray, washing up liquid, air freshener, matches, battery, nappies, wet wipes, cotton pads, hand sanitiser, mouthwash, plasters, bathroom scales, thermometer, smoke alarm, fire extinguisher, first aid kit, cardboard box, fridge, washing machine, dishwasher, oven, hob, air purifier, humidifier, air conditioner, robot vacuum, thermostat, iron, vacuum cleaner, fan, heater',
  motoring:
    'sat nav, dash cam, tyre, car wheel, steering wheel, headlight, car battery, motor oil, spark plug, brake disc',
  general:
    'cd, dvd, coin, stamp, gift box, hamper, hard hat, gnome, garden gnome, cookware, goggles, lab coat, hi vis vest, kilt, kurta, abaya, rosary, medal, trophy, flag, bunting, balloons, wrapping paper, gift bag, microscope, magnifying glass, axe, spade, rake, lawn mower, chainsaw, pressure washer, car, motorcycle, walking stick, wheelchair, gift card, tarot cards, vitamins, protein powder, stethoscope, chewing gum',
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
