import { afterEach, expect, test } from 'vitest';

import { Refusal } from '#contract';

import { eventually, times } from '../testing/waiting';
import { TaskProcess } from './task-process';

let child: TaskProcess;
afterEach(() => child.close());

function start(plan = {}) {
  child = new TaskProcess({
    tasks: new URL('../testing/unruly-tasks.ts', import.meta.url),
    concurrency: 1,
    ...plan,
  });
  return (task, args = [], taskPlan = {}) => child.run(task, args, { seconds: 60, ...taskPlan });
}

const isGone = (pid) => eventually(() => expect(() => process.kill(pid, 0)).toThrow());

test('buffers, refusals and errors cross to the caller as they are', async () => {
  const run = start();
  const sent = { png: Buffer.from([0, 255]) };
  expect(await run('echo', [sent])).toStrictEqual(sent);
  await expect(run('refuse')).rejects.toStrictEqual(
    new Refusal('no_product', 'No product found in this photo.'),
  );
  await expect(run('fail')).rejects.toThrow(RangeError);
});

test.each([
  ['crash', 60, 'ended with SIGKILL'],
  ['hang', 0.3, 'hung in hang'],
])(
  'after a %s the process is replaced, and the task behind it works',
  async (task, seconds, cause) => {
    const run = start();
    const first = await run('pid');
    const [broken, next] = await Promise.allSettled([run(task, [], { seconds }), run('pid')]);

    expect(broken.reason.message).toContain(cause);
    expect(next.value).toBeGreaterThan(0);
    expect(next.value).not.toBe(first);
    await isGone(first);
  },
);

test('paid work goes before previews, and only previews are turned away', async () => {
  const run = start();
  const order = [];
  const previews = times(210, () =>
    run('echo', ['preview'], { priority: -1 }).then((name) => order.push(name)),
  );
  const results = await Promise.allSettled([
    ...previews,
    run('echo', ['job']).then((name) => order.push(name)),
  ]);

  expect(order.indexOf('job')).toBe(1);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(times(9, () => 'busy'));
});

test('an idle process stops, and starts again when it is needed', async () => {
  const run = start({ idleSeconds: 0.05 });
  await isGone(await run('pid'));
  expect(await run('echo', [1])).toBe(1);
});
