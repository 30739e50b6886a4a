import ChipSelect from "../../Components/ChipSelect";
import TextField from "../../Components/TextField";
import { toFieldOptions } from "../../Rules/fields/fieldTypes";
import {
    createCondition,
    getOperator,
    OPERATORS_BY_TYPE,
} from "../../Rules/list/conditions";
import FieldInput from "../common/FieldInput";

const OperandInput = ({ definitionId, type, onChange, ...inputProps }) =>
    type === "dayCount" ? (
        <TextField
            inputType="integer"
            onChangeText={onChange}
            {...inputProps}
        />
    ) : (
        <FieldInput
            definition={{ id: definitionId, type }}
            onChange={onChange}
            {...inputProps}
        />
    );

/** `condition` is null until a field is chosen; choosing it again clears it. */
const ConditionEditor = ({
    definitions,
    condition,
    operandErrors,
    onChange,
}) => {
    const handleSelectField = definitionId =>
        onChange(
            definitionId === condition?.definitionId
                ? null
                : createCondition(
                      definitions.find(({ id }) => id === definitionId),
                  ),
        );

    const handleChangeOperand = (index, text) => {
        const operands = [...condition.operands];
        operands[index] = text;
        onChange({ ...condition, operands });
    };

    return (
        <>
            <ChipSelect
                label="Field"
                options={toFieldOptions(definitions)}
                value={condition?.definitionId}
                onChange={handleSelectField}
            />
            {condition && (
                <>
                    <ChipSelect
                        label="Condition"
                        options={Object.entries(
                            OPERATORS_BY_TYPE[condition.type],
                        ).map(([value, { label }]) => ({ value, label }))}
                        value={condition.operator}
                        onChange={operator =>
                            onChange({ ...condition, operator, operands: [] })
                        }
                    />
                    {getOperator(condition).operands.map((operand, index) => (
                        <OperandInput
                            key={operand.label}
                            {...operand}
                            definitionId={condition.definitionId}
                            value={condition.operands[index] ?? ""}
                            error={operandErrors[index]}
                            onChange={text => handleChangeOperand(index, text)}
                        />
                    ))}
                </>
            )}
        </>
    );
};

export default ConditionEditor;
