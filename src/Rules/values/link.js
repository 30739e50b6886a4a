import isURL from "validator/lib/isURL";

// A colon followed by a port number does not end a scheme: "example.org:8443".
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const URL_OPTIONS = {
    protocols: ["http", "https"],
    require_protocol: true,
    allow_underscores: true,
    // Otherwise an email address would pass as user@host.
    disallow_auth: true,
};

/** Accepts http and https URLs only. Returns { value } or { error }. */
export const parseLink = text => {
    const url = SCHEME.test(text) ? text : `https://${text}`;
    return isURL(url, URL_OPTIONS)
        ? { value: url }
        : { error: "Enter a web address like example.org." };
};
