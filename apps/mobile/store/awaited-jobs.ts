import { createStored } from './stored';

/** Jobs whose outcome the seller has not been told. Stored, so that a restart catches up. */
export const useAwaitedJobs = createStored('awaited-jobs', { ids: [] as string[] });

export function awaitJob(id: string): void {
  useAwaitedJobs.setState(({ ids }) => ({ ids: [...new Set([...ids, id])] }));
}

/** True only the first time, so that a job is announced once. */
export function stopAwaitingJob(id: string): boolean {
  const { ids } = useAwaitedJobs.getState();
  useAwaitedJobs.setState({ ids: ids.filter((other) => other !== id) });
  return ids.includes(id);
}
