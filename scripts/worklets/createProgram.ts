import path from 'node:path';

import ts from 'typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Compiles `fileNames`, by default the app's source, with the app's tsconfig.json. */
export function createProgram(fileNames?: string[]): ts.Program {
  const project = ts.parseJsonSourceFileConfigFileContent(
    ts.readJsonConfigFile(
      path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
      ts.sys.readFile,
    ),
    ts.sys,
    PROJECT_DIRECTORY,
  );
  return ts.createProgram(fileNames ?? project.fileNames, project.options);
}
