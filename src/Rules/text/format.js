/** 12345 => "12,345" */
export const formatInteger = integer =>
    String(integer).replace(/\B(?=(\d{3})+$)/g, ",");

/** (2, "contact") => "2 contacts" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Joins the first `maxCount` names and counts the rest: "Ana, Ben and 3 more". */
export const formatNameList = (names, maxCount = 20) => {
    const shownText = names.slice(0, maxCount).join(", ");
    return names.length > maxCount
        ? `${shownText} and ${formatInteger(names.length - maxCount)} more`
        : shownText;
};

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);
