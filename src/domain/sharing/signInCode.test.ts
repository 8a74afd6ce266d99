import {parseSignInCode} from './signInCode';

it.each([
  '012345',
  ' 012 345\n',
  '012-345',
  '012345.',
  '012345 is your Wheeltrack sign-in code',
  '01 – 23 – 45',
  '０１２３４５',
  '\u202a012345\u202c',
])('reads the sign-in code %j', text => {
  expect(parseSignInCode(text)).toBe('012345');
});

it.each(['', '12345', '1234567', '12345a', '123.45'])(
  'finds no sign-in code in %j',
  text => {
    expect(parseSignInCode(text)).toBeUndefined();
  },
);
