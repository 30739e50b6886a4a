import LabeledInput from "./LabeledInput";
import TextBox from "./TextBox";

/** `children`, such as suggestions, appear between the input and its error. */
const TextField = ({ label, error, containerRef, children, ...boxProps }) => (
    <LabeledInput label={label} error={error} containerRef={containerRef}>
        <TextBox label={label} hasError={Boolean(error)} {...boxProps} />
        {children}
    </LabeledInput>
);

export default TextField;
