import { format } from 'node:util';

// A test that expects a warning replaces these spies with its own.
let messages: string[] = [];

beforeEach(() => {
    messages = [];
    for (const method of ['error', 'warn'] as const) {
        jest.spyOn(console, method).mockImplementation((...values) =>
            messages.push(format(...values)),
        );
    }
});

afterEach(() => {
    if (messages.length > 0) {
        throw new Error(`The test logged ${messages.length} warnings. The first:\n${messages[0]}`);
    }
});
