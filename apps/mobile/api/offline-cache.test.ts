import { serialiseWithinLimit } from './offline-cache';

const query = (name, dataUpdatedAt, size, state = {}) => ({
  queryKey: [name],
  state: { data: 'x'.repeat(size), dataUpdatedAt, status: 'success', ...state },
});
const stored = (...queries) =>
  JSON.parse(serialiseWithinLimit({ clientState: { queries } })).clientState.queries;

test('drops the oldest data to stay under what Android can read back', () => {
  const kept = stored(query('old', 1, 700_000), query('new', 3, 700_000), query('mid', 2, 700_000));
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['new', 'mid']);
});

test('keeps data whose last refresh failed', () => {
  const [kept] = stored(query('projects', 1, 3, { status: 'error', error: new Error('No') }));
  expect(kept.state).toMatchObject({ data: 'xxx', status: 'success', error: null });
});
