import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { cutoutEditSchema } from '#contract';
import { fakeServer, layOut, renderInApp } from '@/testing/harness';
import { aProduct, aProject, PROJECT_ID } from '@/testing/records';
import { route, router } from '@/testing/router';

import { FixScreen } from './fix-screen';
import { beginStroke, extendStroke } from './strokes';

jest.mock('expo-router', () => require('@/testing/router'));

const project = aProject();
const photo = `/assets/${project.sourceAssetId}`;
const earlier = { type: 'tap', keep: true, at: { x: 0.1, y: 0.1 } };
const press = (name) => fireEvent.press(screen.getByLabelText(name));

async function tap(x, y) {
  // The gesture takes its new callbacks a moment after each render.
  await act(() => new Promise(setImmediate));
  act(() =>
    fireGestureHandler(getByGestureTestId('tap-photo'), [
      { x, y },
      { state: State.END, x, y },
    ]),
  );
}

test('taps land on the photo whatever the zoom, and undo takes one back', async () => {
  route.params = { projectId: PROJECT_ID };
  const calls = fakeServer({
    [`GET /projects/${PROJECT_ID}`]: project,
    [`GET ${photo}/product`]: aProduct(),
    [`GET ${photo}/cutout-edits`]: { edits: [earlier] },
    [`POST ${photo}/cutout-preview`]: { image: 'data:image/png;base64,', width: 1, height: 1 },
    [`PUT ${photo}/cutout-edits`]: aProduct({ revision: '2' }),
  });
  renderInApp(<FixScreen />);
  await screen.findByTestId('fix-stage');
  layOut('fix-stage', 400, 400);

  await tap(100, 200);
  press('Zoom in');
  press('Keep');
  await tap(100, 200);
  await tap(300, 300);
  press('Undo');
  press('Save cut-out');
  await waitFor(() => expect(router.back).toHaveBeenCalled());

  expect(calls.find((call) => call.route.startsWith('PUT')).body.edits).toEqual([
    earlier,
    { type: 'tap', keep: false, at: { x: 0.25, y: 0.5 } },
    { type: 'tap', keep: true, at: { x: 0.375, y: 0.5 } },
  ]);
});

test('a long, fine stroke that leaves the photo is still one that the server takes', () => {
  let stroke = beginStroke({ x: -0.2, y: 0.5 }, true, 0.0001);
  for (let step = 0; step < 3000; step++) {
    stroke = extendStroke(stroke, { x: step / 2000, y: 0.5 + Math.sin(step / 40) });
  }
  expect(cutoutEditSchema.parse(stroke).path.at(-1).x).toBe(1);
});
