import ts from 'typescript';
import type { Bundle, BundledModule } from './release.types';

/** Returns the npm package that contains `modulePath`, or null for the project's own code. */
export function getPackageName(modulePath: string): string | null {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(modulePath)?.[1] ?? null;
}

/** Returns the project's own files, without packages and without Metro's virtual modules. */
export function getOwnModules(bundle: Bundle): BundledModule[] {
  return bundle.modules.filter(
    ({ path }) => getPackageName(path) === null && /^[^\0]+\.([cm]?[jt]sx?|json)$/.test(path),
  );
}

/** Returns the string literals and identifiers of `module`. Comments are not part of a release. */
export function getTokens(module: BundledModule): { strings: string[]; identifiers: string[] } {
  const strings = new Set<string>();
  const identifiers = new Set<string>();
  function visitNode(node: ts.Node): void {
    if (ts.isIdentifier(node)) identifiers.add(node.text);
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      strings.add(node.text);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(module.path, module.source, ts.ScriptTarget.Latest));
  return { strings: [...strings], identifiers: [...identifiers] };
}
