// An alias key keeps a name that lost a merge, so that a source which still uses
// that name is recognized, even on another phone.

export const ALIAS_KEY_PREFIX = "alias:";

export const toAliasKey = (uniqueId, name) =>
    `${ALIAS_KEY_PREFIX}${uniqueId}:${encodeURIComponent(name)}`;

export const isAliasKey = importKey => importKey.startsWith(ALIAS_KEY_PREFIX);

export const listAliases = ({ importKeys }) =>
    importKeys
        .filter(isAliasKey)
        .map(key => decodeURIComponent(key.split(":").pop()));
