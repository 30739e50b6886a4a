import { useNavigation } from "@react-navigation/native";
import Row from "../../Components/Row";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, MIN_TOUCH_SIZE } from "../../Config/theme";
import { useExportCoverage } from "../../Hooks/useExport";
import { EXPORT_SCOPES } from "../../Rules/export/scopes";
import { formatCount, formatInteger } from "../../Rules/text/format";

const describeCoverage = ({ coveredIds, uncoveredEntries }, { itemName }) => {
    const total = formatCount(
        coveredIds.length + uncoveredEntries.length,
        "contact",
    );
    const verb = coveredIds.length === 1 ? "has" : "have";
    return itemName
        ? `${formatInteger(coveredIds.length)} of ${total} ${verb} ${itemName}`
        : total;
};

const Coverage = ({ selection }) => {
    const { navigate } = useNavigation();
    const { data: coverage } = useExportCoverage(selection);
    const styles = useStyles();
    return (
        <Row style={styles.row}>
            <ThemedText variant="small" color="muted" isFlexible>
                {coverage &&
                    describeCoverage(coverage, EXPORT_SCOPES[selection.scope])}
            </ThemedText>
            {coverage?.uncoveredEntries.length > 0 && (
                <TextButton
                    label="See the others"
                    onPress={() => navigate("UncoveredContacts", selection)}
                />
            )}
        </Row>
    );
};

export default Coverage;

const useStyles = createStylesHook(() => ({
    row: { minHeight: MIN_TOUCH_SIZE },
}));
