import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import ChipSelect from "../../Components/ChipSelect";
import LabeledValue from "../../Components/LabeledValue";
import { ENCODING_OPTIONS } from "../../Rules/import/fileText";

const EncodingCard = ({ encoding, sample, isGarbled, onChange }) => (
    <Card title="Which encoding?" icon="help-circle">
        {isGarbled && (
            <Banner
                isWarning
                message={
                    encoding
                        ? "Some letters are still unreadable in this encoding."
                        : "This file is not UTF-8 and does not state its encoding, so some letters are unreadable. Pick the one that reads right."
                }
            />
        )}
        {sample !== "" && <LabeledValue label="How it reads" value={sample} />}
        <ChipSelect
            label="Encoding"
            options={ENCODING_OPTIONS}
            value={encoding}
            onChange={onChange}
        />
    </Card>
);

export default EncodingCard;
