import { MAX_IMPORTED_GROUP_COUNT } from "../../Config/limits";
import { indexById } from "../../Utils/arrays";
import { getUserMessage, UserFacingError } from "../../Utils/errors";
import { forEachInSlices } from "../../Utils/scheduling";
import { assertContactCount } from "../contacts/contactCount";
import { normalizeRecord } from "./normalizeRecord";

// An import "source" is the device, a vCard file or a CSV file:
// - items: its raw records;
// - createReader(): a function from an item to a record, which is
//   { key, contact } and optionally { groupNames, overflowLines, omissions, uid,
//   isGarbled }. It throws for a bad item;
// - recordName, getItemNumber(item): how a bad item is reported;
// - definitions: the fields that its contacts use, saved or `isNew`;
// - matchMode: how records are matched with contacts already in the book.

/**
 * Reads and normalizes every item. Resolves with { records, failures,
 * omissions, overflowCount, isGarbled }; a failure is a line for the user.
 */
export const readSource = async (source, onProgress) => {
    assertContactCount(source.items.length);
    const definitionsById = indexById(source.definitions);
    const readItem = source.createReader();
    const records = [];
    const failures = [];
    const omissions = new Set();
    const groupNames = new Set();
    let overflowCount = 0;
    let isGarbled = false;

    const addItem = (item, index) => {
        try {
            const rawRecord = readItem(item);
            const record = normalizeRecord(rawRecord, definitionsById);
            records.push({
                key: rawRecord.key,
                uid: rawRecord.uid,
                contact: record.contact,
                groupNames: record.groupNames,
            });
            overflowCount += record.overflowCount;
            isGarbled ||= Boolean(rawRecord.isGarbled);
            record.groupNames.forEach(name => groupNames.add(name));
            rawRecord.omissions?.forEach(omission => omissions.add(omission));
        } catch (error) {
            const number = source.getItemNumber?.(item) ?? index + 1;
            const reason = getUserMessage(error, "It could not be read.");
            failures.push(`${source.recordName} ${number}: ${reason}`);
        }
    };
    await forEachInSlices(source.items, addItem, onProgress);

    if (groupNames.size > MAX_IMPORTED_GROUP_COUNT) {
        throw new UserFacingError(
            `One file can bring at most ${MAX_IMPORTED_GROUP_COUNT} groups.`,
        );
    }
    return {
        records,
        failures,
        omissions: [...omissions],
        overflowCount,
        isGarbled,
    };
};
