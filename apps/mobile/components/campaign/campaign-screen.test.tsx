import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { neutralBrand } from '#contract';
import { fakeServer, renderInApp } from '@/testing/harness';
import { aJob, aProduct, aProject, PROJECT_ID, someCredits } from '@/testing/records';
import { route, router } from '@/testing/router';

import { CampaignScreen } from './campaign-screen';

jest.mock('expo-router', () => require('@/testing/router'));

async function open({ films = true } = {}) {
  const project = aProject();
  const fit = { mode: 'carried', style: 'handbag', advice: '' };
  route.params = { projectId: PROJECT_ID };
  const calls = fakeServer({
    'GET /info': { standIn: true, films, largerModel: false, costs: {} },
    'GET /credits': someCredits(30),
    'GET /brand': { ...neutralBrand, visualNotes: 'dark and moody' },
    [`GET /projects/${PROJECT_ID}`]: project,
    [`GET /assets/${project.sourceAssetId}/product`]: aProduct(),
    'POST /previews/campaign': {
      image: 'data:image/webp;base64,',
      width: 4,
      height: 5,
      seed: 1,
      fit,
    },
    'POST /jobs': aJob({ tool: 'campaign' }),
  });
  renderInApp(<CampaignScreen />);
  await screen.findByLabelText('Preview of pose 1');
  await waitFor(() => expect(screen.getByLabelText('Salon')).toBeChecked());
  return (wanted) => calls.findLast((call) => call.route === wanted).body.params;
}

test('shows the total, and orders what the preview showed', async () => {
  const lastParams = await open();
  fireEvent.press(screen.getByLabelText('4'));
  fireEvent.press(screen.getByLabelText('Add 5-s film'));
  expect(screen.getByText('16 credits')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Generate'));

  await waitFor(() => expect(router.push).toHaveBeenCalled());
  const { seed, look } = lastParams('POST /previews/campaign');
  expect(lastParams('POST /jobs')).toEqual({
    category: 'bag',
    poses: 4,
    film: true,
    scene: 'salon',
    seed,
    look,
  });
});

test("warns before the charge when the photo's angle rules out wearing it", async () => {
  await open();
  fireEvent.press(screen.getByText('Glasses'));
  expect(screen.getByText(/can't be worn from this photo's angle/)).toBeOnTheScreen();
});

test('offers no film on a server that cannot make one', async () => {
  await open({ films: false });
  await screen.findByText(/can't make films/);
  expect(screen.queryByLabelText(/^Add 5-s film/)).toBeNull();
});
