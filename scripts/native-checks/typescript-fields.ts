import assert from 'node:assert/strict';
import path from 'node:path';

import ts from 'typescript';

import { PROJECT_DIRECTORY } from '../run-expo';

/** The type of each field as TypeScript prints it, such as `WidgetState | null`, by field name. */
export type FieldTypes = Record<string, string>;

/** Returns a lookup function for the interfaces that `filePaths` declare. It includes inherited fields. */
export function loadInterfaces(filePaths: string[]): (interfaceName: string) => FieldTypes {
  const rootNames = filePaths.map((filePath) => path.join(PROJECT_DIRECTORY, filePath));
  const program = ts.createProgram(rootNames, { strict: true, noResolve: true, types: [] });
  const checker = program.getTypeChecker();
  const declarations = rootNames.flatMap(
    (rootName) =>
      program.getSourceFile(rootName)?.statements.filter(ts.isInterfaceDeclaration) ?? [],
  );
  return (interfaceName) => {
    const declaration = declarations.find(({ name }) => name.text === interfaceName);
    assert.ok(declaration, `no TypeScript interface is named ${interfaceName}`);
    const fields = checker.getTypeAtLocation(declaration).getProperties();
    return Object.fromEntries(
      fields.map((field) => [field.name, checker.typeToString(checker.getTypeOfSymbol(field))]),
    );
  };
}
