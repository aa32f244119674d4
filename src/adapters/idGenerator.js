// Random identifiers and keys. On Hermes, index.js installs crypto.getRandomValues first.
/* global crypto */
import { v7 as generateUuid } from 'uuid';

const KEY_BYTE_COUNT = 32;

export const idGenerator = {
    /** Version 7 UUIDs sort by time, so a new row lands at the end of its index. */
    generateId: () => generateUuid(),

    /** Returns 256 random bits as 64 hexadecimal digits. */
    generateKey: () =>
        Array.from(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)), (byte) =>
            byte.toString(16).padStart(2, '0'),
        ).join(''),
};
