import { test } from 'vitest';

import { temporaryFolder } from '../testing/folders';
import { expectWorkingStore } from '../testing/store-contract';
import { diskStore } from './disk';
import { memoryStore } from './memory';

const inTemp = temporaryFolder();

test('the folder keeps, serves and removes files', async () =>
  expectWorkingStore(await diskStore(inTemp('media'))));
test("so does the stand-in's store", () => expectWorkingStore(memoryStore()));
