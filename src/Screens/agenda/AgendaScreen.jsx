import { useState } from "react";
import Button from "../../Components/Button";
import GroupChips from "../../Components/GroupChips";
import ProgressBar from "../../Components/ProgressBar";
import QueryFallback from "../../Components/QueryFallback";
import RowList from "../../Components/RowList";
import ScreenFrame from "../../Components/ScreenFrame";
import SegmentedTabs from "../../Components/SegmentedTabs";
import { useAgenda } from "../../Hooks/useAgenda";
import { useShareEvents } from "../../Hooks/useExport";
import { useGroupOptions } from "../../Hooks/useGroups";
import { useToday } from "../../Hooks/useToday";
import { useListStore } from "../../stores/listStore";
import EmptyAgenda from "./EmptyAgenda";
import EventRow from "./EventRow";

const PERIOD_OPTIONS = [
    { value: false, label: "Upcoming" },
    { value: true, label: "Past" },
];

const AgendaScreen = ({ navigation }) => {
    const [isPast, setIsPast] = useState(false);
    const [groupId, setGroupId] = useState(useListStore.getState().groupId);
    const groupOptions = useGroupOptions(groupId);
    const today = useToday();
    const query = useAgenda({ groupId: groupOptions.value, today, isPast });
    const shareEvents = useShareEvents();
    const events = query.data;

    const renderEvent = ({ item, index }) => (
        <EventRow
            event={item}
            previousEvent={events[index - 1]}
            today={today}
            onAddToCalendar={() => shareEvents.run([item])}
        />
    );

    const footer = !isPast && events?.length > 0 && (
        <>
            {shareEvents.isPending && (
                <ProgressBar
                    label="Preparing the calendar file"
                    fraction={shareEvents.progress}
                />
            )}
            <Button
                label="Add to calendar"
                icon="calendar"
                variant="tinted"
                isBusy={shareEvents.isPending}
                onPress={() => shareEvents.run(events)}
            />
        </>
    );

    return (
        <ScreenFrame title="Agenda" footer={footer} onBack={navigation.goBack}>
            <SegmentedTabs
                hasGutter
                options={PERIOD_OPTIONS}
                value={isPast}
                onChange={setIsPast}
            />
            <GroupChips {...groupOptions} onChange={setGroupId} />
            {!events && <QueryFallback queries={[query]} />}
            {events?.length === 0 && <EmptyAgenda isPast={isPast} />}
            {events?.length > 0 && (
                <RowList data={events} renderItem={renderEvent} />
            )}
        </ScreenFrame>
    );
};

export default AgendaScreen;
