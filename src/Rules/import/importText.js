import { formatInteger } from "../text/format";

export const describeImportResult = ({
    importedCount,
    updatedCount,
    skippedCount,
}) =>
    [
        `${formatInteger(importedCount)} imported`,
        updatedCount > 0 && `${formatInteger(updatedCount)} updated`,
        `${formatInteger(skippedCount)} skipped as already imported.`,
    ]
        .filter(Boolean)
        .join(", ");

export const describePlan = ({ records, knownContactIds }) => {
    const newCount = records.filter(record => !record.matchId).length;
    const changedCount = records.filter(record => record.isChanged).length;
    const knownCount =
        knownContactIds.length + records.length - newCount - changedCount;
    return [
        `${formatInteger(newCount)} new`,
        changedCount > 0 && `${formatInteger(changedCount)} to update`,
        knownCount > 0 && `${formatInteger(knownCount)} already in your book`,
    ]
        .filter(Boolean)
        .join(", ");
};
