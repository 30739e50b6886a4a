import { UserFacingError } from "../../Utils/errors";
import { getDisplayName } from "../contacts/contact";
import {
    createKeyCounter,
    hashRecord,
    hashTexts,
    toUidKey,
} from "../import/recordKeys";
import { cardToRecord } from "./cardToRecord";
import { parseCard } from "./parseCard";

const CARD_START = /^[ \t\ufeff]*BEGIN:VCARD[ \t]*$/im;
const CARD_END = /^END:VCARD/im;
// Concatenating files that lack a final line break joins these two lines.
const JOINED_CARDS = /END:VCARD(?=\ufeff?BEGIN:VCARD)/g;
// A shorter UID, such as a row number, may name someone else in another file.
const MIN_GLOBAL_UID_LENGTH = 16;

export const isVcardText = text => CARD_START.test(text.slice(0, 2000));

/** The first non-UTF-8 CHARSET that a vCard declares, or undefined. */
export const findDeclaredCharset = text =>
    /;CHARSET=(?!utf-?8)([\w-]+)/i.exec(text)?.[1];

const identifyRecord = (record, definitions) => {
    const { uid, contact } = record;
    if (uid === undefined) {
        return hashRecord(record, definitions);
    }
    return uid.length >= MIN_GLOBAL_UID_LENGTH && /^[!-~]{1,200}$/.test(uid)
        ? toUidKey(uid)
        : hashTexts([uid, getDisplayName(contact)]);
};

/** The import source for the text of a vCard file. */
export const createVcardSource = (text, { encoding, fields }) => {
    const cardTexts = text
        .replace(JOINED_CARDS, "$&\n")
        .split(CARD_START)
        .slice(1);
    const definitions = Object.values(fields);
    return {
        recordName: "Card",
        definitions,
        items: cardTexts,
        createReader: () => {
            const countOccurrence = createKeyCounter();
            return cardText => {
                const endIndex = cardText.search(CARD_END);
                if (endIndex < 0) {
                    throw new UserFacingError(
                        "It is cut off before END:VCARD.",
                    );
                }
                const card = parseCard(cardText.slice(0, endIndex), encoding);
                if (
                    card.properties.length === 0 &&
                    card.strayLines.length > 0
                ) {
                    throw new UserFacingError(
                        "Its lines are not in vCard format.",
                    );
                }
                const record = cardToRecord(card, fields);
                return {
                    ...record,
                    key: countOccurrence(identifyRecord(record, definitions)),
                    // Quoted-printable text shows a wrong encoding only once decoded.
                    isGarbled:
                        card.hasEncodedText &&
                        JSON.stringify(record).includes("\ufffd"),
                };
            };
        },
    };
};
