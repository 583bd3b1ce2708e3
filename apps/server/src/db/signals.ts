import { EventEmitter } from 'node:events';

import type { Connection, Database } from './database';

const CHANNEL = 'product_photo';

/** Tells every process, once the transaction commits, that the thing named has changed. */
export async function announce(connection: Connection, topic: string): Promise<void> {
  await connection.executeSql('select pg_notify($1, $2)', [CHANNEL, topic]);
}

export interface Signals {
  /**
   * Reads until `isDone` or until the time is up, and again whenever `topic` is announced.
   * An announcement can be lost with a connection, so the last read comes after the wait.
   */
  until<T>(
    topic: string,
    ms: number,
    read: () => Promise<T>,
    isDone: (value: T) => boolean,
  ): Promise<T>;
  /** Ends every wait, now and from now on, so that the process can stop. */
  release(): void;
}

export async function openSignals(database: Database): Promise<Signals> {
  const topics = new EventEmitter().setMaxListeners(0);
  let released = false;
  await database.listen(CHANNEL, (topic) => topics.emit(topic));

  return {
    async until(topic, ms, read, isDone) {
      let timeIsUp = ms <= 0;
      let wake = () => {};
      const hear = () => wake();
      const timer = setTimeout(() => {
        timeIsUp = true;
        wake();
      }, ms);
      topics.on(topic, hear);
      try {
        for (;;) {
          // Armed before the read, so that a change during it is not missed.
          const changed = new Promise<void>((resolve) => (wake = resolve));
          const isLast = timeIsUp || released;
          const value = await read();
          if (isLast || isDone(value)) return value;
          await changed;
        }
      } finally {
        clearTimeout(timer);
        topics.off(topic, hear);
      }
    },
    release() {
      released = true;
      for (const topic of topics.eventNames()) topics.emit(topic);
    },
  };
}
