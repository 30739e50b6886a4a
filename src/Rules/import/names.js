export const joinNonEmpty = (texts, separator) =>
    texts.filter(Boolean).join(separator);

/** Splits at the last space, so the display name reads as `fullName` did. */
export const splitFullName = fullName => {
    const spaceIndex = fullName.lastIndexOf(" ");
    // After a comma comes a first name or a suffix, not a last name.
    return spaceIndex < 0 || fullName.includes(",")
        ? { firstName: fullName, lastName: "" }
        : {
              firstName: fullName.slice(0, spaceIndex),
              lastName: fullName.slice(spaceIndex + 1),
          };
};
