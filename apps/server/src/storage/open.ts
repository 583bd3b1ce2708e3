import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { Refusal } from '#contract';

import type { Database } from '../db/database';
import { sharedValues } from '../db/schema';
import { cannotUse } from '../refusals';
import type { Settings } from '../settings';
import { diskStore } from './disk';
import { memoryStore } from './memory';
import type { MediaStore } from './store';

const MEDIA_PLACE = 'media-place';
const BUCKET_PREFIX = 's3://';
const SERVER_WAIT_SECONDS = 60;

const placeOf = ({ s3, dataFolder }: Settings) =>
  s3 ? BUCKET_PREFIX + s3.bucket : join(dataFolder, 'media');

async function openPlace({ s3 }: Settings, place: string): Promise<MediaStore> {
  if (!s3) return diskStore(place).catch(cannotUse('the data folder'));
  // The SDK is slow to load, and most servers never need it.
  const { s3Store } = await import('./s3');
  return s3Store(s3).catch(cannotUse(`S3_BUCKET ${s3.bucket}`));
}

/** Opens the store that the settings name, and notes it for the workers. */
export async function openServerStore(settings: Settings, { orm }: Database): Promise<MediaStore> {
  if (settings.standIn) return memoryStore();
  const value = placeOf(settings);
  const store = await openPlace(settings, value);
  await orm
    .insert(sharedValues)
    .values({ name: MEDIA_PLACE, value })
    .onConflictDoUpdate({ target: sharedValues.name, set: { value } });
  return store;
}

async function serversPlace({ orm }: Database): Promise<string> {
  for (let second = 0; second < SERVER_WAIT_SECONDS; second++) {
    const [place] = await orm.select().from(sharedValues).where(eq(sharedValues.name, MEDIA_PLACE));
    if (place) return place.value;
    await sleep(1000);
  }
  throw new Refusal('wrong_setting', 'No server has used DATABASE_URL yet. Start `serve` first.');
}

/** A worker that looked anywhere but where the server keeps its media would fail every job. */
export async function openWorkerStore(settings: Settings, database: Database): Promise<MediaStore> {
  const place = await serversPlace(database);
  if (settings.s3 || place.startsWith(BUCKET_PREFIX)) {
    if (place !== placeOf(settings)) {
      throw new Refusal(
        'wrong_setting',
        `S3_BUCKET must be as on the server, whose media is in ${place}.`,
      );
    }
  } else {
    await access(place).catch(
      cannotUse("the server's media folder (on another machine, use S3_BUCKET)"),
    );
  }
  return openPlace(settings, place);
}
