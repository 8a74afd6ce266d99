import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {createProgram} from './createProgram';
import {findWorkletProblems} from './findWorkletProblems';

// The project applies React Compiler only inside src.
jest.mock('../../babel.config.js', () => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [['babel-plugin-react-compiler', {sources: ['compiled.tsx']}]],
}));

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'wheeltrack-worklets-'));
  fs.symlinkSync(
    path.resolve(__dirname, '../../node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
});
afterEach(() => fs.rmSync(directory, {recursive: true}));

function writeSource(source, fileName) {
  const filePath = path.join(directory, fileName);
  fs.writeFileSync(filePath, source);
  return filePath;
}

function findProblems(source, fileName = 'main.tsx') {
  const program = createProgram([writeSource(source.trim(), fileName)]);
  return findWorkletProblems(program).problems.map(problem =>
    path.basename(problem),
  );
}

describe('a call from a worklet', () => {
  it('is accepted to a worklet, a nested function and a built-in', () => {
    const problems = findProblems(`
      function double(x: number) { 'worklet'; return 2 * x; }
      export function run() { 'worklet'; return [1].map(x => Math.abs(double(x))); }`);

    expect(problems).toEqual([]);
  });

  it('is reported to a plain function of another file', () => {
    writeSource(
      'export function double(x: number) { return 2 * x; }',
      'math.ts',
    );

    const problems = findProblems(`
      import {double} from './math';
      export function run() { 'worklet'; return double(1); }`);

    expect(problems).toEqual([
      'main.tsx:2: a worklet calls double, which is not a worklet',
    ]);
  });

  it('is reported to a plain function that is passed to map', () => {
    const problems = findProblems(`
      const double = (x: number) => 2 * x;
      export function run() { 'worklet'; return [1].map(double); }`);

    expect(problems).toEqual([expect.stringContaining('calls double')]);
  });

  it('is reported from a callback that the plugin converts without a directive', () => {
    const problems = findProblems(`
      import {useAnimatedStyle} from 'react-native-reanimated';
      const getOpacity = () => 1;
      export const useFade = () => useAnimatedStyle(() => ({opacity: getOpacity()}));`);

    expect(problems).toEqual([expect.stringContaining('calls getOpacity')]);
  });

  it('is reported to a state setter', () => {
    const problems = findProblems(`
      import {useState} from 'react';
      export function useReset() {
        const [, setCount] = useState(1);
        return () => { 'worklet'; setCount(0); };
      }`);

    expect(problems).toEqual([expect.stringContaining('calls setCount')]);
  });

  it('is accepted to a plain function through scheduleOnRN', () => {
    const problems = findProblems(`
      import {scheduleOnRN} from 'react-native-worklets';
      function save() {}
      export function run() { 'worklet'; scheduleOnRN(save); }`);

    expect(problems).toEqual([]);
  });

  it('is reported only to the plain method of an interface', () => {
    const problems = findProblems(`
      interface Tracker { start(): void; end(): void }
      function start() { 'worklet'; }
      function end() {}
      export const tracker: Tracker = {start, end};
      export function run(given: Tracker) { 'worklet'; given.start(); given.end(); }`);

    expect(problems).toEqual([expect.stringContaining('calls given.end')]);
  });

  it('is reported only to the prop that receives a plain function', () => {
    const problems = findProblems(`
      function Line({getX, getY}: {getX(): number; getY(): number}) {
        const getSum = () => { 'worklet'; return getX() + getY(); };
        return null;
      }
      export const line = <Line getX={() => { 'worklet'; return 1; }} getY={() => 2} />;`);

    expect(problems).toEqual([expect.stringContaining('calls getY')]);
  });
});

it('reports a worklet that is declared after its caller', () => {
  const problems = findProblems(`
    export function run() { 'worklet'; return double(1); }
    function double(x: number) { 'worklet'; return 2 * x; }`);

  expect(problems).toEqual([
    'main.tsx:1: a worklet captures double before its declaration',
  ]);
});

it('reports a worklet in a file that React Compiler compiles', () => {
  const source = `
    import {useTapGesture} from 'react-native-gesture-handler';
    export function useTap() { return useTapGesture({onActivate: () => {}}); }`;

  expect(findProblems(source, 'compiled.tsx')).toEqual([
    expect.stringContaining('React Compiler'),
  ]);
});
