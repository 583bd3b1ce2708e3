import * as fc from 'fast-check';

import { dragCorner, moveCrop, snapToPixels, wholeOf } from './crop';

test('dragging a corner leaves the opposite one where it is', () => {
  const photo = { width: 3000, height: 2000 };
  const crop = dragCorner(wholeOf(photo), { x: 0, y: 0 }, { x: 500, y: 300 }, photo);
  expect(crop).toEqual({ x: 500, y: 300, width: 2500, height: 1700 });
});

test('no dragging gives a crop that leaves the photo or that the server would refuse', () => {
  const distance = fc.double({ min: -9000, max: 9000, noNaN: true });
  const side = fc.constantFrom(0, 1);
  const drag = fc.record({
    corner: fc.option(fc.record({ x: side, y: side })),
    by: fc.record({ x: distance, y: distance }),
  });
  const photos = fc.record({
    width: fc.integer({ min: 600, max: 8000 }),
    height: fc.integer({ min: 50, max: 8000 }),
  });
  fc.assert(
    fc.property(photos, fc.array(drag), (photo, drags) => {
      const dragged = drags.reduce(
        (crop, { corner, by }) =>
          corner ? dragCorner(crop, corner, by, photo) : moveCrop(crop, by, photo),
        wholeOf(photo),
      );
      const { x, y, width, height } = snapToPixels(dragged, photo);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(photo.width);
      expect(y + height).toBeLessThanOrEqual(photo.height);
      expect(Math.max(width, height)).toBeGreaterThanOrEqual(600);
    }),
    { seed: 1 },
  );
});
