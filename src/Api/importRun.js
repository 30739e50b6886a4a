import { listValueOwners } from "../Rules/contacts/contact";
import { getConflictKey, MATCH_MODES } from "../Rules/import/matchModes";
import { getNameKey } from "../Rules/text/uniqueName";
import { indexById, splitIntoChunks } from "../Utils/arrays";
import { forEachInSlices } from "../Utils/scheduling";
import { assertContactCapacity, commitChange } from "./changes";
import { insertDefinition } from "./fields";
import { insertGroup, writeMemberships } from "./groups";
import { readContacts } from "./reader";

const RECORDS_PER_TRANSACTION = 500;

/** Saves each new field of the plan that one of `records` has a value for. */
const insertUsedDefinitions = (services, writer, plan, records) => {
    for (const definition of plan.definitions) {
        const hasValue = ({ contact }) =>
            listValueOwners(contact).some(
                owner => definition.id in owner.values,
            );
        if (
            definition.isNew &&
            !writer.definitionsById.has(definition.id) &&
            records.some(hasValue)
        ) {
            insertDefinition(services, writer, definition);
        }
    }
};

/** Returns a function from a group's name to its id, which adds missing groups. */
const createGroupResolver = (services, writer) => {
    const idsByName = new Map(
        Array.from(writer.groupsById.values(), group => [
            getNameKey(group.name),
            group.id,
        ]),
    );
    return name => {
        const key = getNameKey(name);
        if (!idsByName.has(key)) {
            idsByName.set(key, insertGroup(services, writer, name).id);
        }
        return idsByName.get(key);
    };
};

const forgetDeletions = async (tx, writer, records) => {
    const deviceIds = records
        .map(record => record.contact.deviceContactId)
        .filter(Boolean);
    const rows = await tx.list("deletedDeviceContacts", {
        where: { id: deviceIds },
    });
    writer.writeRows("deletedDeviceContacts", rows, []);
};

/** Resolves with { addedIds, updatedCount } for one transaction's records. */
const writeBatch = (services, { plan, groupId, replacedKeys }, batch) =>
    commitChange(services, async (tx, writer) => {
        // Checked again here, so that running one plan twice adds nothing.
        const knownKeys = indexById(
            await tx.list("importKeys", {
                where: { id: batch.map(record => record.key) },
            }),
        );
        // The device can list one contact twice.
        const uniqueRecords = new Map(
            batch.map(record => [record.key, record]),
        ).values();
        const records = [...uniqueRecords].filter(
            ({ key, isBackfill }) => isBackfill || !knownKeys.has(key),
        );
        const storedMatches = indexById(
            await readContacts(
                tx,
                records.map(record => record.matchId).filter(Boolean),
            ),
        );
        const updatedMatches = new Map();
        const resolveGroupId = createGroupResolver(services, writer);
        const result = { addedIds: [], updatedCount: 0 };
        insertUsedDefinitions(services, writer, plan, records);
        await forgetDeletions(tx, writer, records);

        await forEachInSlices(records, record => {
            const groupIds = new Set(record.groupNames.map(resolveGroupId));
            if (groupId) {
                groupIds.add(groupId);
            }
            const contact = {
                ...record.contact,
                groupIds: [...groupIds],
                importKeys: [record.key],
            };
            const match =
                updatedMatches.get(record.matchId) ??
                storedMatches.get(record.matchId);
            if (!match) {
                result.addedIds.push(writer.writeContact(null, contact).id);
                return;
            }
            const applied = MATCH_MODES[plan.matchMode].applyRecord(
                match,
                { ...record, contact },
                {
                    definitionsById: writer.definitionsById,
                    prefersOther: id =>
                        Boolean(replacedKeys?.has(getConflictKey(record, id))),
                },
            );
            updatedMatches.set(match.id, applied.contact);
            result.updatedCount += Number(applied.isChanged);
        });
        await forEachInSlices([...updatedMatches.values()], contact =>
            writer.writeContact(storedMatches.get(contact.id), contact),
        );
        return result;
    });

const addKnownContactsToGroup = (services, { plan, groupId }) =>
    commitChange(services, (tx, writer) =>
        writer.groupsById.has(groupId)
            ? writeMemberships(tx, writer, {
                  groupId,
                  ids: [...new Set(plan.knownContactIds)],
                  isMember: true,
              })
            : 0,
    );

/**
 * Carries out a plan in transactions of whole contacts, so an interrupted
 * import keeps what it wrote and the next one finishes the job. `request` is
 * { plan, groupId, replacedKeys, skipsDeleted }, where `replacedKeys` is the Set
 * of conflicts in which the file's value wins.
 */
export const runImport = (services, request, onProgress) =>
    services.enqueueJob(async () => {
        const { plan, skipsDeleted } = request;
        const records = plan.records.filter(
            ({ key }) => !(skipsDeleted && plan.deletedKeys.has(key)),
        );
        await assertContactCapacity(
            services,
            records.filter(record => !record.matchId).length,
        );

        const addedIds = new Set();
        let updatedCount = await addKnownContactsToGroup(services, request);
        let writtenCount = 0;
        for (const batch of splitIntoChunks(records, RECORDS_PER_TRANSACTION)) {
            const result = await writeBatch(services, request, batch);
            result.addedIds.forEach(id => addedIds.add(id));
            updatedCount += result.updatedCount;
            writtenCount += batch.length;
            onProgress?.(writtenCount / records.length);
        }
        return {
            addedIds,
            importedCount: addedIds.size,
            updatedCount,
            skippedCount:
                plan.knownContactIds.length +
                records.length -
                addedIds.size -
                updatedCount,
            leftOutCount: plan.records.length - records.length,
            failures: plan.failures,
        };
    });
