import Card from "../../Components/Card";
import ChipSelect from "../../Components/ChipSelect";
import { getNotationQuestion } from "../../Rules/csv/destinations";

/** Asks how to read each of the ambiguous date and number `columns`. */
const NotationCard = ({ columns, onChange }) =>
    columns.length > 0 && (
        <Card title="How is this written?" icon="help-circle">
            {columns.map(column => {
                const { text, options } = getNotationQuestion(column);
                return (
                    <ChipSelect
                        key={column.index}
                        label={text}
                        options={options}
                        value={column.notation}
                        onChange={notation => onChange({ ...column, notation })}
                    />
                );
            })}
        </Card>
    );

export default NotationCard;
