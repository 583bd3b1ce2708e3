import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';

import { InferenceSession } from 'onnxruntime-node';

import type { Graph } from './graph';

/** These models gain nothing from more, and lose to the hand-offs between threads. */
const MAX_THREADS = 8;
const ERRORS_ONLY = 3;

function threadCount(): number {
  return Number(process.env.PRODUCT_PHOTO_THREADS) || Math.min(availableParallelism(), MAX_THREADS);
}

/** A session's `run` blocks its thread, so a server calls it from another process. */
export function createSession(
  graph: Graph,
  options: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  return InferenceSession.create(graph.encode(), {
    intraOpNumThreads: threadCount(),
    // The arena never gives back its peak, and each of several sessions would keep its own.
    enableCpuMemArena: false,
    logSeverityLevel: ERRORS_ONLY,
    extra: {
      session: {
        model_external_initializers_file_folder_path: dirname(graph.weights?.path ?? '.'),
        // Idle threads would otherwise spin, and take the cores from the next model.
        intra_op: { allow_spinning: '0' },
      },
    },
    ...options,
  });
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
