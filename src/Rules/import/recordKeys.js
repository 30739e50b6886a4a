import { sha256 } from "js-sha256";
import { DETAIL_KINDS } from "../contacts/detailKinds";

// Import keys are stored, so a change here makes old files import again.

const HASH_LENGTH = 24;

export const toUidKey = uid => `uid:${uid}`;

export const hashTexts = texts =>
    `hash:${sha256(JSON.stringify(texts)).slice(0, HASH_LENGTH)}`;

/** A key from a record's content, whatever its file's layout and column order. */
export const hashRecord = ({ contact, groupNames }, definitions) => {
    const listValues = ({ values }) =>
        definitions
            .filter(({ id }) => values[id])
            .map(({ id, name }) => `${name.toLowerCase()}=${values[id]}`);
    const details = DETAIL_KINDS.flatMap(kind =>
        contact[kind.collection].flatMap(detail => [
            kind.formatValue(detail),
            ...listValues(detail),
        ]),
    );
    const { firstName, lastName, company, notes } = contact;
    const otherTexts = [
        ...listValues(contact),
        ...details,
        ...groupNames,
    ].sort();
    return hashTexts([firstName, lastName, company, notes, ...otherTexts]);
};

/** Returns a function that numbers repeats of a key within one file. */
export const createKeyCounter = () => {
    const counts = new Map();
    return key => {
        const count = (counts.get(key) ?? 0) + 1;
        counts.set(key, count);
        return count === 1 ? key : `${key}#${count}`;
    };
};
