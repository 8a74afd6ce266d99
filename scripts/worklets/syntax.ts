import ts from 'typescript';

export type FunctionWithBody = ts.FunctionLikeDeclaration & {body: ts.Node};

export function isFunctionWithBody(node: ts.Node): node is FunctionWithBody {
  return ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;
}

/** Lists the descendants of `root`, without type annotations. */
export function listDescendants(root: ts.Node): ts.Node[] {
  const descendants: ts.Node[] = [];
  function visitNode(node: ts.Node): void {
    if (!ts.isTypeNode(node)) {
      descendants.push(node);
      node.forEachChild(visitNode);
    }
  }
  root.forEachChild(visitNode);
  return descendants;
}

/** Returns undefined for a node at the top level of its file. */
export function findEnclosingFunction(node: ts.Node): ts.Node | undefined {
  return ts.findAncestor(node.parent, isFunctionWithBody);
}

export function isLibraryNode(node: ts.Node): boolean {
  return node.getSourceFile().fileName.includes('/node_modules/');
}
