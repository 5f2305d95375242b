// Jest runs React in development mode, which reports missing keys and invalid props on the console.
import {format} from 'node:util';

const messages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
