import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fakeServer, goOffline, refusal, renderInApp } from '@/testing/harness';
import { aJob, aProduct, aProject, PROJECT_ID, someCredits } from '@/testing/records';
import { route } from '@/testing/router';

import { CopyScreen } from './copy-screen';

jest.mock('expo-router', () => require('@/testing/router'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const aCard = (type, text, changes = {}) => ({
  id: randomUUID(),
  jobId: randomUUID(),
  type,
  language: 'en',
  marketplace: 'etsy',
  text,
  editedText: null,
  createdAt: '2027-01-04T10:00:00.000Z',
  ...changes,
});

const reading = { ...aProduct().reading, alternatives: ['beach bag'] };
const product = aProduct({ reading });

function open({ cards = [], routes = {} } = {}) {
  const jobs = cards.length > 0 ? [aJob({ tool: 'copy', state: 'succeeded' })] : [];
  const project = aProject({ jobs });
  route.params = { projectId: PROJECT_ID };
  const calls = fakeServer({
    'GET /info': { standIn: true, films: true, largerModel: false, costs: {} },
    'GET /credits': someCredits(),
    [`GET /projects/${PROJECT_ID}`]: () => project,
    [`GET /projects/${PROJECT_ID}/copy`]: { copyResults: cards },
    [`PUT /projects/${PROJECT_ID}/facts`]: ({ body }) => (project.facts = body),
    [`GET /assets/${project.sourceAssetId}/product`]: product,
    [`PATCH /assets/${project.sourceAssetId}/reading`]: ({ body }) => ({
      ...product,
      reading: { ...reading, ...body },
    }),
    [`POST /assets/${product.photoAssetId}/label`]: { labelText: ['Fernleaf'] },
    'POST /jobs': refusal(503, 'busy', 'Try later.'),
    ...routes,
  });
  renderInApp(<CopyScreen />);
  return (ending) => calls.filter((call) => new RegExp(`^P.*${ending}$`).test(call.route));
}

describe('the details', () => {
  test('corrections, a confirmed brand and tidied facts reach the server before the job', async () => {
    const sent = open();
    fireEvent.press(await screen.findByText('Fernleaf'));
    fireEvent.press(screen.getByText('Beach bag'));
    fireEvent.changeText(screen.getByLabelText('What is it made of?'), '  100%  linen\r\n');
    fireEvent.press(screen.getByText('4 social posts'));
    fireEvent.press(screen.getByText('Deutsch'));
    fireEvent.press(screen.getByText('Generate'));

    await screen.findByText('Try later.');
    expect(sent('(reading|facts|jobs)').at(-1).route).toBe('POST /jobs');
    expect(sent('reading')[0].body).toEqual({ product: 'beach bag' });
    expect(sent('facts').at(-1).body).toMatchObject({ brand: 'Fernleaf', material: '100% linen' });
    expect(sent('jobs')[0].body.params).toEqual({
      language: 'de',
      marketplace: 'etsy',
      outputs: ['description', 'seo', 'marketplace'],
    });
  });

  test("the project's name becomes a fact only by a tap, and the footer repeats the order", async () => {
    const sent = open();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Linen tote', checked: false }));
    await waitFor(() => expect(sent('facts')).toHaveLength(1));
    expect(sent('facts')[0].body.name).toBe('Linen tote');

    expect(screen.getByText('8 cards · English · Etsy')).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Marketplace listing'));
    fireEvent.press(screen.getByText('Deutsch'));
    expect(screen.getByText('7 cards · Deutsch')).toBeOnTheScreen();
  });

  test('a fact over its limit is named, and nothing is charged', async () => {
    const sent = open();
    fireEvent.changeText(await screen.findByLabelText('What size is it?'), 'x'.repeat(121));
    fireEvent.press(screen.getByText('Generate'));
    await waitFor(() =>
      expect(screen.getAllByText('The size can be at most 120 characters.')).toHaveLength(2),
    );
    expect(sent('(facts|jobs)')).toEqual([]);
  });

  test('says which words stay untranslated or are left out', async () => {
    open();
    fireEvent.changeText(await screen.findByLabelText('What is it made of?'), 'Eco-friendly hemp');
    fireEvent.press(screen.getByText('Français'));
    expect(screen.getByText(/^Not translated: material/)).toBeOnTheScreen();
    expect(screen.getByText(/^"Eco-friendly" will be left out/)).toBeOnTheScreen();
  });
});

describe('the cards', () => {
  test('Copy all takes the versions on show, with edits, also offline', async () => {
    const cards = [
      aCard('x', 'Newer'),
      aCard('x', 'Older', { editedText: 'Mine' }),
      aCard('description', 'A tote.'),
    ];
    open({ cards });
    await screen.findByText('Version 2 of 2');
    goOffline();
    fireEvent.press(screen.getByLabelText('Previous version'));
    fireEvent.press(screen.getByText('Copy all'));

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('DESCRIPTION\nA tote.\n\nX\nMine');
    expect(screen.getAllByLabelText('Regenerate')[0]).toBeDisabled();
  });

  test("a failed rewrite, asked in the card's own language, keeps the older text", async () => {
    const job = aJob({ tool: 'copy', state: 'refunded', errorMessage: 'The writer stopped.' });
    const sent = open({
      cards: [aCard('x', 'Un cabas.', { language: 'fr' })],
      routes: { 'POST /jobs': job },
    });
    fireEvent.press(await screen.findByLabelText('Steer X'));
    fireEvent.press(screen.getByText('Shorter'));

    await screen.findByText('The writer stopped. Your 1 credit was refunded.');
    expect(sent('jobs')[0].body.params).toMatchObject({
      regenerate: 'x',
      steer: 'shorter',
      language: 'fr',
    });
    expect(screen.getByText('Un cabas.')).toBeOnTheScreen();
  });

  test('an edit is counted as X counts, and survives a failed save and a change of tab', async () => {
    open({ cards: [aCard('x', 'A tote.')] });
    fireEvent.press(await screen.findByLabelText('Edit X'));
    const typed = '€'.repeat(141);
    fireEvent.changeText(screen.getByLabelText('Your X text'), typed);
    expect(screen.getByText('282/280, 2 over')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Save'));
    await screen.findByText('Not found.');
    fireEvent.press(screen.getByText('Details'));
    fireEvent.press(screen.getByText('Cards (1)'));
    expect(screen.getByLabelText('Your X text')).toHaveDisplayValue(typed);
  });

  test("each part of a listing copies alone, without the card's bullet marks", async () => {
    const text = 'Linen Tote\n\n• Roomy\n• Folds flat\n\ntote bag';
    open({ cards: [aCard('marketplace', text, { marketplace: 'amazon' })] });
    const card = within(await screen.findByTestId('card-marketplace'));
    fireEvent.press(card.getByLabelText('Copy bullet 2'));
    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('Folds flat');
    expect(card.getByText('10/75')).toBeOnTheScreen();
  });
});
