import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { Language, Parser, type Node } from 'web-tree-sitter';

import { listNativeSources } from './native-sources';

const GRAMMARS = [
  {
    extension: '.swift',
    wasmPath: require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
    invalidSamples: ['struct Sample {\n  let name: String\n', 'func run() { let = 1 }\n'],
  },
  {
    extension: '.kt',
    wasmPath: require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
    invalidSamples: ['class Sample {\n  val name: String = ""\n', 'fun run() { val = 1 }\n'],
  },
] as const;

function findInnermostError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

/** The one-based line of the first syntax error, or null. Types and names are not checked. */
function findErrorLine(parser: Parser, text: string): number | null {
  const tree = parser.parse(text);
  assert.ok(tree, 'parser.parse returned null');
  return tree.rootNode.hasError ? findInnermostError(tree.rootNode).startPosition.row + 1 : null;
}

export async function checkSyntax(context: TestContext): Promise<void> {
  await Parser.init();
  for (const { extension, wasmPath, invalidSamples } of GRAMMARS) {
    const parser = new Parser().setLanguage(await Language.load(wasmPath));

    await context.test(`the ${extension} grammar rejects invalid samples`, () => {
      for (const sample of invalidSamples) {
        assert.notEqual(findErrorLine(parser, sample), null, `no error in: ${sample}`);
      }
    });

    await context.test(`every ${extension} file parses`, () => {
      const errorLocations = listNativeSources(extension).flatMap(({ filePath, text }) => {
        const line = findErrorLine(parser, text);
        return line === null ? [] : [`${filePath}:${line}`];
      });
      assert.deepEqual(errorLocations, []);
    });
  }
}
