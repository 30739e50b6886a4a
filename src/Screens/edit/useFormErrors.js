import { useRef, useState } from "react";
import { SPACE } from "../../Config/theme";
import { getInputKey } from "../../Rules/contacts/validateContact";

const measureTop = (view, ancestor) =>
    new Promise(resolve =>
        view.measureLayout(ancestor, (left, top) => resolve(top)),
    );

/** Inline errors of the contact form, and scrolling to the first of them. */
export const useFormErrors = () => {
    const [errors, setErrors] = useState({});
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    const viewsByKey = useRef(new Map());

    const showErrors = async newErrors => {
        setErrors(newErrors);
        const views = Object.keys(newErrors)
            .map(key => viewsByKey.current.get(key))
            .filter(Boolean);
        const tops = await Promise.all(
            views.map(view => measureTop(view, contentRef.current)),
        );
        if (tops.length > 0) {
            scrollRef.current?.scrollTo({ y: Math.min(...tops) - SPACE.gap });
        }
    };

    /** The `error` and `containerRef` props of the input for `owner[name]`. */
    const getInputProps = (owner, name) => {
        const key = getInputKey(owner, name);
        return {
            error: errors[key],
            containerRef: view => {
                viewsByKey.current.set(key, view);
            },
        };
    };

    const clearError = (owner, name) =>
        setErrors(current => ({
            ...current,
            [getInputKey(owner, name)]: undefined,
        }));

    return { scrollRef, contentRef, showErrors, getInputProps, clearError };
};
