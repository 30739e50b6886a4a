import { findPartitionIndex } from "../../Utils/arrays";
import { getSectionLetter } from "../text/sortKey";

const MIN_ENTRIES_FOR_RAIL = 10;
const MAX_RAIL_LETTERS = 30;
const BASIC_LETTER = /^[A-Z#]$/;

const getHeading = (entry, isAlphabetical) => {
    if (entry.extendedText !== undefined) {
        return "In notes and addresses";
    }
    return isAlphabetical ? getSectionLetter(entry.sortKey) : undefined;
};

/** The heading above `entry`, or undefined if it continues a section. */
export const getRowHeading = (entry, previousEntry, isAlphabetical) => {
    const heading = getHeading(entry, isAlphabetical);
    return previousEntry &&
        getHeading(previousEntry, isAlphabetical) === heading
        ? undefined
        : heading;
};

const listSections = entries => {
    const sections = [];
    let index = 0;
    while (index < entries.length) {
        const letter = getSectionLetter(entries[index].sortKey);
        const endIndex = findPartitionIndex(
            entries,
            entry => getSectionLetter(entry.sortKey) === letter,
            index,
        );
        sections.push({ letter, index, size: endIndex - index });
        index = endIndex;
    }
    return sections;
};

/**
 * The rail's [{ letter, index }] for alphabetically ordered `entries`. Several
 * scripts can have more initials than fit: a mostly Latin list then shows one
 * dot for the other scripts, and any other list shows its largest sections.
 */
export const listRailSections = entries => {
    if (entries.length < MIN_ENTRIES_FOR_RAIL) {
        return [];
    }
    const sections = listSections(entries);
    if (sections.length <= MAX_RAIL_LETTERS) {
        return sections;
    }
    const isBasic = ({ letter }) => BASIC_LETTER.test(letter);
    const basicSections = sections.filter(isBasic);
    const basicCount = basicSections.reduce(
        (total, { size }) => total + size,
        0,
    );
    const shownSections =
        basicCount * 2 >= entries.length
            ? [
                  ...basicSections,
                  {
                      ...sections.find(section => !isBasic(section)),
                      letter: "•",
                  },
              ]
            : sections
                  .sort((left, right) => right.size - left.size)
                  .slice(0, MAX_RAIL_LETTERS);
    return shownSections.sort((left, right) => left.index - right.index);
};
