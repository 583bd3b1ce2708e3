import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';

import { env, InferenceSession } from 'onnxruntime-node';

import { cachedFile } from './cached-file';
import type { Graph } from './graph';

/** These models gain nothing from more, and lose to the hand-offs between threads. */
const MAX_THREADS = 8;
const ERRORS_ONLY = 3;

function threadCount(): number {
  return Number(process.env.PRODUCT_PHOTO_THREADS) || Math.min(availableParallelism(), MAX_THREADS);
}

function optionsFor({ weights }: Graph): InferenceSession.SessionOptions {
  return {
    intraOpNumThreads: threadCount(),
    // The arena never gives back its peak, and each of several sessions would keep its own.
    enableCpuMemArena: false,
    logSeverityLevel: ERRORS_ONLY,
    extra: {
      session: {
        model_external_initializers_file_folder_path: dirname(weights?.path ?? '.'),
        // Idle threads would otherwise spin, and take the cores from the next model.
        intra_op: { allow_spinning: '0' },
      },
    },
  };
}

/** A session's `run` blocks its thread, so a server calls it from another process. */
export function createSession(
  graph: Graph,
  options: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  return InferenceSession.create(graph.encode(), { ...optionsFor(graph), ...options });
}

/** For a graph that rounds its weights as it loads. That takes a second, so the result is kept. */
export async function createKeptSession(name: string, graph: Graph): Promise<InferenceSession> {
  const hash = createHash('sha256')
    .update(graph.encode())
    .update(graph.weights?.revision ?? '')
    .update(env.versions.node ?? '')
    .digest('hex');
  const path = await cachedFile({
    stem: name,
    version: `${hash.slice(0, 16)}.onnx`,
    async write(optimizedModelFilePath) {
      // The higher levels suit one processor only, and a cache folder may be shared.
      const options = { optimizedModelFilePath, graphOptimizationLevel: 'basic' } as const;
      await (await createSession(graph, options)).release();
    },
  });
  return InferenceSession.create(await readFile(path), optionsFor(graph));
}

/** Loads on first use and once per process. A load that failed is tried again. */
export function loadOnce<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}
