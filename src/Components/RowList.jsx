import { FlashList } from "@shopify/flash-list";
import { createStylesHook, SPACE } from "../Config/theme";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";

// Otherwise FlashList stays scrolled to a row that survives a filter.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A recycling list with the app's gutters. */
const RowList = ({ contentStyle, ...flashListProps }) => {
    const styles = useStyles();
    return (
        <FlashList
            maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
            {...flashListProps}
        />
    );
};

export default RowList;

const useStyles = createStylesHook(() => ({
    content: {
        paddingTop: SPACE.gap,
        paddingLeft: SPACE.gutter,
        paddingRight: SPACE.gutter,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
    },
}));
