import TextField from "../../Components/TextField";

/** A text field for each of `columns` on `owner`, a contact or a detail. */
const ColumnInputs = ({ columns, owner, formErrors, onChange }) => {
    const handleChange = (name, text) => {
        onChange({ ...owner, [name]: text });
        formErrors.clearError(owner, name);
        // The first column also carries the error of all columns being empty.
        formErrors.clearError(owner, columns[0].name);
    };

    return columns.map(({ name, label, inputType, isMultiline }) => (
        <TextField
            key={name}
            label={label}
            inputType={inputType}
            isMultiline={isMultiline}
            value={owner[name]}
            onChangeText={text => handleChange(name, text)}
            {...formErrors.getInputProps(owner, name)}
        />
    ));
};

export default ColumnInputs;
