import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import Column from "../../Components/Column";
import IconButton from "../../Components/IconButton";
import SectionHeading from "../../Components/SectionHeading";
import StripedRow from "../../Components/StripedRow";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, SPACE } from "../../Config/theme";
import { useOpenLink } from "../../Hooks/useOpenLink";
import {
    describeEventField,
    describeEventTime,
    getAgendaHeading,
} from "../../Rules/agenda/agendaText";
import { buildCallUrl } from "../../Rules/links/urls";
import { formatCalendarDay, parseCalendarDay } from "../../Rules/values/date";

const EventRow = ({ event, previousEvent, today, onAddToCalendar }) => {
    const { navigate } = useNavigation();
    const openLink = useOpenLink();
    const styles = useStyles();
    const { id: contactId, name, phone } = event.entry;
    const date = parseCalendarDay(event.day);
    const heading = getAgendaHeading(event.day, today);
    const startsSection =
        !previousEvent ||
        getAgendaHeading(previousEvent.day, today) !== heading;
    const fieldText = describeEventField(event);
    const timeText = describeEventTime(event, today);

    const controls = (
        <>
            {phone !== "" && (
                <IconButton
                    label={`Call ${name}`}
                    icon="phone"
                    color="link"
                    onPress={() => openLink(buildCallUrl(phone))}
                />
            )}
            <IconButton
                label={`Add ${name} to calendar`}
                icon="calendar"
                color="link"
                onPress={onAddToCalendar}
            />
        </>
    );

    return (
        <>
            {startsSection && <SectionHeading>{heading}</SectionHeading>}
            <StripedRow
                testID="agenda-row"
                label={`${name}, ${fieldText}, ${formatCalendarDay(event.day)}, ${timeText}`}
                controls={controls}
                onPress={() => navigate("ContactDetail", { contactId })}
            >
                <Column style={styles.date}>
                    <ThemedText variant="heading" color="link">
                        {date.getDate()}
                    </ThemedText>
                    <ThemedText variant="caption" color="muted">
                        {format(date, "MMM")}
                    </ThemedText>
                </Column>
                <Column isFlexible>
                    <ThemedText variant="title" numberOfLines={1}>
                        {name}
                    </ThemedText>
                    <ThemedText variant="caption" color="muted">
                        {fieldText}
                    </ThemedText>
                    <ThemedText variant="smallStrong" color="link">
                        {timeText}
                    </ThemedText>
                </Column>
            </StripedRow>
        </>
    );
};

export default EventRow;

const useStyles = createStylesHook(() => ({
    date: {
        minWidth: SPACE.wide,
        marginRight: SPACE.tight,
        alignItems: "center",
    },
}));
