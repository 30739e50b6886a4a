import { useState } from "react";
import Card from "../../Components/Card";
import Checkbox from "../../Components/Checkbox";
import Column from "../../Components/Column";
import Icon from "../../Components/Icon";
import Pill from "../../Components/Pill";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { createStylesHook, SPACE } from "../../Config/theme";
import { describeDestination } from "../../Rules/csv/destinations";
import { formatCount } from "../../Rules/text/format";
import DestinationDialog from "./DestinationDialog";

const ColumnsCard = ({ table, columns, onChangeColumn, onChangeHasHeader }) => {
    const [editedColumn, setEditedColumn] = useState(null);
    const styles = useStyles();

    const handleSelect = column => {
        setEditedColumn(null);
        onChangeColumn(column);
    };

    return (
        <Card title="Columns" icon="columns">
            <ThemedText variant="small" color="muted">
                Tap a column to change where it goes.
                {table.titleRowCount > 0 &&
                    ` ${formatCount(table.titleRowCount, "title row")} above the table will be left out.`}
                {table.hasTotalRow && " The row of totals will be left out."}
            </ThemedText>
            {!table.isHeaderKnown && (
                <Checkbox
                    label="The first row names the columns"
                    isChecked={table.hasHeader}
                    onChange={onChangeHasHeader}
                />
            )}
            {columns.map(column => (
                <Touchable
                    key={column.index}
                    label={`${column.header}: ${describeDestination(column)}`}
                    style={styles.column}
                    onPress={() => setEditedColumn(column)}
                >
                    <Row>
                        <Column isFlexible>
                            <ThemedText variant="smallStrong" numberOfLines={2}>
                                {column.header}
                            </ThemedText>
                            <ThemedText
                                variant="caption"
                                color="muted"
                                numberOfLines={1}
                            >
                                {column.sample}
                            </ThemedText>
                            <Pill>{describeDestination(column)}</Pill>
                        </Column>
                        <Icon name="chevron-right" color="placeholder" />
                    </Row>
                </Touchable>
            ))}
            {editedColumn && (
                <DestinationDialog
                    column={editedColumn}
                    onSelect={handleSelect}
                    onCancel={() => setEditedColumn(null)}
                />
            )}
        </Card>
    );
};

export default ColumnsCard;

const useStyles = createStylesHook(colors => ({
    column: {
        paddingTop: SPACE.gap,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
}));
