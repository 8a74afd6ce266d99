import {parseConfig} from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/wheeltrack',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'sign-in@example.com',
  PORT: '3000',
};

it('leaves the optional variables unset', () => {
  expect(parseConfig(ENVIRONMENT)).toEqual({
    ...ENVIRONMENT,
    PORT: 3000,
  });
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; PORT is not set',
  );
});

it.each([
  ['SMTP_URL', 'smtp.example.com'],
  ['DATABASE_URL', 'wheeltrack'],
  ['MAIL_FROM', 'Wheeltrack'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY_HOPS', 'true'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({...ENVIRONMENT, [name]: value})).toThrow(
    `${name} must be`,
  );
});
