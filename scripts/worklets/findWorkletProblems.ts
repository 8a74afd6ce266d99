import path from 'node:path';

import {transformSync} from '@babel/core';
import ts from 'typescript';

import {CallResolver} from './CallResolver';
import {findWorklets} from './findWorklets';
import {
  findEnclosingFunction,
  isLibraryNode,
  listDescendants,
  type FunctionWithBody,
} from './syntax';

/** The declarations of the ECMAScript built-ins, and of the packages that run on the UI thread. */
const UI_RUNTIME_DECLARATIONS =
  /\/node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler))\//;

/** The globals of React Native that the UI runtime also defines. */
const UI_RUNTIME_GLOBAL =
  /^(console\.\w+|performance\.now|(request|cancel)AnimationFrame|(set|clear)(Timeout|Interval))$/;

interface Analysis {
  checker: ts.TypeChecker;
  callResolver: CallResolver;
  worklets: Set<ts.Node>;
}

interface WorkletReport {
  workletCount: number;
  /** Each starts with a file path and a line number. */
  problems: string[];
}

function formatProblem(node: ts.Node, message: string): string {
  const sourceFile = node.getSourceFile();
  const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative('.', sourceFile.fileName)}:${line + 1}: ${message}`;
}

/** A function that is nested in a worklet is compiled as part of it. */
function canRunOnUiThread(declaration: ts.Node, {worklets}: Analysis): boolean {
  return (
    UI_RUNTIME_DECLARATIONS.test(declaration.getSourceFile().fileName) ||
    ts.findAncestor(declaration, node => worklets.has(node)) !== undefined
  );
}

/** Includes the arguments of a library function, which may call them, as in `points.map(roundPoint)`. */
function listCalledExpressions(
  call: ts.CallExpression,
  {callResolver}: Analysis,
): ts.Expression[] {
  const callsArguments =
    call.expression.getText() !== 'scheduleOnRN' &&
    callResolver.resolveFunctions(call.expression).some(isLibraryNode);
  return callsArguments
    ? [call.expression, ...call.arguments]
    : [call.expression];
}

function findPlainCalls(
  worklet: FunctionWithBody,
  analysis: Analysis,
): string[] {
  return listDescendants(worklet.body)
    .filter(ts.isCallExpression)
    .flatMap(call => listCalledExpressions(call, analysis))
    .filter(callee => !UI_RUNTIME_GLOBAL.test(callee.getText()))
    .filter(callee =>
      analysis.callResolver
        .resolveFunctions(callee)
        .some(declaration => !canRunOnUiThread(declaration, analysis)),
    )
    .map(callee =>
      formatProblem(
        callee,
        `a worklet calls ${callee.getText()}, which is not a worklet`,
      ),
    );
}

/** A worklet copies the values that it uses where it is declared, and is not hoisted. */
function findEarlyCaptures(
  worklet: FunctionWithBody,
  {checker, worklets}: Analysis,
): string[] {
  function isInitializedLater(declaration: ts.Declaration): boolean {
    const isHoisted =
      ts.isFunctionDeclaration(declaration) && !worklets.has(declaration);
    return (
      !isHoisted &&
      declaration.getSourceFile() === worklet.getSourceFile() &&
      findEnclosingFunction(declaration) === findEnclosingFunction(worklet) &&
      declaration.getStart() > worklet.getEnd()
    );
  }

  return listDescendants(worklet.body)
    .filter(ts.isIdentifier)
    .filter(identifier => {
      const declaration = findBindingDeclaration(identifier, checker);
      return declaration !== undefined && isInitializedLater(declaration);
    })
    .map(identifier =>
      formatProblem(
        identifier,
        `a worklet captures ${identifier.text} before its declaration`,
      ),
    );
}

/** Returns undefined for a property name. */
function findBindingDeclaration(
  identifier: ts.Identifier,
  checker: ts.TypeChecker,
): ts.Declaration | undefined {
  const symbol =
    checker.getShorthandAssignmentValueSymbol(identifier.parent) ??
    checker.getSymbolAtLocation(identifier);
  return symbol?.declarations?.find(
    declaration =>
      ts.isVariableDeclaration(declaration) ||
      ts.isBindingElement(declaration) ||
      ts.isFunctionDeclaration(declaration),
  );
}

function usesReactCompiler({fileName, text}: ts.SourceFile): boolean {
  return transformSync(text, {filename: fileName})!.code!.includes(
    'react/compiler-runtime',
  );
}

/** Finds the faults in worklets that crash on a phone, and not in Jest or the preview. */
export function findWorkletProblems(program: ts.Program): WorkletReport {
  const checker = program.getTypeChecker();
  const sourceFiles = program
    .getSourceFiles()
    .filter(file => !isLibraryNode(file) && /\.tsx?$/.test(file.fileName));
  const worklets = sourceFiles.flatMap(findWorklets);
  const analysis = {
    checker,
    callResolver: new CallResolver(checker, sourceFiles),
    worklets: new Set(worklets),
  };
  const workletFiles = new Set(
    worklets.map(worklet => worklet.getSourceFile()),
  );

  const problems = [
    ...worklets.flatMap(worklet => findPlainCalls(worklet, analysis)),
    ...worklets.flatMap(worklet => findEarlyCaptures(worklet, analysis)),
    ...[...workletFiles]
      .filter(usesReactCompiler)
      .map(file =>
        formatProblem(
          file,
          "React Compiler compiles this file's worklets; give one of them the 'worklet' directive",
        ),
      ),
  ];
  // A nested worklet is also visited as part of its parent.
  return {
    workletCount: analysis.worklets.size,
    problems: [...new Set(problems)],
  };
}
