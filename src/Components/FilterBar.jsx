import { createStylesHook, SPACE } from "../Config/theme";
import { formatCount, formatInteger } from "../Rules/text/format";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Pill from "./Pill";
import Row from "./Row";
import Spinner from "./Spinner";
import TextBox from "./TextBox";
import Touchable from "./Touchable";

const MatchCount = ({ count, onPress }) => {
    const styles = useStyles();
    const content = (
        <Row testID="match-count" style={styles.count}>
            {count === undefined ? (
                <Spinner />
            ) : (
                <Pill>{formatInteger(count)}</Pill>
            )}
        </Row>
    );
    return onPress && count !== undefined ? (
        <Touchable
            label={`Summary of ${formatCount(count, "contact")}`}
            onPress={onPress}
        >
            {content}
        </Touchable>
    ) : (
        content
    );
};

/** `count` is undefined while it is unknown. `children` sit beside the box. */
const FilterBar = ({ text, count, onChangeText, onPressCount, children }) => {
    const styles = useStyles();
    return (
        <Row style={styles.bar}>
            <TextBox
                label="Filter"
                placeholder="Filter"
                inputType="search"
                value={text}
                style={styles.box}
                prefix={<Icon name="search" />}
                suffix={
                    <>
                        {text !== "" && (
                            <IconButton
                                label="Clear text"
                                icon="x"
                                onPress={() => onChangeText("")}
                            />
                        )}
                        <MatchCount count={count} onPress={onPressCount} />
                    </>
                }
                onChangeText={onChangeText}
            />
            {children}
        </Row>
    );
};

export default FilterBar;

const useStyles = createStylesHook(colors => ({
    bar: {
        paddingHorizontal: SPACE.gutter,
        paddingVertical: SPACE.gap,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
        backgroundColor: colors.card,
    },
    box: { flex: 1, paddingLeft: SPACE.gap + SPACE.tight },
    count: { justifyContent: "flex-end", paddingRight: SPACE.gap },
}));
