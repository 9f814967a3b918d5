import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

// The parser checks no types, and it misreads `#if` blocks and the `()` literal.
registerDynamicLanguage({ swift });

const SWIFT_PATHS = ['modules', 'targets'].flatMap((directory) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join(directory, name)),
);

/** The parser represents a missing token as a leaf of zero width. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

function findErrorLineNumbers(source: string) {
  return findErrorNodes(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

test.each([
  ['an unexpected token', 'let count = = 1'],
  ['a missing token', 'func getCount(in: [Int) {}'],
])('the parser reports %s', (_name, source) => {
  expect(findErrorLineNumbers(source)).toEqual([1]);
});

test.each(SWIFT_PATHS)('%s has no syntax error', (swiftPath) => {
  expect(findErrorLineNumbers(readFileSync(swiftPath, 'utf8'))).toEqual([]);
});
