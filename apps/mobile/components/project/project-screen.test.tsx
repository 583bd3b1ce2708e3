import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as MediaLibrary from 'expo-media-library';

import { fakeServer, renderInApp } from '@/testing/harness';
import { aJob, anAsset, aProduct, aProject, PROJECT_ID } from '@/testing/records';
import { route, router } from '@/testing/router';

import { ProjectScreen } from './project-screen';

jest.mock('expo-router', () => require('@/testing/router'));

const path = `/projects/${PROJECT_ID}`;
const press = (name) => fireEvent.press(screen.getByLabelText(name));

async function open(project, product = aProduct(), routes = {}) {
  route.params = { projectId: PROJECT_ID };
  const calls = fakeServer({
    [`GET ${path}`]: () => project,
    [`GET /assets/${project.sourceAssetId}/product`]: product,
    ...routes,
  });
  renderInApp(<ProjectScreen />);
  await screen.findByText(project.name);
  return calls;
}

test('the gallery shows each job by its state, and the cut-out saves as a PNG', async () => {
  const done = aJob({ state: 'succeeded' });
  const jobs = [
    aJob({ tool: 'proVideo', state: 'running' }),
    aJob({ state: 'refunded', createdAt: new Date().toISOString() }),
    aJob({ tool: 'grid', state: 'refunded', createdAt: '2020-01-01T00:00:00.000Z' }),
    done,
  ];
  await open(aProject({ jobs, assets: [anAsset({ jobId: done.id })] }));
  for (const tile of ['Pro video, Running', 'Studio image, Refunded', 'Image, 1:1, Ready']) {
    expect(screen.getByLabelText(tile)).toBeOnTheScreen();
  }
  expect(screen.queryByLabelText('Grid video, Refunded')).toBeNull();

  await screen.findByLabelText('The cut-out');
  press('Save PNG');
  await screen.findByText('Saved');
  expect(MediaLibrary.saveToLibraryAsync.mock.calls[0][0]).toMatch(/linen-tote-cutout\.png$/);
});

test('a photo with no product says so and disables the tools that need one', async () => {
  const project = aProject();
  const message = 'No product found in this photo.';
  await open(project, { state: 'noProduct', photoAssetId: project.sourceAssetId, message });
  await screen.findByText(`${message} Nothing was charged.`);
  expect(screen.getByLabelText('Studio, 1 credit')).toBeDisabled();
  expect(screen.getByLabelText('Ad creative, Free')).toBeEnabled();
});

test('renames within the limit, and deletes only after a question', async () => {
  const project = aProject();
  const calls = await open(project, aProduct(), {
    [`PATCH ${path}`]: ({ body }) => Object.assign(project, body),
    [`DELETE ${path}`]: '',
  });
  press('Rename project');
  fireEvent.changeText(screen.getByLabelText('Product name'), 'x'.repeat(61));
  expect(screen.getByText('The name can be at most 60 characters.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Canvas tote');
  press('Save');
  await screen.findByText('Canvas tote');

  press('Delete project');
  expect(calls.map((call) => call.route)).not.toContain(`DELETE ${path}`);
  press('Delete');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
});
