import { useState } from "react";
import { formatInteger } from "../Rules/text/format";
import TextButton from "./TextButton";

const PAGE_SIZE = 20;

/** A list inside a scrolling screen, rendered a page at a time. */
const IncrementalList = ({ items, renderItem }) => {
    const [shownCount, setShownCount] = useState(PAGE_SIZE);
    return (
        <>
            {items.slice(0, shownCount).map(renderItem)}
            {items.length > shownCount && (
                <TextButton
                    label={`Show more (${formatInteger(items.length - shownCount)})`}
                    onPress={() => setShownCount(shownCount + PAGE_SIZE)}
                />
            )}
        </>
    );
};

export default IncrementalList;
