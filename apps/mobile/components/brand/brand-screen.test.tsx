import { fireEvent, screen } from '@testing-library/react-native';

import { neutralBrand } from '#contract';
import { fakeServer, refusal, renderInApp } from '@/testing/harness';

import { effectOfNotes } from './brand-form';
import { BrandScreen } from './brand-screen';

jest.mock('expo-router', () => require('@/testing/router'));

async function open(save = ({ body }) => body, brand = neutralBrand) {
  const calls = fakeServer({ 'GET /brand': brand, 'PUT /brand': save });
  renderInApp(<BrandScreen />);
  await screen.findByLabelText('Brand name');
  return calls;
}

test('saves tone words and a colour as a seller types them', async () => {
  const calls = await open();
  fireEvent.changeText(screen.getByLabelText('Tone words'), ' Elegant,, calm ; elegant');
  expect(screen.getByText('Your copy will sound luxurious.')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Add a colour'));
  fireEvent.changeText(screen.getByLabelText('Hex code'), 'F80');
  fireEvent.press(screen.getByText('Use this colour'));
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('Saved');
  expect(calls.at(-1).body).toMatchObject({ toneWords: ['elegant', 'calm'], colours: ['#ff8800'] });
});

test('holds to five colours and 500 characters of notes', async () => {
  await open(undefined, { ...neutralBrand, colours: [1, 2, 3, 4, 5].map((n) => `#00000${n}`) });
  expect(screen.queryByLabelText('Add a colour')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Visual notes'), 'x'.repeat(501));
  expect(screen.getByText('Visual notes can be at most 500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('a failed save is shown and loses nothing', async () => {
  await open(() => refusal(503, 'busy', 'Try later.'));
  fireEvent.changeText(screen.getByLabelText('Brand name'), 'Fernleaf');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Try later.');
  expect(screen.getByLabelText('Brand name')).toHaveDisplayValue('Fernleaf');
});

test('says what the visual notes will change', () => {
  expect(effectOfNotes('Warm and dark, on marble')).toMatch(
    /^Sets become warmer and darker\. Studio suggests Marble\./,
  );
  expect(effectOfNotes('We sell soap')).toBeUndefined();
});
