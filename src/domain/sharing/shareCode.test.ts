import {
  buildShareLink,
  generateShareCode,
  parseShareCode,
  SHARE_CODE_ALPHABET,
} from './shareCode';

describe('parseShareCode', () => {
  it.each([
    'K7M2QX',
    'k7m2qx',
    ' K7M 2QX\n',
    'k7m-2qx',
    'K7M2QX,',
    'K7M – 2QX',
    'K7M\u00a02QX',
    '\u200eK7M2QX\u200b',
    'Ｋ７Ｍ２ＱＸ',
  ])('reads the typed code %j', text => {
    expect(parseShareCode(text)).toBe('K7M2QX');
  });

  it.each([
    'wheeltrack://import/K7M2QX',
    ' Wheeltrack://import/k7m-2qx/ ',
    'wheeltrack://import/K7M2QX?source=mail',
    '<wheeltrack://import/K7M2QX>.',
  ])('reads the pasted link %j', text => {
    expect(parseShareCode(text)).toBe('K7M2QX');
  });

  it('reads the link in a pasted share message', () => {
    const message =
      'I have shared "SUMMER 2" with you.\nTap Import and enter K7M 2QX, or open wheeltrack://import/K7M2QX\nSee you!';

    expect(parseShareCode(message)).toBe('K7M2QX');
  });

  it.each([
    '',
    'K7M2Q',
    'K7M2QXA',
    'K7M2Q0',
    'K7M2QI',
    'K7M2Q\0',
    'wheeltrack://import/',
    'wheeltrack://import/K7M2QXA',
    'https://example.com/K7M2QX',
  ])('finds no code in %j', text => {
    expect(parseShareCode(text)).toBeUndefined();
  });
});

it('builds the link that the QR code holds', () => {
  expect(buildShareLink('K7M2QX')).toBe('wheeltrack://import/K7M2QX');
});

it('omits 0, O, 1 and I from the alphabet', () => {
  expect(SHARE_CODE_ALPHABET).not.toMatch(/[0O1I]/);
});

describe('generateShareCode', () => {
  it('draws each of 6 characters separately', () => {
    let index = 0;

    expect(generateShareCode(() => index++)).toBe('ABCDEF');
  });

  it('reaches the last character of the alphabet', () => {
    expect(generateShareCode(exclusiveMax => exclusiveMax - 1)).toBe('999999');
  });
});
