import { format } from 'node:util';

// Messages are collected, not thrown, because React and promise chains can swallow an exception.
const messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  messages.push(format(...values));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n\n')}`);
  }
});
