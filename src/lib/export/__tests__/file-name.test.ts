import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createFileName } from '../file-name';

test.each([
  ['Order to delivery', 'Order to delivery.pdf'],
  ['Обработка заказа', 'Обработка заказа.pdf'],
  ['受注から配送まで', '受注から配送まで.pdf'],
  ['C# & 100% cloud', 'C# & 100% cloud.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['As-is: CRM\\ERP?', 'As-is CRM ERP.pdf'],
  ['[Draft] Target^2', '(Draft) Target 2.pdf'],
  ['Two\r\nlines', 'Two lines.pdf'],
  ['.hidden...', 'hidden.pdf'],
  ['nul', 'nul_.pdf'],
  ['COM1.backup', 'COM1_.backup.pdf'],
  ['Console', 'Console.pdf'],
  ['view\u202efdp', 'viewfdp.pdf'],
  ['Cafe\u0301', 'Caf\u00e9.pdf'],
  [' /?. ', 'View.pdf'],
])('names the file of %j %j', (name, expectedFileName) => {
  expect(createFileName(name, 'View', 'pdf')).toBe(expectedFileName);
});

test('truncates a long name between characters', () => {
  expect(createFileName('😀'.repeat(100), 'View', 'png')).toBe(`${'😀'.repeat(50)}.png`);
});

test('returns one visible path segment of at most 255 bytes for any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const fileName = createFileName(name, 'View', 'png');
      expect(fileName).toMatch(/^[^. ][^/\\:*?"<>|[\]^\p{Cc}]*\.png$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
