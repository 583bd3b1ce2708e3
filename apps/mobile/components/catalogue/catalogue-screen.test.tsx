import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';

import { fakeServer, goOffline, renderRoutes } from '@/testing/harness';
import { anAsset, aUser, someCredits } from '@/testing/records';

import { ArrangeScreen } from './arrange-screen';
import { CatalogueScreen } from './catalogue-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const [first, second] = [anAsset(), anAsset()];

async function chooseBoth() {
  const calls = fakeServer({
    'GET /credits': someCredits(),
    'GET /assets': { assets: [first, second], nextCursor: null },
    'GET /catalogues': { catalogues: [], nextCursor: null },
    'POST /catalogues': ({ body }) => ({
      ...body,
      id: first.id,
      userId: aUser().id,
      pdfUrl: '/shared/token',
      shareToken: 'token',
      fileName: 'spring.pdf',
      createdAt: first.createdAt,
    }),
  });
  renderRoutes({ '/lookbook': CatalogueScreen, '/lookbook-order': ArrangeScreen });
  for (const picture of await screen.findAllByRole('checkbox')) fireEvent.press(picture);
  fireEvent.press(screen.getByText('Continue with 2 pictures'));
  return () => calls.filter(({ route }) => route === 'POST /catalogues');
}

test('sends the chosen order and cover, and hands the PDF to the share sheet', async () => {
  const created = await chooseBoth();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Spring');
  fireEvent.press(screen.getByLabelText('Move picture 2 earlier'));
  fireEvent.press(screen.getByLabelText('Make picture 2 the cover'));
  fireEvent.press(screen.getByText('Create PDF'));
  fireEvent.press(await screen.findByText('Share PDF'));

  await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalled());
  expect(Sharing.shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/spring\.pdf$/),
    { mimeType: 'application/pdf' },
  ]);
  expect(created()[0].body).toEqual({
    title: 'Spring',
    assetIds: [second.id, first.id],
    coverAssetId: first.id,
  });
});

test('needs a title and a network', async () => {
  const created = await chooseBoth();
  fireEvent.press(screen.getByText('Create PDF'));
  expect(screen.getByText('Give the catalogue a title.')).toBeOnTheScreen();
  expect(created()).toEqual([]);
  goOffline();
  expect(screen.getByLabelText('Create PDF')).toBeDisabled();
});
