import { expect, it } from 'vitest';

import { boundsOf, maskOf } from '../pixels/plane';
import { cutEdgesOf } from './cut-edges';

const photo = { width: 500, height: 400 };

function cutEdgesWhere(isProduct: (x: number, y: number) => boolean) {
  const place = boundsOf(maskOf(photo, (at) => isProduct(at % 500, Math.floor(at / 500))))!;
  const { width, left, top } = place;
  const alpha = maskOf(place, (at) => isProduct(left + (at % width), top + Math.floor(at / width)));
  return cutEdgesOf({ ...alpha, data: alpha.data.map((set) => 255 * set) }, place, photo);
}

const disc = (centreX: number) => (x: number, y: number) => Math.hypot(x - centreX, y - 200) < 150;

it.each([
  ['lies clear of the edge', 250, []],
  ['only grazes the edge', 148, []],
  ['has lost a tenth of its width', 120, ['left']],
  ['has lost half', 500, ['right']],
])('tells that a ball %s', (_, centreX, sides) => {
  expect(cutEdgesWhere(disc(centreX))).toEqual(sides);
});

it('takes a cord that leaves the photo for a cut', () => {
  const cord = (x: number, y: number) => y < 100 && Math.abs(x - 250) < 2 + y / 8;
  expect(cutEdgesWhere((x, y) => disc(250)(x, y) || cord(x, y))).toEqual(['top']);
});

it('finds no cut in a photo that was trimmed to a box with round corners', () => {
  const past = (at: number, side: number) => Math.max(0, 80 - at, at - (side - 81));
  expect(cutEdgesWhere((x, y) => Math.hypot(past(x, 500), past(y, 400)) <= 80)).toEqual([]);
});

it('still finds the cut in a trimmed photo of half a thing', () => {
  const bowl = (x: number, y: number) => Math.hypot((x - 250) / 250, y / 400) <= 1;
  expect(cutEdgesWhere(bowl)).toEqual(['top']);
});
