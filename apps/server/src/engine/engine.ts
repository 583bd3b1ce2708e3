import { TaskProcess, type ProcessPlan, type TaskPlan } from './task-process';
import type * as cutter from './tasks/cutter';
import type * as intake from './tasks/intake';
import type * as long from './tasks/long';
import type * as reader from './tasks/reader';
import type * as studio from './tasks/studio';
import type * as text from './tasks/text';

type Remote<Tasks> = {
  [Name in keyof Tasks]: Tasks[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** All work on pixels, models and PDFs. None of it runs in the process that answers requests. */
export interface Engine {
  intake: Remote<typeof intake>;
  cutter: Remote<typeof cutter>;
  reader: Remote<typeof reader>;
  studio: Remote<typeof studio>;
  long: Remote<typeof long>;
  text: Remote<typeof text>;
  canMakeFilms(): Promise<boolean>;
  close(): void;
}

/** Calls to the operator's model mostly wait, so several can be under way at once. */
export const LARGER_MODEL_CALLS = 2;

export function startEngine({ largerModel }: { largerModel: boolean }): Engine {
  const processes: TaskProcess[] = [];

  function host<Tasks>(
    file: string,
    plan: Omit<ProcessPlan, 'tasks'>,
    tasks: Record<keyof Tasks, TaskPlan>,
  ): Remote<Tasks> {
    const child = new TaskProcess({
      ...plan,
      tasks: new URL(`./tasks/${file}.ts`, import.meta.url),
    });
    processes.push(child);
    const calls = Object.entries<TaskPlan>(tasks).map(([task, taskPlan]) => [
      task,
      (...args: unknown[]) => child.run(task, args, taskPlan),
    ]);
    return Object.fromEntries(calls);
  }

  const modelCalls = largerModel ? LARGER_MODEL_CALLS : 1;
  const hosts = {
    intake: host<typeof intake>(
      'intake',
      { concurrency: 2 },
      {
        canMakeFilms: { seconds: 120, priority: 1 },
        takePhoto: { seconds: 60, priority: -1 },
        takeReference: { seconds: 60, priority: -1 },
        takeAdCard: { seconds: 60, priority: -1 },
      },
    ),
    cutter: host<typeof cutter>(
      'cutter',
      { concurrency: 1, niceness: 2 },
      {
        warmUp: { seconds: 300, priority: 2 },
        cutOutPhoto: { seconds: 120 },
        previewCutout: { seconds: 60, priority: 1 },
        editCutout: { seconds: 120, priority: 1 },
      },
    ),
    // Apart from the cutter, so that a tap never waits for a reading.
    reader: host<typeof reader>(
      'reader',
      { concurrency: modelCalls, niceness: 2 },
      {
        warmUp: { seconds: 300, priority: 2 },
        recognise: { seconds: largerModel ? 420 : 120 },
        readLabel: { seconds: 120, priority: -1 },
      },
    ),
    studio: host<typeof studio>(
      'studio',
      { concurrency: 2 },
      {
        warmUp: { seconds: 120 },
        makePicture: { seconds: 45 },
        chooseStance: { seconds: 45, priority: -1 },
        previewPicture: { seconds: 45, priority: -1 },
        previewBackdrop: { seconds: 45, priority: -2 },
      },
    ),
    // Two turns: the lane's one job, and a catalogue that a seller is waiting for.
    long: host<typeof long>(
      'long',
      { concurrency: 2, niceness: 5, idleSeconds: 60 },
      {
        makePicture: { seconds: 180 },
        makeProVideo: { seconds: 540 },
        makeGridVideo: { seconds: 540 },
        makeCatalogue: { seconds: 180 },
      },
    ),
    text: host<typeof text>(
      'text',
      { concurrency: modelCalls },
      {
        warmUp: { seconds: 120 },
        writeCards: { seconds: largerModel ? 570 : 45 },
      },
    ),
  };

  let hasFfmpeg = false;
  return {
    ...hosts,
    // Only a yes is remembered, so that installing ffmpeg needs no restart.
    canMakeFilms: async () => (hasFfmpeg ||= await hosts.intake.canMakeFilms()),
    close: () => processes.forEach((child) => child.close()),
  };
}
