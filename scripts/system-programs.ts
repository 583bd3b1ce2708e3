import { createInterface } from 'node:readline/promises';

import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import which from 'which';

interface Program {
  command: string;
  apt: string;
  brew: string;
}

export const programsToRun: Program[] = [{ command: 'ffmpeg', apt: 'ffmpeg', brew: 'ffmpeg' }];

export const programsToTest: Program[] = [
  ...programsToRun,
  { command: 'chromium', apt: 'chromium', brew: 'chromium' },
  { command: 'initdb', apt: 'postgresql', brew: 'postgresql' },
  { command: 'pdftotext', apt: 'poppler-utils', brew: 'poppler' },
  { command: 'openssl', apt: 'openssl', brew: 'openssl' },
];

function isInstalled({ command }: Program): boolean {
  // Debian keeps PostgreSQL's server programs off the PATH.
  const offPath = globSync(`*/bin/${command}`, { cwd: '/usr/lib/postgresql' });
  return offPath.length > 0 || which.sync(command, { nothrow: true }) !== null;
}

function installCommand(programs: Program[]): string {
  if (process.platform === 'darwin') {
    return `brew install ${programs.map(({ brew }) => brew).join(' ')}`;
  }
  const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
  const names = programs.map(({ apt }) => apt).join(' ');
  return `${sudo}apt-get update && ${sudo}apt-get install -y ${names}`;
}

async function agreesTo(command: string): Promise<boolean> {
  if (!command.startsWith('sudo')) return true;
  if (!process.stdin.isTTY) return false;
  const terminal = createInterface(process.stdin, process.stderr);
  const answer = await terminal.question(`Run "${command}"? [y/N] `);
  terminal.close();
  return /^y/i.test(answer.trim());
}

/** Returns whether any of the programs is still missing afterwards. */
export async function installPrograms(programs: Program[]): Promise<boolean> {
  const wanted = programs.filter((program) => !isInstalled(program));
  if (wanted.length === 0) return false;

  const command = installCommand(wanted);
  if (await agreesTo(command)) {
    const env = { DEBIAN_FRONTEND: 'noninteractive' };
    await execa(command, { shell: true, stdio: 'inherit', reject: false, env });
  }
  const missing = wanted.filter((program) => !isInstalled(program));
  if (missing.length > 0) {
    const names = missing.map((program) => program.command).join(', ');
    console.error(`Not installed: ${names}. To install: ${installCommand(missing)}`);
  }
  return missing.length > 0;
}
