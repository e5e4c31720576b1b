import { format } from 'node:util';

// Fails a test that calls console.warn or console.error. A test that expects such a call replaces
// the method with `jest.spyOn(console, 'error').mockImplementation()`.

const unexpectedCalls: Error[] = [];

// Calls are recorded, not thrown: the code under test could catch an exception.
function interceptConsole() {
  for (const method of ['warn', 'error'] as const) {
    console[method] = (...args) => {
      unexpectedCalls.push(new Error(`Unexpected console.${method}: ${format(...args)}`));
    };
  }
}

function assertNoUnexpectedCalls() {
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) throw firstCall;
}

interceptConsole();
beforeEach(interceptConsole);
afterEach(assertNoUnexpectedCalls);
afterAll(assertNoUnexpectedCalls);
