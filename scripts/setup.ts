import { fetchModelsWithProgress } from '../apps/server/src/cli/model-progress';
import { installPrograms, programsToRun, programsToTest } from './system-programs';
import { buildWebApp } from './web-app';

const forTests = process.argv.includes('--tests');

const missing = await installPrograms(forTests ? programsToTest : programsToRun);
// Without ffmpeg the product still runs, and the film tools say so before any charge.
if (missing && forTests) process.exit(1);
await fetchModelsWithProgress();
await buildWebApp();
