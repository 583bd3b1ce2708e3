import type { StandInSwitches } from '#contract';

import type { Database } from './db/database';
import { openSignals, type Signals } from './db/signals';
import type { Engine } from './engine/engine';
import type { Log } from './log';
import { openMediaLinks, type MediaLinks } from './media/links';
import { Queue } from './queue/queue';
import type { Settings } from './settings';
import type { MediaStore } from './storage/store';

/** Everything outside the program's own rules. Tests bring their own clock, store and engine. */
export interface Resources {
  settings: Settings;
  log: Log;
  database: Database;
  store: MediaStore;
  engine: Engine;
  now(): Date;
}

export interface Services extends Resources {
  queue: Queue;
  signals: Signals;
  links: MediaLinks;
  /** Nothing can turn these on outside the stand-in. */
  switches: StandInSwitches;
}

export async function assembleServices(resources: Resources): Promise<Services> {
  const { database, now } = resources;
  return {
    ...resources,
    queue: await Queue.open(database, now),
    signals: await openSignals(database),
    links: await openMediaLinks(database, now),
    switches: { delayMs: 0, failJobs: false, refusePayment: false },
  };
}
