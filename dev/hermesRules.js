// ESLint rules against the built-ins that Node and Chromium have, and Hermes lacks.
const message = 'Hermes does not implement this built-in.';

const ITERATOR_SOURCES = 'keys|values|entries|matchAll';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

module.exports = {
    'no-restricted-globals': ['error', ...['structuredClone', 'TextDecoder', 'Iterator'].map((name) => ({ name, message }))],
    'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        { object: 'Array', property: 'fromAsync', message },
    ],
    'no-restricted-syntax': ['error', {
        selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > `
            + `CallExpression.object[callee.property.name=/^(${ITERATOR_SOURCES})$/][callee.object.name!="Object"]`,
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    }],
};
