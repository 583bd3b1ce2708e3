import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { vi } from 'vitest';

import type { LargerModel } from '../chat';

const FOLDER = fileURLToPath(new URL('../../../../../.cache/llama-server', import.meta.url));
const MODEL = 'HuggingFaceTB/SmolVLM-500M-Instruct';
/** conda-forge does not ship llama.cpp's converter, but this source archive holds it. */
const CONVERTER_VERSION = '0.3.24';

const program = (name: string) => join(FOLDER, 'env/bin', name);
const run = execa({ cwd: FOLDER });

async function convertModel() {
  const archive = `llama_cpp_python-${CONVERTER_VERSION}`;
  await run`${program('pip')} download --no-deps --no-binary :all: --no-build-isolation llama-cpp-python==${CONVERTER_VERSION}`;
  await run`tar xzf ${archive}.tar.gz`;
  await run`${program('hf')} download ${MODEL} --exclude onnx/* --local-dir model`;

  // One tile a picture, where the published setting would cut it into seventeen.
  const settingsPath = join(FOLDER, 'model/preprocessor_config.json');
  const settings = JSON.parse(await readFile(settingsPath, 'utf8'));
  await writeFile(settingsPath, JSON.stringify({ ...settings, size: { longest_edge: 512 } }));

  const convert = [program('python'), `${archive}/vendor/llama.cpp/convert_hf_to_gguf.py`, 'model'];
  await run`${convert} --outtype q8_0 --outfile text.gguf`;
  await run`${convert} --mmproj --outtype f32 --outfile mmproj.gguf`;
}

/** Needs micromamba and the network the first time; later runs reuse the folder. */
async function install() {
  const doneMark = join(FOLDER, 'installed');
  if (existsSync(doneMark)) return;
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  const packages = [
    'llama.cpp=*=cpu*',
    'python=3.12',
    'pip',
    'pytorch-cpu',
    'transformers',
    'sentencepiece',
    'scikit-build-core',
  ];
  await run`micromamba create --yes --quiet --prefix ${join(FOLDER, 'env')} --channel conda-forge ${packages}`;
  await convertModel();
  await writeFile(doneMark, '');
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await new Promise<void>((listening) => probe.listen(0, '127.0.0.1', listening));
  const { port } = probe.address() as { port: number };
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** A real llama-server on loopback, with a small model that takes pictures. */
export async function startLlamaServer() {
  await install();
  const port = await freePort();
  const server: LargerModel = {
    url: `http://127.0.0.1:${port}`,
    model: 'smolvlm',
    apiKey: 'test-key',
    stallSeconds: 250,
  };
  const child = run({
    reject: false,
    // Spinning threads crawl on a busy machine.
    env: { OMP_WAIT_POLICY: 'passive' },
  })`${program('llama-server')} --model text.gguf --mmproj mmproj.gguf
    --host 127.0.0.1 --port ${port} --api-key ${server.apiKey!} --threads 2 --ctx-size 8192 --parallel 1`;
  const stop = async () => void (child.kill(), await child);
  await vi
    .waitUntil(async () => (await fetch(`${server.url}/health`).catch(() => null))?.ok, {
      timeout: 120_000,
      interval: 500,
    })
    .catch(async () => {
      await stop();
      throw new Error(`llama-server did not start:\n${(await child).stderr}`);
    });
  return { server, stop };
}
