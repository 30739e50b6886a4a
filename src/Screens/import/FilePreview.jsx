import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import ProgressState from "../../Components/ProgressState";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import ThemedText from "../../Components/ThemedText";
import { READ_FAILURE_MESSAGE, useFileImport } from "../../Hooks/useFileImport";
import { useStartImport } from "../../Hooks/useImportJob";
import { getNotationQuestion } from "../../Rules/csv/destinations";
import { getUserMessage } from "../../Utils/errors";
import GroupSelect from "../common/GroupSelect";
import ColumnsCard from "./ColumnsCard";
import ConflictsCard from "./ConflictsCard";
import EncodingCard from "./EncodingCard";
import FailureList from "./FailureList";
import NotationCard from "./NotationCard";
import PlanCard from "./PlanCard";

const FilePreview = ({ title, file, onChooseAnother }) => {
    const { goBack } = useNavigation();
    const {
        parsing,
        planning,
        readOptions,
        columns,
        updateReadOptions,
        updateColumn,
    } = useFileImport(file.bytes);
    const [groupId, setGroupId] = useState(null);
    const [replacedKeys, setReplacedKeys] = useState(new Set());
    const startImport = useStartImport();
    const parsedFile = parsing.data;
    const plan = planning.data;

    if (!parsedFile) {
        return (
            <ScreenFrame title={title} onBack={goBack}>
                {parsing.error ? (
                    <EmptyState
                        icon="alert-triangle"
                        iconColor="danger"
                        title="This file cannot be used"
                        message={getUserMessage(
                            parsing.error,
                            READ_FAILURE_MESSAGE,
                        )}
                        actions={[
                            {
                                label: "Choose file",
                                icon: "folder",
                                onPress: onChooseAnother,
                            },
                        ]}
                    />
                ) : (
                    <ProgressState
                        icon="file-text"
                        title="Reading the file…"
                        fraction={parsing.progress}
                    />
                )}
            </ScreenFrame>
        );
    }

    const isGarbled = parsedFile.isGarbled || Boolean(plan?.isGarbled);
    const ambiguousColumns = columns?.filter(getNotationQuestion) ?? [];
    const hasOpenQuestion =
        (isGarbled && !readOptions.encoding) ||
        ambiguousColumns.some(column => !column.notation);

    const footer = (
        <>
            {hasOpenQuestion && (
                <ThemedText variant="small" color="muted" isCentered>
                    Answer the question at the top first.
                </ThemedText>
            )}
            <Button
                label="Import"
                disabled={!plan || plan.itemCount === 0 || hasOpenQuestion}
                onPress={() => startImport({ plan, groupId, replacedKeys })}
            />
        </>
    );

    return (
        <ScreenFrame title={title} footer={footer} onBack={goBack}>
            <ScrollBody>
                {(isGarbled || readOptions.encoding !== undefined) && (
                    <EncodingCard
                        encoding={readOptions.encoding}
                        sample={parsedFile.encodingSample}
                        isGarbled={isGarbled}
                        onChange={encoding => updateReadOptions({ encoding })}
                    />
                )}
                <NotationCard
                    columns={ambiguousColumns}
                    onChange={updateColumn}
                />
                <PlanCard
                    fileName={file.name}
                    planning={planning}
                    hasOpenQuestion={hasOpenQuestion}
                />
                {plan && <FailureList failures={plan.failures} />}
                {plan?.conflicts.length > 0 && (
                    <ConflictsCard
                        conflicts={plan.conflicts}
                        replacedKeys={replacedKeys}
                        onChange={setReplacedKeys}
                    />
                )}
                {columns && (
                    <ColumnsCard
                        table={parsedFile.table}
                        columns={columns}
                        onChangeColumn={updateColumn}
                        onChangeHasHeader={hasHeader =>
                            updateReadOptions({ hasHeader })
                        }
                    />
                )}
                <Card>
                    <GroupSelect
                        label="Put everyone in a group"
                        isOptional
                        groupId={groupId}
                        onChange={setGroupId}
                    />
                </Card>
            </ScrollBody>
        </ScreenFrame>
    );
};

export default FilePreview;
