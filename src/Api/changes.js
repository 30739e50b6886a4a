import { invertChange } from "../Rules/changes/rowChange";
import { assertContactCount } from "../Rules/contacts/contactCount";
import { toTimestamp } from "../Rules/values/date";
import { splitIntoChunks } from "../Utils/arrays";
import { yieldToEventLoop } from "../Utils/scheduling";
import { createWriter } from "./writer";

/** The metadata row with the time of the first change that no backup holds. */
export const FIRST_CHANGE_KEY = "firstChangeSinceBackupAt";

const ROWS_PER_SLICE = 5000;

/** Throws if `addedCount` more contacts would exceed MAX_CONTACT_COUNT. */
export const assertContactCapacity = async ({ contactIndex }, addedCount) => {
    if (addedCount <= 0) {
        return;
    }
    const entries = await contactIndex.getEntries();
    assertContactCount(entries.length + addedCount);
};

const writeInSlices = async (items, writeSlice) => {
    for (const slice of splitIntoChunks(items, ROWS_PER_SLICE)) {
        await writeSlice(slice);
        if (slice.length === ROWS_PER_SLICE) {
            await yieldToEventLoop();
        }
    }
};

const writeChange = async (services, tx, change) => {
    const contacts = change.get("contacts");
    if (contacts) {
        await assertContactCapacity(
            services,
            contacts.insertedIds.length - contacts.deletedIds.length,
        );
    }
    if (!(await tx.get("metadata", FIRST_CHANGE_KEY))) {
        await tx.save("metadata", [
            { id: FIRST_CHANGE_KEY, value: toTimestamp(services.clock.now()) },
        ]);
    }
    // Deletes go first: a row that moves between contacts is in both lists.
    for (const [collection, { deletedIds, savedRows }] of change) {
        await writeInSlices(deletedIds, id => tx.delete(collection, { id }));
        await writeInSlices(savedRows, rows => tx.save(collection, rows));
    }
};

const publishRevision = ({ changeStore }, undo) =>
    changeStore.setState(({ revision }) => ({ revision: revision + 1, undo }));

/** `prepare(tx)` returns { change, result, undoMessage }. */
const applyChange = (services, prepare) =>
    services.enqueueChange(async () => {
        const { change, result, undoMessage } =
            await services.storage.transaction(async tx => {
                const prepared = await prepare(tx);
                if (prepared.change.size > 0) {
                    await writeChange(services, tx, prepared.change);
                }
                return prepared;
            });
        if (change.has("summaries")) {
            await services.contactIndex.patch(change.get("summaries"));
        }
        if (change.size > 0) {
            publishRevision(
                services,
                undoMessage ? { message: undoMessage, change } : null,
            );
        }
        return result;
    });

/**
 * The one way to modify the book. Runs `edit(tx, writer)` in a transaction,
 * commits what the writer recorded, updates the index and notifies screens.
 * Resolves with the result of `edit`. `getUndoMessage(result)`, if given,
 * makes the change undoable and supplies the text of the undo bar.
 */
export const commitChange = (services, edit, getUndoMessage) =>
    applyChange(services, async tx => {
        const writer = await createWriter(services, tx);
        const result = await edit(tx, writer);
        return {
            change: writer.change,
            result,
            undoMessage: getUndoMessage?.(result),
        };
    });

/** Reverts the latest change if it is still undoable. */
export const undoLastChange = services =>
    applyChange(services, () => {
        const { undo } = services.changeStore.getState();
        return { change: undo ? invertChange(undo.change) : new Map() };
    });

export const discardUndo = ({ changeStore }) =>
    changeStore.setState({ undo: null });

/** Runs a replacing transaction, then reloads everything that is in memory. */
export const replaceBook = (services, collections, writeRows) =>
    services.enqueueChange(async () => {
        const result = await services.storage.transaction(writeRows, {
            replace: collections,
        });
        await services.contactIndex.load();
        publishRevision(services, null);
        return result;
    });
