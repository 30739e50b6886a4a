import { useLayoutEffect, useRef } from "react";
import { useColors } from "../../src/Config/theme";
import "./wheel.css";

const ROW_HEIGHT = 44;
const STEP_BY_KEY = { ArrowUp: -1, ArrowDown: 1 };

/** One column of the date scroller, over the integers `min` to `max`. */
const Wheel = ({ label, min, max, value, formatValue = String, onChange }) => {
    const listRef = useRef(null);
    const colors = useColors();
    const values = Array.from(
        { length: max - min + 1 },
        (_, index) => min + index,
    );

    useLayoutEffect(() => {
        listRef.current.scrollTop = (value - min) * ROW_HEIGHT;
    }, [value, min]);

    const handleScrollEnd = () =>
        onChange(min + Math.round(listRef.current.scrollTop / ROW_HEIGHT));

    const handleKeyDown = event => {
        if (event.key in STEP_BY_KEY) {
            event.preventDefault();
            onChange(
                Math.max(min, Math.min(max, value + STEP_BY_KEY[event.key])),
            );
        }
    };

    return (
        <div
            ref={listRef}
            className="wheel"
            role="listbox"
            aria-label={label}
            tabIndex={0}
            style={{
                "--muted": colors.muted,
                "--link": colors.link,
                "--tint": colors.tint,
            }}
            onScrollEnd={handleScrollEnd}
            onKeyDown={handleKeyDown}
        >
            {values.map(option => (
                <div
                    key={option}
                    role="option"
                    aria-selected={option === value}
                    onClick={() => onChange(option)}
                >
                    {formatValue(option)}
                </div>
            ))}
        </div>
    );
};

export default Wheel;
