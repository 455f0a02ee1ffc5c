import fc from 'fast-check';

import { readAddress, readCode } from '../typed';

test.each([
  ' Ada+Beats@Example.com\n',
  'Ada L. <ada+beats@example.com>',
  'mailto:ada+beats@example.com',
  'ada+beats@example.com.',
  '\u202aada+beats@example.com\u202c',
  'ａｄａ＋ｂｅａｔｓ＠ｅｘａｍｐｌｅ．ｃｏｍ'
])('%j holds the address', (text) => {
  expect(readAddress(text)).toBe('ada+beats@example.com');
});

test.each(['', 'ada', 'ada@example', 'a da@example.com', 'a@b.com, c@d.com'])(
  '%j holds no one address',
  (text) => expect(readAddress(text)).toBeNull()
);

test.each([
  ' 012 345 ',
  '012-345',
  '012\u00a0345',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
  'Your sign-in code is 012345. It works once, within 10 minutes.',
  'Sign-in code for dj999999@example.com: 012345'
])('%j holds the code', (text) => expect(readCode(text)).toBe('012345'));

test('digits are a code only when there are six, so no try is spent on a slip', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,9}$/), (digits) => {
      const code = digits.length === 6 ? digits : null;
      expect(readCode(digits)).toBe(code);
      expect(readCode([...digits].join(' '))).toBe(code);
    })
  );
});
