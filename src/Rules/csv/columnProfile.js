import { forEachInSlices } from "../../Utils/scheduling";
import { hasTimeOfDay, listDateReadings } from "./dateCells";
import { findCurrencySymbol, listNumberReadings } from "./numberCells";

// A type is suggested when this share of a column's values fit it.
const MIN_FITTING_SHARE = 0.75;
const MAX_TYPED_CELL_LENGTH = 60;

const EMAIL_LIKE = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const LINK_LIKE = /^(?:https?:\/\/|www\.)\S+$/i;
const PHONE_LIKE = /^(?:\+\d|\(?\d+\)?[ -])[\d() -]{6,}$/;
const DIALABLE = /^[+(\d][\d()./ -]{6,}$/;
const CODE_LIKE = /^0\d/;
// What people type for "no value". It counts neither for nor against a type.
const PLACEHOLDER = /^(?:[-–—?]+|n\/?a|#n\/a|none|null|tb[acd]|unknown)$/i;

export const isContactDataCell = text =>
    EMAIL_LIKE.test(text) || PHONE_LIKE.test(text);

/** Counts the values that have readings, and what they show of the notation. */
const createReadingTally = () => {
    const provenNotations = new Set();
    let count = 0;
    let ambiguousText;
    return {
        add: (text, readings) => {
            count += readings.length > 0 ? 1 : 0;
            if (readings.length > 1) {
                ambiguousText ??= text;
            } else if (readings[0]?.notation) {
                provenNotations.add(readings[0].notation);
            }
        },
        getResult: () => ({
            count,
            ambiguousText,
            notation:
                provenNotations.size === 1
                    ? [...provenNotations][0]
                    : undefined,
        }),
    };
};

/**
 * Examines a column's non-empty `texts`. Resolves with:
 * - contentType: a field type, "email" or "phone";
 * - isDialable, isConstant: whether they could be phones, and are all equal;
 * - date, number: { notation, ambiguousText }, where `notation` is set only if
 *   the values prove it, and `ambiguousText` is a value that needs it.
 */
export const profileColumn = async texts => {
    const dateTally = createReadingTally();
    const numberTally = createReadingTally();
    const currencySymbols = new Set();
    const counts = {
        email: 0,
        link: 0,
        phone: 0,
        dialable: 0,
        code: 0,
        time: 0,
        total: 0,
    };

    await forEachInSlices(texts, text => {
        if (PLACEHOLDER.test(text)) {
            return;
        }
        counts.total++;
        counts.link += Number(LINK_LIKE.test(text));
        if (text.length > MAX_TYPED_CELL_LENGTH) {
            return;
        }
        counts.email += Number(EMAIL_LIKE.test(text));
        if (/[\d０-９]/.test(text)) {
            const dateReadings = listDateReadings(text);
            dateTally.add(text, dateReadings);
            numberTally.add(text, listNumberReadings(text));
            currencySymbols.add(findCurrencySymbol(text));
            counts.time += Number(dateReadings.some(hasTimeOfDay));
            counts.phone += Number(PHONE_LIKE.test(text));
            counts.dialable += Number(
                dateReadings.length === 0 && DIALABLE.test(text),
            );
            counts.code += Number(CODE_LIKE.test(text));
        }
    });

    const isMajority = count =>
        count > 0 && count >= counts.total * MIN_FITTING_SHARE;
    const date = dateTally.getResult();
    const number = numberTally.getResult();
    currencySymbols.delete(undefined);
    // Codes, and amounts in several currencies, cannot be added up.
    const isSummable = counts.code === 0 && currencySymbols.size <= 1;
    const [contentType] = [
        [counts.time > 0 ? "datetime" : "date", date.count],
        ["number", isSummable ? number.count : 0],
        ["link", counts.link],
        ["email", counts.email],
        ["phone", counts.phone],
    ].find(([, count]) => isMajority(count)) ?? ["none"];
    return {
        contentType,
        date,
        number,
        isDialable: isMajority(counts.dialable),
        isConstant: texts.every(text => text === texts[0]),
    };
};
