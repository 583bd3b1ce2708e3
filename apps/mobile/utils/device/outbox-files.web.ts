import { clear, createStore, del, get, set } from 'idb-keyval';

import type * as Phone from './outbox-files';

/** A flattened card's address is a data URI, so keeping the address keeps the picture. */
const outbox = createStore('outbox', 'files');

export const keepInOutbox: typeof Phone.keepInOutbox = (key, file) => set(key, file, outbox);

export const readFromOutbox: typeof Phone.readFromOutbox = (key) => get(key, outbox);

export const dropFromOutbox: typeof Phone.dropFromOutbox = (key) => del(key, outbox);

export const emptyOutbox: typeof Phone.emptyOutbox = () => clear(outbox);
