// Each test starts on a clock of its own, with no timer left over from the one before.
beforeEach(() => {
    jest.useFakeTimers();
});
