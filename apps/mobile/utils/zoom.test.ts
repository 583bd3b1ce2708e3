import { inPicture, noZoom, panned, zoomed } from './zoom';

const viewport = { stage: { width: 400, height: 400 }, fitted: { width: 400, height: 300 } };

test('zooming keeps the same part of the picture under the fingers', () => {
  const focus = { x: 300, y: 220 };
  const before = inPicture(focus, noZoom, viewport);
  const after = inPicture(focus, zoomed(noZoom, 4, focus, viewport), viewport);
  expect(after.x).toBeCloseTo(before.x);
  expect(after.y).toBeCloseTo(before.y);
});

test('the picture cannot be dragged out of sight', () => {
  const zoom = panned({ ...noZoom, scale: 2 }, { x: 5000, y: 5000 }, viewport);
  expect(inPicture({ x: 0, y: 0 }, zoom, viewport)).toEqual({ x: 0, y: 0 });
});
