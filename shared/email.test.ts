import { expect, test } from 'vitest';
import { parseEmail } from './email';

test.each([' Ada@Example.com ', 'mailto:ada@example.com', 'Ada Park <ada@example.com>'])(
  'normalizes %j',
  (text) => {
    expect(parseEmail(text)).toBe('ada@example.com');
  },
);

test.each(['ada', 'ada@example', 'ada@example.com, bo@example.com', 'ada@example.com\nBcc: x'])(
  'rejects %j',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);
