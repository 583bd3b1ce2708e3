import { Argument, InvalidArgumentError, Option, program } from 'commander';

import {
  aspectRatios,
  backdrops,
  cameraAngles,
  marketplaces,
  WHITE_BACKDROP,
} from '#contract/plain';

import { version } from '../../../../package.json';

// Each command is imported when it runs, so that `cutout` never waits for the server to load.

function wholeNumber(typed: string): number {
  if (!/^\d{1,9}$/.test(typed.trim())) throw new InvalidArgumentError('Give a whole number.');
  return Number(typed);
}

const photos = new Argument('<photos...>', 'JPEG, PNG, HEIC, WebP or AVIF; 600 to 8000 px; 20 MB');
const out = new Option('--out <dir>', 'folder for the results').makeOptionMandatory();
const data = new Option('--data <dir>', 'folder for the database and media');

program
  .name('product-photo')
  .description('Studio pictures and shop text from one product photo, made on this machine.')
  .version(version);

program
  .command('serve')
  .description('run the API, a worker and the web app')
  .option('--port <number>', 'port to listen on (default: 8787)')
  .addOption(data)
  .option('--lan', 'let phones on this network connect, and show them a QR code')
  .option('--stand-in', 'keep nothing, take fake receipts and offer the test switches')
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('worker')
  .description('run jobs for a server on PostgreSQL (set DATABASE_URL)')
  .addOption(data)
  .action(async (options) => (await import('./serve')).worker(options));

program
  .command('grant')
  .description('add credits to an account')
  .argument('<account>', "the account id, shown in the app's Settings")
  .argument('<credits>', 'how many', wholeNumber)
  .addOption(data)
  .action(async (account, credits, options) =>
    (await import('./serve')).grant(account, credits, options),
  );

program
  .command('cutout')
  .description('write each product on transparency, as <dir>/<name>.png')
  .addArgument(photos)
  .addOption(out)
  .action(async (paths, options) => (await import('./cutout')).cutout(paths, options));

program
  .command('studio')
  .description('write a studio picture of each product, as <dir>/<name>.jpg')
  .addArgument(photos)
  .addOption(out)
  .option('--backdrop <id>', 'a colour, concept or location', WHITE_BACKDROP)
  .addOption(
    new Option('--ratio <ratio>', 'shape of the picture').choices(aspectRatios).default('1:1'),
  )
  .addOption(new Option('--angle <angle>', 'otherwise chosen from the photo').choices(cameraAngles))
  .option('--list', 'print the ids of the backdrops')
  .on('option:list', () => {
    console.log(backdrops.map(({ id }) => id).join('\n'));
    process.exit();
  })
  .action(async (paths, options) => (await import('./studio')).studio(paths, options));

program
  .command('copy')
  .description('print a description, search text, four posts and a listing for each product')
  .addArgument(photos)
  .option('--language <code>', 'en, fr, de, es, it or pt; any with a larger model', 'en')
  .option('--marketplace <name>', marketplaces.join(', '), (typed) => typed.toLowerCase(), 'etsy')
  .option('--facts <text>', 'one fact a line, as "Material: linen" or free text')
  .option('--tone <words>', 'the voice of the brand, such as "warm, friendly"')
  .option('--seed <number>', 'another number gives other text', wholeNumber, 0)
  .option('--json', 'print one line of JSON for each photo')
  .action(async (paths, options) => (await import('./copy')).copy(paths, options));

try {
  await program.parseAsync();
} catch (error) {
  const { ZodError } = await import('zod');
  const causes = error instanceof ZodError ? error.issues : [error as Error];
  program.error(causes.map(({ message }) => message).join('\n'));
}
