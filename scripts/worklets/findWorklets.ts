import {transformSync, traverse, types} from '@babel/core';
import type ts from 'typescript';

import {
  isFunctionWithBody,
  listDescendants,
  type FunctionWithBody,
} from './syntax';

/** Matches every file that can hold a worklet. */
const WORKLET_SOURCE = /worklet|react-native-(reanimated|gesture-handler)/;

/** The plugin wraps an arrow function's expression in a new block, which has no offset. */
function getBodyOffset({body}: types.FunctionExpression): number {
  const {loc} = body.loc
    ? body
    : (body.body[0] as types.ReturnStatement).argument!;
  return loc!.start.index;
}

/** Returns an offset into the body of each function that the worklets plugin transforms. */
function listWorkletOffsets({fileName, text}: ts.SourceFile): number[] {
  const {ast} = transformSync(text, {
    filename: fileName,
    configFile: false,
    parserOpts: {
      plugins: fileName.endsWith('.tsx')
        ? ['typescript', 'jsx']
        : ['typescript'],
    },
    plugins: ['react-native-worklets/plugin'],
    ast: true,
    code: false,
  })!;
  const offsets: number[] = [];
  // A worklet compiles to `const name = function () {...}; name.__workletHash = ...`.
  traverse(ast!, {
    MemberExpression({node: {object, property}, scope}) {
      if (
        types.isIdentifier(object) &&
        types.isIdentifier(property, {name: '__workletHash'})
      ) {
        const {init} = scope.getBinding(object.name)!.path
          .node as types.VariableDeclarator;
        offsets.push(getBodyOffset(init as types.FunctionExpression));
      }
    },
  });
  return offsets;
}

/** Finds the functions with a 'worklet' directive, and the callbacks that the plugin converts without one. */
export function findWorklets(sourceFile: ts.SourceFile): FunctionWithBody[] {
  if (!WORKLET_SOURCE.test(sourceFile.text)) {
    return [];
  }
  const functions = listDescendants(sourceFile).filter(isFunctionWithBody);
  // The last function that contains an offset is the innermost.
  return listWorkletOffsets(sourceFile).map(offset =>
    functions.findLast(
      ({body}) => body.getStart() <= offset && offset < body.getEnd(),
    )!,
  );
}
