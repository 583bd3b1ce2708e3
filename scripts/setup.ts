import { loadCutter } from '#models';

import { fetchModelsWithProgress } from '../apps/server/src/cli/model-progress';
import { installPrograms, programsToRun, programsToTest } from './system-programs';
import { buildWebApp } from './web-app';

const forTests = process.argv.includes('--tests');

const missing = await installPrograms(forTests ? programsToTest : programsToRun);
// Without ffmpeg the product still runs, and the film tools say so before any charge.
if (missing && forTests) process.exit(1);
await fetchModelsWithProgress();
// The first load rounds the weights and keeps them, which the first photo should not wait for.
await loadCutter();
await buildWebApp();
