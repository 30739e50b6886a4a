module.exports = {
    tabWidth: 4,
    trailingComma: "all",
    arrowParens: "avoid",
};
