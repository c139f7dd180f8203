import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270104 });

// A warning from React or a library fails the test that caused it.
const consoleMessages = [];
console.warn = console.error = (...args) => consoleMessages.push(args.join(' '));
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
