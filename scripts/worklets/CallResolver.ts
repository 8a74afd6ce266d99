import ts from 'typescript';

import {isFunctionWithBody, isLibraryNode, listDescendants} from './syntax';

type Signature = ts.SignatureDeclaration;

/** Finds the functions that an expression can refer to, also through props, parameters and interfaces. */
export class CallResolver {
  private readonly checker: ts.TypeChecker;
  /** For each function type, the signatures of the values that are passed or assigned to it. */
  private readonly sourcesByTarget = new Map<Signature, Signature[]>();

  constructor(checker: ts.TypeChecker, sourceFiles: ts.SourceFile[]) {
    this.checker = checker;
    for (const expression of sourceFiles
      .flatMap(listDescendants)
      .filter(ts.isExpression)) {
      const targetType = checker.getContextualType(expression);
      if (targetType) {
        this.recordAssignment(
          checker.getTypeAtLocation(expression),
          targetType,
        );
      }
    }
  }

  /**
   * Each result is a function of the app, a library's declaration, or a function type that nothing is
   * assigned to. The list is empty when `expression` is not a function.
   */
  resolveFunctions(expression: ts.Expression): Signature[] {
    const signatures = new Set(
      listSignatures(this.checker.getTypeAtLocation(expression)),
    );
    // Iteration also visits the entries that it adds.
    for (const signature of signatures) {
      this.sourcesByTarget
        .get(signature)
        ?.forEach(source => signatures.add(source));
    }
    return [...signatures].filter(
      signature => !this.sourcesByTarget.has(signature),
    );
  }

  private recordAssignment(sourceType: ts.Type, targetType: ts.Type): void {
    this.recordFunction(sourceType, targetType);
    for (const targetProperty of targetType
      .getNonNullableType()
      .getProperties()) {
      const sourceProperty = sourceType
        .getNonNullableType()
        .getProperty(targetProperty.name);
      if (sourceProperty && !targetProperty.declarations?.some(isLibraryNode)) {
        this.recordFunction(
          this.checker.getTypeOfSymbol(sourceProperty),
          this.checker.getTypeOfSymbol(targetProperty),
        );
      }
    }
  }

  private recordFunction(sourceType: ts.Type, targetType: ts.Type): void {
    for (const target of listSignatures(targetType).filter(isAppFunctionType)) {
      const sources = listSignatures(sourceType).filter(
        source => source !== target,
      );
      if (sources.length > 0) {
        const knownSources = this.sourcesByTarget.get(target) ?? [];
        this.sourcesByTarget.set(target, [...knownSources, ...sources]);
      }
    }
  }
}

function isAppFunctionType(signature: Signature): boolean {
  return !isLibraryNode(signature) && !isFunctionWithBody(signature);
}

function listSignatures(type: ts.Type): Signature[] {
  return (type.isUnion() ? type.types : [type])
    .flatMap(member => member.getCallSignatures())
    .map(signature => signature.getDeclaration());
}
