import { plainColours } from '#contract';

import type { ColourBeliefs } from './colours';
import type { Fit } from './meanings';
import { colouredThings, shades } from './vocabulary';

/** Log-odds for each unit of fit: the model's own for colours, and gentler among the things. */
const SHARPNESS = { colour: 117, thing: 30 };

const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function softmax(fits: number[], sharpness: number): number[] {
  const odds = fits.map((fit) => Math.exp(sharpness * fit));
  return odds.map((each) => each / sumOf(odds));
}

/** How well "a red dress", "a red bag" and so on fit, against the other colours of the same things. */
export function colourBeliefs(fit: Fit): ColourBeliefs {
  const everyShade = Object.values(shades).flat();
  const likenesses = colouredThings.map(
    (thing) => sumOf(everyShade.map((shade) => fit(`${shade} ${thing}`))) / everyShade.length,
  );
  const says = softmax(likenesses, SHARPNESS.thing);
  const fitOf = (shade: string) =>
    sumOf(colouredThings.map((thing, at) => says[at] * fit(`${shade} ${thing}`)));
  const beliefs = softmax(
    plainColours.map((colour) => Math.max(...shades[colour].map(fitOf))),
    SHARPNESS.colour,
  );
  return Object.fromEntries(plainColours.map((colour, at) => [colour, beliefs[at]]));
}
