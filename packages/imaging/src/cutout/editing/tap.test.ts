import { beforeAll, expect, it } from 'vitest';

import { maskAbove } from '../../pixels/plane';
import { drawScene } from '../testing/drawn-scene';
import { tappedPart } from './tap';

const PLACES = { ball: [250, 300], label: [560, 330], box: [640, 410], crumb: [720, 90] };
type Name = keyof typeof PLACES;

const onBall = (x: number, y: number) => Math.hypot(x - 250, y - 300) < 220;
const onBox = (x: number, y: number) => x > 440 && x < 670 && y > 220 && y < 440;
const onCrumb = (x: number, y: number) => Math.hypot(x - 720, y - 90) < 16;
const placeOf = ([x, y]: number[]) => ({ x: x / 800, y: y / 600 });

let scene: Awaited<ReturnType<typeof drawScene>>;

beforeAll(async () => {
  scene = await drawScene(`<rect x="440" y="220" width="230" height="220" rx="12" fill="#30609a"/>
    <rect x="510" y="290" width="100" height="80" fill="#f0d040"/>
    <circle cx="250" cy="300" r="220" fill="#d02828"/><circle cx="720" cy="90" r="16" fill="#553"/>`);
});

/** What a tap takes in. */
async function taken(
  at: number[],
  { keep = false, isKept = [onBall, onBox, onCrumb], earlier = [] as Name[] } = {},
) {
  const part = await tappedPart(scene.embedding, {
    place: placeOf(at),
    keep,
    kept: maskAbove(
      scene.plane((x, y) => Number(isKept.some((isOn) => isOn(x, y)))),
      0,
    ),
    earlier: earlier.map((name) => placeOf(PLACES[name])),
  });
  return Object.entries(PLACES)
    .filter(([, [x, y]]) => part && scene.covers(part, x, y))
    .map(([name]) => name);
}

it('removes the whole of a prop that is tapped on its label', async () => {
  expect(await taken(PLACES.label)).toEqual(['label', 'box']);
});

it('removes a crumb that the finger just misses', async () => {
  expect(await taken([745, 90])).toEqual(['crumb']);
});

it('removes nothing when the finger is on bare ground', async () => {
  expect(await taken([720, 550])).toEqual([]);
});

it('takes back a bite of the product without the prop that was removed', async () => {
  const bitten = (x: number, y: number) => onBall(x, y) && x < 420;
  expect(await taken([445, 300], { keep: true, isKept: [bitten], earlier: ['box'] })).toEqual([
    'ball',
  ]);
});
