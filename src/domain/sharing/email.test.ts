import {parseEmail} from './email';

it.each([
  ' driver@example.com\n',
  'Driver@Example.COM',
  'Driver <driver@example.com>',
  'mailto:driver@example.com',
  'driver＠example.com',
  '\u200bdriver@example.com',
])('normalises %j', text => {
  expect(parseEmail(text)).toBe('driver@example.com');
});

it.each([
  "o'neill@example.com",
  'first.last+tests@mail.example.org',
  'horse&carriage@example.com',
  'driver@example.xn--p1ai',
])('keeps %s unchanged', email => {
  expect(parseEmail(email)).toBe(email);
});

it.each([
  '',
  'driver',
  'driver@example',
  'driver@example..com',
  'first..last@example.com',
  'driver.@example.com',
  'dri ver@example.com',
  'driver,coach@example.com',
  'coach@example.com <driver@example.com>',
])('rejects %j', text => {
  expect(parseEmail(text)).toBeUndefined();
});

it('rejects an address over 254 characters', () => {
  expect(parseEmail('@example.com'.padStart(255, 'a'))).toBeUndefined();
});
