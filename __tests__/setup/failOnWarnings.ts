// A warning from React or a library fails the test that caused it.
let consoleSpies = [];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

afterEach(() => {
  const messages = consoleSpies.flatMap(spy => spy.mock.calls);
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(messages).toEqual([]);
});
