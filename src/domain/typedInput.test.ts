import {normalizeTypedText} from './typedInput';

it('converts full-width characters in a text of 1000 characters', () => {
  expect(normalizeTypedText('Ａ'.repeat(1000))).toBe('A'.repeat(1000));
});

it('does not reorder the combining marks of a longer text', () => {
  const text = '\u0301'.repeat(501) + '\u0316'.repeat(500);

  expect(normalizeTypedText(text)).toBe(text);
});
