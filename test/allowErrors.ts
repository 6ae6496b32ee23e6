/** Lets the current test contain exceptions. Otherwise a contained exception fails the test. */
export default function allowErrors() {
    globalThis.areErrorsAllowed = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
}
