import { fork, type ChildProcess } from 'node:child_process';
import { setPriority } from 'node:os';

import PQueue from 'p-queue';

import { Refusal } from '#contract/plain';

import type { Answer, Call } from './child';

export interface ProcessPlan {
  /** The file whose exports are the tasks. */
  tasks: URL;
  concurrency: number;
  /** From 0 to 19: how readily it gives way to other processes. */
  niceness?: number;
  /** Stop after this long without work, to give its memory back. */
  idleSeconds?: number;
  nodeOptions?: string[];
}

export interface TaskPlan {
  /** A task that takes longer is taken to hang, and its process is replaced. */
  seconds: number;
  /** Higher goes first. Below zero, the task is turned away when many are waiting. */
  priority?: number;
}

interface Child {
  process: ChildProcess;
  waiting: Map<number, { resolve(value: unknown): void; reject(error: Error): void }>;
}

const MAX_WAITING = 200;

/** One child process, started when it is needed and replaced when it crashes or hangs. */
export class TaskProcess {
  private readonly turns: PQueue;
  private child?: Child;
  private idleTimer?: NodeJS.Timeout;
  private lastId = 0;
  private closed = false;

  constructor(private readonly plan: ProcessPlan) {
    this.turns = new PQueue({ concurrency: plan.concurrency });
    const { idleSeconds } = plan;
    if (!idleSeconds) return;
    this.turns.on('active', () => clearTimeout(this.idleTimer));
    this.turns.on('idle', () => {
      this.idleTimer = setTimeout(
        () => this.end(this.child, 'was idle'),
        idleSeconds * 1000,
      ).unref();
    });
  }

  async run(task: string, args: unknown[], { seconds, priority = 0 }: TaskPlan): Promise<unknown> {
    if (priority < 0 && this.turns.size >= MAX_WAITING) {
      throw new Refusal('busy', 'The server is busy. Try again in a moment.');
    }
    return this.turns.add(() => this.send({ id: ++this.lastId, task, args }, seconds), {
      priority,
    });
  }

  /** Starts the process ahead of its first task. */
  started(): this {
    this.child ??= this.start();
    return this;
  }

  close(): void {
    this.closed = true;
    this.end(this.child, 'was stopped');
  }

  private send(call: Call, seconds: number): Promise<unknown> {
    if (this.closed) throw new Error('The task process was stopped');
    const child = (this.child ??= this.start());
    const timer = setTimeout(() => this.end(child, `hung in ${call.task}`), seconds * 1000);
    return new Promise((resolve, reject) => {
      child.waiting.set(call.id, { resolve, reject });
      child.process.send(call);
    }).finally(() => clearTimeout(timer));
  }

  private start(): Child {
    const { tasks, niceness, nodeOptions = [] } = this.plan;
    const child: Child = {
      waiting: new Map(),
      process: fork(new URL('./child-entry.js', import.meta.url), [tasks.href], {
        execArgv: nodeOptions,
        serialization: 'advanced',
        // glibc's default of an arena for each thread never gives freed pictures back.
        env: { MALLOC_ARENA_MAX: '2', ...process.env },
      }),
    };
    child.process.on('spawn', () => niceness && lowerPriority(child.process, niceness));
    child.process.on('error', (error) => this.end(child, `failed: ${error.message}`));
    child.process.on('exit', (code, signal) => this.end(child, `ended with ${signal ?? code}`));
    child.process.on('message', (answer: Answer) => {
      const caller = child.waiting.get(answer.id);
      child.waiting.delete(answer.id);
      if ('refusal' in answer)
        caller?.reject(new Refusal(answer.refusal.code, answer.refusal.message));
      else if ('failure' in answer) caller?.reject(answer.failure);
      else caller?.resolve(answer.value);
    });
    return child;
  }

  private end(child: Child | undefined, cause: string): void {
    if (!child) return;
    if (this.child === child) this.child = undefined;
    child.process.kill('SIGKILL');
    for (const { reject } of child.waiting.values()) reject(new Error(`The task process ${cause}`));
    child.waiting.clear();
  }
}

function lowerPriority({ pid }: ChildProcess, niceness: number): void {
  try {
    if (pid) setPriority(pid, niceness);
  } catch {
    // The server itself already runs at a lower priority, which the child has inherited.
  }
}
