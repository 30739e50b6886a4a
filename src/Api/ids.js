import { v7 as createUuidV7 } from "uuid";

const BYTES_PER_ID = 16;
// Each getBytes is a native call, so one call serves many ids.
const POOL_BYTE_COUNT = 1024 * BYTES_PER_ID;

/**
 * Returns `createId()`. Its UUIDs increase with time, so inserts append to
 * SQLite's indexes instead of splitting pages.
 */
export const createIdGenerator = ({ clock, random }) => {
    let pool = new Uint8Array(0);
    let offset = 0;
    let sequenceNumber = 0;
    return () => {
        if (offset === pool.length) {
            pool = random.getBytes(POOL_BYTE_COUNT);
            offset = 0;
        }
        const randomBytes = pool.subarray(offset, offset + BYTES_PER_ID);
        offset += BYTES_PER_ID;
        return createUuidV7({
            msecs: clock.now(),
            seq: sequenceNumber++,
            random: randomBytes,
        });
    };
};
