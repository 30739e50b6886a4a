import {
    isomorphicEncode,
    legacyHookDecode,
    normalizeEncoding,
} from "@exodus/bytes/encoding.js";
import ICAL from "ical.js";
import quotedPrintable from "quoted-printable";
import { VCARD_DESIGN } from "./design";

// Captures the group, name, parameters and value of a content line.
const CONTENT_LINE = /^([\w-]+\.)?([\w-]+)(;(?:[^:"]|"[^"]*")*)?:([^]*)$/;
const SOFT_BREAK = /=[ \t]*(?:\n|$)/g;
const PROPERTY_START = /^(?:item\d+\.)?[A-Z-]+[;:]/;
const PARAMETER = /(?:[^;"]|"[^"]*")+/g;
const QUOTED_PRINTABLE_LINE = /^[^:]*quoted-printable/i;
const ENCODING_NAME = /^(?:quoted-printable|base64|[78]bit)$/i;
// Stands in for a literal backslash while ical.js parses, which would take
// "\\;" for an escaped separator. Stored text never holds control characters.
const BACKSLASH_PLACEHOLDER = "\u0001";

/** Joins folded lines and quoted-printable soft breaks. */
const unfoldLines = cardText => {
    const lines = [];
    let isQuotedPrintable = false;
    let isSoftBreak = false;
    let followsEmptyLine = false;
    for (const line of cardText.split(/\r*\n|\r/)) {
        // Android can end a value in a soft break and an empty line.
        const endsValue = followsEmptyLine && PROPERTY_START.test(line);
        followsEmptyLine = line === "";
        if (line === "") {
            continue;
        }
        if (isSoftBreak && !endsValue) {
            lines[lines.length - 1] += `\n${line}`;
        } else if (lines.length > 0 && /^[ \t]/.test(line)) {
            lines[lines.length - 1] += line.slice(1);
        } else {
            lines.push(line);
            isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(line);
        }
        isSoftBreak = isQuotedPrintable && line.trimEnd().endsWith("=");
    }
    return lines;
};

// The appended "=" keeps the library from trimming a final space.
const decodeQuotedPrintable = (value, encoding) =>
    value
        .replace(/[\t\n -~]+/g, asciiRun =>
            legacyHookDecode(
                isomorphicEncode(quotedPrintable.decode(`${asciiRun}=`)),
                encoding,
            ),
        )
        .replace(/\r\n?/g, "\n");

const normalizeEscapes = (value, isVersion21) =>
    value.replace(/\\([^]?)/g, (escape, character) => {
        if (character === "\\") {
            return BACKSLASH_PLACEHOLDER;
        }
        // Apple and Google write "http\://" and '\"'.
        if (character === ":" || character === '"') {
            return character;
        }
        const isEscape = isVersion21
            ? /[;,]/.test(character)
            : /[;,n]/i.test(character);
        return isEscape ? escape : BACKSLASH_PLACEHOLDER + character;
    });

/** Returns { types, charset, label, … }. A bare parameter is a vCard 2.1 type. */
const parseParameters = parameterText => {
    const parameters = { types: [] };
    for (const parameter of parameterText.match(PARAMETER) ?? []) {
        const separatorIndex = parameter.indexOf("=");
        const name =
            separatorIndex < 0
                ? "type"
                : parameter.slice(0, separatorIndex).toLowerCase();
        const value = parameter.slice(separatorIndex + 1).replace(/"/g, "");
        if (ENCODING_NAME.test(value)) {
            parameters.encoding = value.toLowerCase();
        } else if (name === "type" || name === "types") {
            parameters.types.push(...value.split(","));
        } else {
            parameters[name] = value;
        }
    }
    return parameters;
};

const parseValues = (
    name,
    rawValue,
    parameters,
    { isVersion21, fileEncoding },
) => {
    const value =
        parameters.encoding === "quoted-printable"
            ? decodeQuotedPrintable(
                  rawValue.replace(SOFT_BREAK, ""),
                  normalizeEncoding(parameters.charset ?? "") ?? fileEncoding,
              )
            : rawValue;
    const [, , , ...values] = ICAL.parse.property(
        `${name}:${normalizeEscapes(value, isVersion21)}`,
        VCARD_DESIGN,
    );
    return values
        .flat()
        .map(text => text.split(BACKSLASH_PLACEHOLDER).join("\\").trim());
};

/**
 * Parses the lines between BEGIN and END of a vCard 2.1, 3.0 or 4.0. Returns:
 * - properties: [{ group, name, parameters, values }] for VCARD_DESIGN's names;
 * - otherNames: the names of the other non-empty properties;
 * - strayLines: the lines that are not properties;
 * - hasEncodedText: whether any value was quoted-printable.
 */
export const parseCard = (cardText, fileEncoding) => {
    const context = {
        fileEncoding,
        isVersion21: /^VERSION:2\.1/im.test(cardText),
    };
    const card = {
        properties: [],
        otherNames: [],
        strayLines: [],
        hasEncodedText: false,
    };
    let isInOmittedValue = false;
    for (const line of unfoldLines(cardText)) {
        const match = CONTENT_LINE.exec(line);
        if (!match) {
            // The lines of a photo, for one, are not always indented.
            if (!isInOmittedValue && line.trim() !== "") {
                card.strayLines.push(line);
            }
            continue;
        }
        const [, group, rawName, parameterText = "", rawValue] = match;
        const name = rawName.toLowerCase();
        const parameters = parseParameters(parameterText);
        const isKnown = Object.hasOwn(VCARD_DESIGN.property, name);
        isInOmittedValue = !isKnown && name !== "version";
        if (isKnown) {
            const values = parseValues(name, rawValue, parameters, context);
            card.hasEncodedText ||= parameters.encoding === "quoted-printable";
            card.properties.push({
                group: group?.toLowerCase(),
                name,
                parameters,
                values,
            });
        } else if (rawValue !== "" || parameters.encoding === "base64") {
            card.otherNames.push(name);
        }
    }
    return card;
};
