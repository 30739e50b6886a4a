import Card from "../../Components/Card";
import Column from "../../Components/Column";
import IconTile from "../../Components/IconTile";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";

const FigureCard = ({ icon, label, figure, caption }) => (
    <Card accessible role="group" aria-label={`${label}: ${figure}`}>
        <Row gap="gutter">
            <IconTile icon={icon} />
            <Column isFlexible>
                <ThemedText variant="smallStrong" color="muted">
                    {label}
                </ThemedText>
                <ThemedText variant="display" selectable>
                    {figure}
                </ThemedText>
                {caption && (
                    <ThemedText variant="caption" color="muted">
                        {caption}
                    </ThemedText>
                )}
            </Column>
        </Row>
    </Card>
);

export default FigureCard;
