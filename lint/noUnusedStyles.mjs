/**
 * Reports keys of a `createStylesHook` stylesheet that its file never reads.
 * react-native/no-unused-styles recognizes only static stylesheets.
 */
export const noUnusedStyles = {
    create(context) {
        const declaredKeys = [];
        const usedNames = new Set();
        return {
            "CallExpression[callee.name='createStylesHook'] > ArrowFunctionExpression > ObjectExpression > Property":
                node => declaredKeys.push(node.key),
            "MemberExpression[object.name='styles']": node =>
                usedNames.add(node.property.name),
            "Program:exit": () =>
                declaredKeys
                    .filter(key => !usedNames.has(key.name))
                    .forEach(key =>
                        context.report({
                            node: key,
                            message: `Unused style: ${key.name}`,
                        }),
                    ),
        };
    },
};
