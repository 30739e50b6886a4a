import { findOccurrences, getLocalDay } from "../agenda/occurrences";
import { FIELD_TYPES, getQualifiedName } from "../fields/fieldTypes";
import { cleanLine } from "../text/clean";
import { foldText } from "../text/fold";
import { formatCount } from "../text/format";
import {
    addCalendarDays,
    formatCalendarDay,
    hasKnownYear,
} from "../values/date";
import { parseLink } from "../values/link";
import { compareNumbers, parseNumber } from "../values/number";

// A "condition" is { definitionId, type, operator, operands }. An operator has:
// - operands: the label and input type of each value that the user gives;
// - createTest(operands, { definition, today }): a predicate on a stored value.

const OPERAND_PARSERS = {
    none: text => ({ value: text }),
    link: parseLink,
    date: FIELD_TYPES.date.parse,
    number: parseNumber,
    dayCount: text =>
        /^\d{1,5}$/.test(text)
            ? { value: text }
            : { error: "Enter a whole number of days." },
};

const createTextOperator = (label, type, isMatch) => ({
    label,
    operands: [{ label: "Value", type }],
    createTest: ([operand]) => {
        const foldedOperand = foldText(operand);
        return value => isMatch(foldText(value), foldedOperand);
    },
});

const createDayOperator = (label, isMatch) => ({
    label,
    operands: [{ label: "Date", type: "date" }],
    describe: ([day]) => `${label} ${formatCalendarDay(day)}`,
    createTest:
        ([day], { definition }) =>
        value =>
            hasKnownYear(value) && isMatch(getLocalDay(definition, value), day),
});

const PRESENCE_OPERATORS = {
    isBlank: { label: "is blank", operands: [] },
    isFilled: {
        label: "is filled",
        operands: [],
        createTest: () => () => true,
    },
};

const createTextOperators = type => ({
    is: createTextOperator("is", type, (value, operand) => value === operand),
    contains: createTextOperator("contains", "none", (value, operand) =>
        value.includes(operand),
    ),
    ...PRESENCE_OPERATORS,
});

const NUMBER_OPERATORS = {
    is: {
        label: "is",
        operands: [{ label: "Value", type: "number" }],
        createTest:
            ([operand]) =>
            value =>
                compareNumbers(value, operand) === 0,
    },
    between: {
        label: "between",
        operands: [
            { label: "From", type: "number" },
            { label: "To", type: "number" },
        ],
        describe: ([from, to]) => `between ${from} and ${to}`,
        createTest: operands => {
            const [minimum, maximum] = [...operands].sort(compareNumbers);
            return value =>
                compareNumbers(value, minimum) >= 0 &&
                compareNumbers(value, maximum) <= 0;
        },
    },
    ...PRESENCE_OPERATORS,
};

const DATE_OPERATORS = {
    withinNextDays: {
        label: "within the next N days",
        operands: [{ label: "Days", type: "dayCount" }],
        describe: ([days]) =>
            `within the next ${formatCount(Number(days), "day")}`,
        createTest: ([days], { definition, today }) => {
            const lastDay = addCalendarDays(today, Number(days));
            return value => {
                const { next } = findOccurrences(definition, value, today);
                return next !== undefined && next <= lastDay;
            };
        },
    },
    is: createDayOperator("is", (day, operand) => day === operand),
    before: createDayOperator("before", (day, operand) => day < operand),
    after: createDayOperator("after", (day, operand) => day > operand),
    ...PRESENCE_OPERATORS,
};

export const OPERATORS_BY_TYPE = {
    none: createTextOperators("none"),
    link: createTextOperators("link"),
    number: NUMBER_OPERATORS,
    date: DATE_OPERATORS,
    datetime: DATE_OPERATORS,
};

export const getOperator = ({ type, operator }) =>
    OPERATORS_BY_TYPE[type][operator];

export const createCondition = (
    { id, type },
    operator = Object.keys(OPERATORS_BY_TYPE[type])[0],
    operands = [],
) => ({ definitionId: id, type, operator, operands });

/** Validates typed operands. Returns { condition }, or { errors } by index. */
export const parseCondition = (draft, decimalSeparator) => {
    const results = getOperator(draft).operands.map(({ type }, index) => {
        const text = cleanLine(draft.operands[index] ?? "");
        return text === ""
            ? { error: "Enter a value." }
            : OPERAND_PARSERS[type](text, decimalSeparator);
    });
    return results.some(result => result.error)
        ? { errors: results.map(result => result.error) }
        : {
              condition: {
                  ...draft,
                  operands: results.map(result => result.value),
              },
          };
};

/** Returns a predicate on all the values that one contact has for the field. */
export const createConditionTest = (condition, context) => {
    if (condition.operator === "isBlank") {
        return values => values.length === 0;
    }
    const isMatch = getOperator(condition).createTest(
        condition.operands,
        context,
    );
    return values => values.some(isMatch);
};

export const describeCondition = (condition, definition) => {
    const { label, describe } = getOperator(condition);
    const predicate =
        describe?.(condition.operands) ??
        [label, ...condition.operands].join(" ");
    return `${getQualifiedName(definition)} ${predicate}`;
};
