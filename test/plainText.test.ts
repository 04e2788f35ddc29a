import { join } from 'node:path';
import { expect, it } from 'vitest';

import { plainText } from '../src/model/words';
import { callOnHermes, hasHermes } from './support/hermes';

const characters = Array.from({ length: 0x3000 }, (_, code) => String.fromCharCode(code));
const TEXT = `${characters.join('x')}👩‍🔧`;
const PLAIN = TEXT.replace(/\p{Bidi_Control}/gu, '').replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ');

it('plain text loses exactly Unicode’s control, break and direction characters', () => {
  expect(plainText(TEXT)).toBe(PLAIN);
});

it.runIf(hasHermes)('and so it does on Hermes', () => {
  expect(callOnHermes(join(__dirname, '../src/model/words.ts'), 'plainText', TEXT)).toBe(PLAIN);
});
