import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { createStylesHook } from "../Config/theme";
import { getRowHeading, listRailSections } from "../Rules/list/sections";
import Column from "./Column";
import ContactRow from "./ContactRow";
import LetterRail, { RAIL_WIDTH } from "./LetterRail";
import RowList from "./RowList";

const FIRST_MATCH_COUNT = 200;
const MATCH_COUNT_GROWTH = 4;

/**
 * FlashList lays out every row it is given. Matches change with each key, so
 * they are handed over as the user scrolls.
 */
const useRowWindow = (entries, isFiltered, resetKey) => {
    const [extension, setExtension] = useState(null);
    const rowCount =
        extension && extension.resetKey === resetKey
            ? extension.rowCount
            : FIRST_MATCH_COUNT;
    const rows = useMemo(
        () => (isFiltered ? entries.slice(0, rowCount) : entries),
        [entries, isFiltered, rowCount],
    );
    const extendRows = () => {
        if (rows.length < entries.length) {
            setExtension({ resetKey, rowCount: rowCount * MATCH_COUNT_GROWTH });
        }
    };
    return { rows, extendRows };
};

/**
 * A list of index entries. It returns to the top when `scrollResetKey` changes,
 * and shows checkboxes when `isSelected(contactId)` is given.
 */
const ContactList = ({
    entries,
    isAlphabetical = true,
    isFiltered,
    scrollResetKey,
    isSelected,
    header,
    footer,
    getNote,
    onPress,
    onLongPress,
}) => {
    const listRef = useRef(null);
    const styles = useStyles();
    const { rows, extendRows } = useRowWindow(
        entries,
        isFiltered,
        scrollResetKey,
    );
    const sections = useMemo(
        () => (isAlphabetical && !isFiltered ? listRailSections(entries) : []),
        [entries, isAlphabetical, isFiltered],
    );
    const hasRail = sections.length > 1;

    useLayoutEffect(() => {
        listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [scrollResetKey]);

    const handleJump = useCallback(
        index => listRef.current.scrollToIndex({ index, animated: false }),
        [],
    );

    const renderRow = ({ item, index }) => (
        <ContactRow
            entry={item}
            heading={getRowHeading(item, entries[index - 1], isAlphabetical)}
            note={getNote?.(item)}
            isSelected={isSelected?.(item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
        />
    );

    return (
        <Column isFlexible>
            <RowList
                ref={listRef}
                data={rows}
                renderItem={renderRow}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                contentStyle={hasRail && styles.railGutter}
                onEndReached={extendRows}
            />
            {hasRail && (
                <LetterRail sections={sections} onSelect={handleJump} />
            )}
        </Column>
    );
};

export default ContactList;

const useStyles = createStylesHook(() => ({
    railGutter: { paddingRight: RAIL_WIDTH },
}));
