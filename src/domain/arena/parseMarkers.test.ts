import {parseMarkers} from './parseMarkers';

it.each([
  ['no separators', 'KVXRM'],
  ['lower case', 'kvxrm'],
  ['hyphens', 'K-V-X-R-M'],
  ['en dashes and a trailing space', 'K – V – X – R – M '],
  ['em dashes and minus signs', 'K—V—X−R−M'],
  ['commas, semicolons and slashes', 'K, V; X/R / M'],
  ['the full stops that a double space inserts', 'K. V. X. R. M. '],
  ['an ellipsis', 'K…V X R M'],
  ['typed arrows', 'K->V --> X=>R>M'],
  ['arrow symbols', 'K→V ⇒ X ⟶ R ➔ M'],
  ['emoji arrows', 'K\u27a1\ufe0fV\u27a1\ufe0fXRM'],
  ['tabs, line breaks and no-break spaces', '\tK\nV\r\nX\u00a0R\u202fM'],
  ['invisible characters from a paste', '\u200eKV\u200bXRM\ufeff'],
  ['full-width characters', 'Ｋ、ｖ，Ｘ\u3000Ｒ－Ｍ。'],
])('reads K V X R M with %s', (_description, text) => {
  expect(parseMarkers(text)).toEqual(['K', 'V', 'X', 'R', 'M']);
});

it('reads both forms of the Turkish I as I', () => {
  expect(parseMarkers('İ ı')).toEqual(['I', 'I']);
});

it('keeps repeated markers in order', () => {
  expect(parseMarkers('a a x g x')).toEqual(['A', 'A', 'X', 'G', 'X']);
});

it('keeps each character that is not a marker whole', () => {
  expect(parseMarkers('A z 3 🐴')).toEqual(['A', 'Z', '3', '🐴']);
});

it('returns no markers for separators alone', () => {
  expect(parseMarkers(' - , ')).toEqual([]);
});
