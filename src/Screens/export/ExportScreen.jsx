import { useState } from "react";
import Button from "../../Components/Button";
import ChipSelect from "../../Components/ChipSelect";
import ChoiceList from "../../Components/ChoiceList";
import ProgressBar from "../../Components/ProgressBar";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import { useExport } from "../../Hooks/useExport";
import { useGroupOptions } from "../../Hooks/useGroups";
import { EXPORT_FORMATS } from "../../Rules/export/formats";
import { EXPORT_SCOPES } from "../../Rules/export/scopes";
import { useListStore } from "../../stores/listStore";
import Coverage from "./Coverage";

const SCOPE_OPTIONS = Object.entries(EXPORT_SCOPES).map(
    ([value, { label, icon, kind }]) => ({
        value,
        label,
        icon: icon ?? kind.icon,
    }),
);

const FORMAT_OPTIONS = Object.entries(EXPORT_FORMATS).map(
    ([value, { label, description, icon }]) => ({
        value,
        label,
        description,
        icon,
    }),
);

/** The route param `contactIds` takes the place of the choice of a group. */
const ExportScreen = ({ navigation, route }) => {
    const contactIds = route.params?.contactIds;
    const [scope, setScope] = useState("all");
    const [formatName, setFormatName] = useState("csv");
    const [groupId, setGroupId] = useState(useListStore.getState().groupId);
    const groupOptions = useGroupOptions(groupId);
    const exportAction = useExport();
    const selection = contactIds
        ? { scope, contactIds }
        : { scope, groupId: groupOptions.value };

    const footer = (
        <>
            <Coverage selection={selection} />
            {exportAction.isPending && (
                <ProgressBar
                    label="Exporting"
                    fraction={exportAction.progress}
                />
            )}
            <Button
                label="Export"
                isBusy={exportAction.isPending}
                onPress={() => exportAction.run({ ...selection, formatName })}
            />
        </>
    );

    return (
        <ScreenFrame title="Export" footer={footer} onBack={navigation.goBack}>
            <ScrollBody>
                {!contactIds && groupOptions.options.length > 1 && (
                    <ChipSelect
                        label="Group"
                        {...groupOptions}
                        onChange={setGroupId}
                    />
                )}
                <ChoiceList
                    label="What to include"
                    options={SCOPE_OPTIONS}
                    value={scope}
                    onChange={setScope}
                />
                <ChoiceList
                    label="Format"
                    options={FORMAT_OPTIONS}
                    value={formatName}
                    onChange={setFormatName}
                />
            </ScrollBody>
        </ScreenFrame>
    );
};

export default ExportScreen;
