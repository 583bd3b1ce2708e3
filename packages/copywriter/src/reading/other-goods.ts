import type { Category } from '#contract';

const lists: [Category, string][] = [
  [
    'clothing',
    'wetsuit, ski suit, snowsuit, lab coat, hi-vis vest, leotard, tutu, corset, kilt, kurta, abaya, hijab, turban, veil, bonnet, top hat, cycling jersey',
  ],
  ['shoes', 'ice skates, pointe shoes, cycling shoes, ski boots'],
  ['jewellery', 'rosary, medal, belly ring'],
  ['bag', 'drawstring bag, nappy bag, golf bag, cool bag, pannier'],
  [
    'other',
    // Home
    `bin, bucket, mop, broom, dustpan, sponge, scrubbing brush, clothes hanger, clothes pegs,
     clothes airer, ironing board, storage box, storage chest, crate, shoe rack, wine rack,
     magazine rack, coat hook, room divider, mattress, headboard, filing cabinet, step ladder,
     deckchair, parasol, window blind, door handle, door knocker, doorstop, drawer knob, padlock,
     safe, letterbox, tap, shower head, sink, toilet seat, toilet brush, toilet paper, paper towels,
     tissues, laundry detergent, cleaning spray, washing-up liquid, air freshener, spray bottle,
     bathroom scales, thermometer, smoke alarm, ashtray, matches, incense sticks, oil burner,
     wind chime, birdhouse, bird feeder, trophy, flag, bunting, balloons, wrapping paper, gift bag,
     christmas tree, christmas stocking, advent calendar, photo album, crystal, seashell, bell,
     cardboard box, tin, bottle`,
  ],
  [
    'other',
    // Kitchen and appliances
    `fridge, washing machine, dishwasher, oven, hob, slow cooker, rice cooker, pressure cooker,
     waffle maker, sandwich toaster, food processor, water filter, barbecue, dish rack, knife block,
     knife sharpener, garlic press, pizza cutter, ice cream scoop, cookie cutters,
     muffin tin, ice cube tray, food container, cocktail shaker, ice bucket, goblet, tankard,
     drinking straws, kitchen timer, utensil holder, air purifier, humidifier, air conditioner,
     robot vacuum, garment steamer, electric shaver, hair clippers, massage gun`,
  ],
  [
    'other',
    // Electronics
    `battery, memory card, graphics card, motherboard, processor, memory module, circuit board,
     power supply, computer fan, extension lead, plug adapter, usb hub, soundbar, cd player,
     cassette player, mp3 player, walkie-talkie, telephone, security camera, doorbell, thermostat,
     sat nav, dash cam, joystick, handheld console, game cartridge, stylus, graphics tablet,
     screen protector, tablet case, selfie stick, ring light, camera film, ink cartridge, scanner,
     3d printer, microscope, magnifying glass, pocket watch, stopwatch, solar panel`,
  ],
  [
    'other',
    // Sport, music and play
    `golf ball, bowling ball, exercise ball, barbell, weight plate, treadmill, exercise bike,
     hockey stick, table tennis bat, shuttlecock, dartboard, frisbee, hula hoop, archery bow,
     fishing reel, fishing lure, carabiner, rope, life jacket, snorkel, flippers, bike lock,
     bike saddle, bike pump, horse saddle, knee pads, whistle, sledge, trampoline, tricycle,
     cello, banjo, mandolin, accordion, clarinet, tambourine, xylophone, guitar pedal, guitar picks,
     dj controller, puzzle cube, marbles, fidget spinner, water pistol, play kitchen, aquarium`,
  ],
  [
    'other',
    // Tools, garden and vehicles
    `spirit level, axe, spade, rake, lawn mower, chainsaw, angle grinder, soldering iron, multimeter,
     clamp, vice, socket set, hex keys, drill bits, utility knife, screws, bolts, hinge, duct tape,
     paint roller, spray paint, pressure washer, fire extinguisher, car, motorcycle, tyre,
     car wheel, steering wheel, headlight, car battery, child car seat, motor oil, spark plug,
     brake disc, walking stick, wheelchair`,
  ],
  [
    'other',
    // Stationery, craft and health
    `envelopes, hole punch, paper clips, sticky tape, glue, rubber stamp, pencil sharpener, ink,
     chalk, chalkboard, easel, watercolour set, buttons, zip, embroidered patch, embroidery hoop,
     gift card, tarot cards, vitamins, protein powder, first aid kit, plasters, hand sanitiser,
     mouthwash, nappies, wet wipes, cotton pads, false eyelashes, false nails, nail clippers,
     tweezers, face roller, eye patches, stethoscope`,
  ],
  [
    'other',
    // Food
    `popcorn, pretzels, snack bar, dried fruit, lentils, beans, oats, sugar, noodles, soup,
     canned food, yoghurt, mustard, mayonnaise, chocolate spread, sausages, ham, steak, fish, burger,
     sushi, salad, bagel, marshmallows, chewing gum, oranges, melon, mango, kiwi fruit, raspberries,
     plums, coconut, carrots, potatoes, onions, garlic, peppers, mushrooms, pumpkin, herbs`,
  ],
];

/**
 * Goods that the writer has no sentences for. The reader can only choose among the names that it
 * is given, and without these it would call a bin a jar.
 */
export const otherGoods = lists.flatMap(([category, names]) =>
  names.split(/,\s+/).map((name) => ({ name, category })),
);
