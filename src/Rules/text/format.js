/** 12345 => "12,345" */
export const formatInteger = integer =>
    String(integer).replace(/\B(?=(\d{3})+$)/g, ",");

/** (2, "contact") => "2 contacts" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatInteger(count)} ${count === 1 ? singular : plural}`;
