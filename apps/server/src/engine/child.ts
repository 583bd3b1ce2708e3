/** The far side of `TaskProcess`: loads one file of tasks and runs the calls that it is sent. */
import { Refusal } from '#contract/plain';

export interface Call {
  id: number;
  task: string;
  args: unknown[];
}

export type Answer = { id: number } & (
  { value: unknown } | { refusal: { code: string; message: string } } | { failure: Error }
);

type Tasks = Record<string, (...args: unknown[]) => unknown>;

// Ctrl-C reaches every process of the terminal, but the parent first lets running work finish.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

const tasks: Promise<Tasks> = import(process.argv[2]);

async function answer({ id, task, args }: Call): Promise<Answer> {
  try {
    return { id, value: await (await tasks)[task](...args) };
  } catch (error) {
    if (error instanceof Refusal)
      return { id, refusal: { code: error.code, message: error.message } };
    return { id, failure: error instanceof Error ? error : new Error(String(error)) };
  }
}

process.on('message', async (call: Call) => process.send?.(await answer(call)));
if (!process.connected) process.exit();
