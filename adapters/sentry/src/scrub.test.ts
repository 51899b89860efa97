import { expect, test } from 'vitest';
import { scrubbed } from './scrub';

test("a phone's report keeps the error's type and place, and nothing else", () => {
  const place = { filename: 'app:///main.jsbundle', function: 'markAnswer', lineno: 1, colno: 90 };
  const report = scrubbed('student')({
    message: 'private',
    user: { ip_address: 'private' },
    breadcrumbs: [{ message: 'private' }],
    contexts: { device: { name: 'private' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'private',
          stacktrace: {
            frames: [
              { ...place, vars: { answer: 'private' } },
              { filename: 'private', lineno: 2 },
            ],
          },
        },
      ],
    },
  });

  expect(report.exception.values).toEqual([{ type: 'TypeError', stacktrace: { frames: [place] } }]);
  expect(JSON.stringify(report)).not.toContain('private');
});
