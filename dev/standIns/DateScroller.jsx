import { format, getDaysInMonth, set } from "date-fns";
import { useState } from "react";
import Dialog from "../../src/Components/Dialog";
import Row from "../../src/Components/Row";
import Wheel from "./Wheel";

const formatMonth = month => format(new Date(2000, month), "MMM");
const padToTwoDigits = value => String(value).padStart(2, "0");

const DateScroller = ({ title, mode, initialDate, onConfirm, onCancel }) => {
    const [parts, setParts] = useState({
        year: initialDate.getFullYear(),
        month: initialDate.getMonth(),
        date: initialDate.getDate(),
        hours: initialDate.getHours(),
        minutes: initialDate.getMinutes(),
    });
    const dayCount = getDaysInMonth(new Date(parts.year, parts.month));
    const shownParts = { ...parts, date: Math.min(parts.date, dayCount) };

    const bindPart = name => ({
        value: shownParts[name],
        onChange: value => setParts(current => ({ ...current, [name]: value })),
    });

    return (
        <Dialog
            title={title}
            confirmLabel="Done"
            onCancel={onCancel}
            onConfirm={() => onConfirm(set(initialDate, shownParts))}
        >
            <Row gap="hair">
                <Wheel
                    label="Day"
                    min={1}
                    max={dayCount}
                    {...bindPart("date")}
                />
                <Wheel
                    label="Month"
                    min={0}
                    max={11}
                    formatValue={formatMonth}
                    {...bindPart("month")}
                />
                <Wheel
                    label="Year"
                    min={1900}
                    max={2100}
                    {...bindPart("year")}
                />
                {mode === "datetime" && (
                    <>
                        <Wheel
                            label="Hour"
                            min={0}
                            max={23}
                            formatValue={padToTwoDigits}
                            {...bindPart("hours")}
                        />
                        <Wheel
                            label="Minute"
                            min={0}
                            max={59}
                            formatValue={padToTwoDigits}
                            {...bindPart("minutes")}
                        />
                    </>
                )}
            </Row>
        </Dialog>
    );
};

export default DateScroller;
