// The app contains exceptions instead of throwing them, which would hide them from a test.
const { getErrorCount } = require('@/utility/errors');

let initialErrorCount;

beforeEach(() => {
    global.areErrorsAllowed = false;
    initialErrorCount = getErrorCount();
});

afterEach(() => {
    if (global.areErrorsAllowed || getErrorCount() === initialErrorCount) return;
    throw new Error('The app contained an exception during this test; see console.error');
});
