import dayjs, { extend } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { counted } from './words';

extend(relativeTime);

/** A past moment, such as "2 hours ago". The server's clock may be a little ahead of ours. */
export function relativeDate(iso: string): string {
  return dayjs().diff(iso, 'minute') < 1 ? 'just now' : dayjs(iso).fromNow();
}

export function creditsText(count: number): string {
  return counted(count, 'credit');
}
