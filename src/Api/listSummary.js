import { countDistinctValues, sumValues } from "../Rules/list/totals";
import { filterInSlices } from "../Utils/scheduling";
import { listDefinitions, readFieldValues } from "./fields";

const MAX_DISTINCT_VALUE_COUNT = 8;

/**
 * Totals over the contacts in `entries`:
 * - sums: [{ definition, sum, filledCount }] for each Number field;
 * - breakdowns: [{ definition, distinctValues, blankCount }] for each text field
 *   with few distinct values.
 */
export const summarizeContacts = async (services, entries) => {
    const contactIds = new Set(entries.map(entry => entry.id));
    const definitions = (await listDefinitions(services)).filter(
        ({ type }) => type === "number" || type === "none",
    );
    const sums = [];
    const breakdowns = [];
    for (const definition of definitions) {
        const rows = await filterInSlices(
            await readFieldValues(services.storage, definition.id),
            row => contactIds.has(row.contactId),
        );
        const filledCount = new Set(rows.map(row => row.contactId)).size;
        if (definition.type === "number") {
            sums.push({ definition, sum: await sumValues(rows), filledCount });
            continue;
        }
        const distinctValues = await countDistinctValues(rows);
        if (
            filledCount > 0 &&
            distinctValues.length <= MAX_DISTINCT_VALUE_COUNT
        ) {
            const blankCount = entries.length - filledCount;
            breakdowns.push({ definition, distinctValues, blankCount });
        }
    }
    return { count: entries.length, sums, breakdowns };
};

export const readDistinctValues = async ({ storage }, definitionId) =>
    countDistinctValues(await readFieldValues(storage, definitionId));
