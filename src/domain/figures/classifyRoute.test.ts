import {classifyRoute} from './classifyRoute';

it.each(['CM', 'KAF', 'MBF'])('classifies %s as track', letters => {
  expect(classifyRoute([...letters], 'large')).toEqual({kind: 'track'});
});

it.each(['AX', 'KXM', 'EXB', 'KF'])('classifies %s as a line', letters => {
  expect(classifyRoute([...letters], 'large')).toEqual({kind: 'line'});
});

it.each(['X', 'AA', 'KXH', 'KEK'])('gives %s no figure', letters => {
  expect(classifyRoute([...letters], 'large')).toBeUndefined();
});
