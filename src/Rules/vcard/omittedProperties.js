// Bookkeeping of the program that wrote the card, which is no loss.
const METADATA_NAME =
    /^(?:version|prodid|rev|kind|class|profile|source|name|mailer|sort-string|x-(?:abadr|abuid|abshowas|generator|ms-ol-.*))$/;

const DESCRIPTIONS = [
    [/^(?:photo|logo)$/, "photos"],
    [/nickname/, "nicknames"],
    [/phonetic/, "phonetic names"],
    [/anniversary|abdate/, "anniversaries and other dates"],
    [/related|spouse|manager|assistant|^agent$/, "related people"],
    [
        /^impp$|imaddress|social|^x-(?:aim|gtalk|icq|jabber|msn|qq|skype|yahoo)/,
        "chat and social profiles",
    ],
    [/^role$/, "roles"],
];

/** What the preview calls a property that is not imported, or undefined. */
export const describeOmittedProperty = name => {
    if (METADATA_NAME.test(name)) {
        return undefined;
    }
    return (
        DESCRIPTIONS.find(([pattern]) => pattern.test(name))?.[1] ??
        "other apps' own fields"
    );
};
