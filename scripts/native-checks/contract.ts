import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

import { stampRequest, WIDGET_REQUEST_LIFETIME_MS } from '../../src/domain/widget-request';
import { darkColors, lightColors, type ColorName } from '../../src/theme/colors';
import { parseRequest } from '../../src/widgets/parse-request';
import targetConfig from '../../targets/widgets/expo-target.config.json';
import { listCapturedNames, listCaptures, readNativeText, readProjectFile } from './native-sources';
import { loadInterfaces, type FieldTypes } from './typescript-fields';

const CONTRACT_FILES = [
  'src/domain/scene.ts',
  'src/domain/services.ts',
  'src/domain/widget-request.ts',
  'src/domain/widget-snapshot.ts',
  'src/platform/widgets/system-integration.ts',
  'src/platform/widgets/native-countdown.ts',
  'src/platform/widgets/ios-widgets.ts',
  'src/platform/widgets/android-widgets.ts',
];

/** Kotlin has no typed model, so the name of a `JSONObject` variable states its interface. */
const INTERFACE_BY_KOTLIN_VARIABLE: Record<string, string> = {
  snapshot: 'WidgetSnapshot',
  scene: 'WidgetScene',
  buttons: 'WidgetButtons',
  countdown: 'NativeCountdown',
  request: 'WidgetRequest',
  result: 'WidgetResult',
};

const JSON_TYPE_BY_KOTLIN_GETTER: Record<string, RegExp> = {
  getString: /^string$/,
  getLong: /^number$/,
  getJSONArray: /\[\]$/,
  getJSONObject: /^[A-Z]\w+$/,
  optJSONObject: /^[A-Z]\w+ \| null$/,
  isNull: / \| null$/,
  put: /./,
};

const SWIFT_PRIMITIVES: Record<string, string> = {
  String: 'string',
  Bool: 'boolean',
  Int: 'number',
  Double: 'number',
};

/** A JSON value for each Swift expression in an action literal of Intents.swift. */
const SAMPLE_BY_SWIFT_EXPRESSION: Record<string, string> = {
  'state == .on': 'true',
  'command == .mute': 'true',
  volume: '-30.5',
  minutes: '15',
  name: '"Apple TV"',
  'scene.id': '"movie"',
};

function convertSwiftType(swiftType: string): string {
  if (swiftType.endsWith('?')) return `${convertSwiftType(swiftType.slice(0, -1))} | null`;
  if (swiftType.startsWith('[')) return `${convertSwiftType(swiftType.slice(1, -1))}[]`;
  return SWIFT_PRIMITIVES[swiftType] ?? swiftType;
}

function parseSwiftFields(structBody: string): FieldTypes {
  const fields = listCaptures(structBody, /(?:let|var) (\w+): (\S+)/g);
  return Object.fromEntries(fields.map(([name, type]) => [name, convertSwiftType(type)]));
}

function widenStringLiterals(fields: FieldTypes): FieldTypes {
  return Object.fromEntries(
    Object.entries(fields).map(([name, type]) => [name, type.startsWith('"') ? 'string' : type]),
  );
}

function convertActionLiteral(literalBody: string): string {
  const members = listCaptures(literalBody, /("\w+"): ([^,]+)/g).map(([key, expression]) => {
    const value = expression.startsWith('"') ? expression : SAMPLE_BY_SWIFT_EXPRESSION[expression];
    assert.ok(value, `SAMPLE_BY_SWIFT_EXPRESSION has no entry for: ${expression}`);
    return `${key}:${value}`;
  });
  return `{${members.join(',')}}`;
}

export async function checkContract(context: TestContext): Promise<void> {
  const getFields = loadInterfaces(CONTRACT_FILES);
  const listFieldNames = (name: string): string[] => Object.keys(getFields(name)).sort();
  const swift = readNativeText('.swift');
  const kotlin = readNativeText('.kt');

  await context.test('each Codable struct has the fields and types of its interface', () => {
    for (const [name, body] of listCaptures(swift, /^struct (\w+): Codable.*\{([^}]+)\}/gm)) {
      assert.deepEqual(parseSwiftFields(body), widenStringLiterals(getFields(name)));
    }
  });

  await context.test('each JSON field that Kotlin uses exists with that type', () => {
    const accessPattern =
      /(\w+\.(?:get(?:String|Long|Int|Double|Boolean|JSON\w+)|opt\w*|isNull|put))\("(\w+)"/g;
    for (const [call, fieldName] of listCaptures(kotlin, accessPattern)) {
      const [variable = '', getter = ''] = call.split('.');
      const fieldType = getFields(INTERFACE_BY_KOTLIN_VARIABLE[variable] ?? variable)[fieldName];
      const typePattern = JSON_TYPE_BY_KOTLIN_GETTER[getter];
      assert.ok(fieldType && typePattern?.test(fieldType), `${call}("${fieldName}"): ${fieldType}`);
    }
  });

  await context.test('the executor accepts every action that a Shortcuts action builds', () => {
    const [templateKey] = listCapturedNames(swift, /let template: .* = \[("\w+"): action\]/g);
    for (const [literalBody] of listCaptures(swift, /\[("type": [^\]]+)\]/g)) {
      const templateJson = `{${templateKey}:${convertActionLiteral(literalBody)}}`;
      assert.ok('request' in parseRequest(stampRequest(templateJson, 'id')), templateJson);
    }
  });

  await context.test('both brokers stamp a request as stampRequest does', () => {
    const expectedKeys = Object.keys(JSON.parse(stampRequest('{}', 'id')) as object).sort();
    assert.deepEqual(listCapturedNames(swift, /request\["(\w+)"\] =/g), expectedKeys);
    assert.deepEqual(listCapturedNames(kotlin, /request\.put\("(\w+)"/g), expectedKeys);
    const lifetimes = [
      ...listCapturedNames(swift, /requestLifetimeMs: Double = ([\d_]+)/g),
      ...listCapturedNames(kotlin, /REQUEST_LIFETIME_MS = ([\d_]+)/g),
    ];
    for (const lifetime of lifetimes) {
      assert.equal(Number(lifetime.replaceAll('_', '')), WIDGET_REQUEST_LIFETIME_MS);
    }
  });

  await context.test('both brokers return the fields of ClaimedRequest', () => {
    const expected = [listFieldNames('ClaimedRequest')];
    assert.deepEqual(listCaptures(swift, /append\(\["(\w+)": \w+, "(\w+)": \w+\]\)/g), expected);
    assert.deepEqual(listCaptures(kotlin, /mapOf\("(\w+)" to \w+, "(\w+)" to [^,]+$/gm), expected);
  });

  await context.test('each native module has the functions of its interface', () => {
    const functionPattern = /AsyncFunction(?:<.*>)?\("(\w+)"\)/g;
    const iosNames = listFieldNames('IosSystemIntegration').filter(
      (name) => name !== 'addListener',
    );
    const androidNames = listFieldNames('AndroidSystemIntegration');
    assert.deepEqual(listCapturedNames(swift, functionPattern), iosNames);
    assert.deepEqual(listCapturedNames(kotlin, functionPattern), androidNames);
  });

  await context.test('TypeScript uses the event, task and extra names of native code', () => {
    const usages = [
      [
        swift,
        /(?:Events|sendEvent)\("(\w+)"\)/g,
        'platform/widgets/ios-widgets.ts',
        /addListener\('(\w+)'/g,
      ],
      [
        kotlin,
        /TASK_NAME = "(\w+)"/g,
        'platform/widgets/android-widgets.ts',
        /TASK_NAME = '(\w+)'/g,
      ],
      [
        kotlin,
        /EXTRA_REQUEST_JSON = "(\w+)"/g,
        'widgets/android/widget-parts.tsx',
        /clickActionData: \{ (\w+) \}/g,
      ],
      [
        swift + kotlin,
        /^ +Name\("(\w+)"\)/gm,
        'platform/widgets/widget-platform.ts',
        /MODULE_NAME = '(\w+)'/g,
      ],
    ] as const;
    for (const [nativeText, nativePattern, filePath, pattern] of usages) {
      const expected = listCapturedNames(readProjectFile(`src/${filePath}`), pattern);
      assert.deepEqual(listCapturedNames(nativeText, nativePattern), expected);
    }
  });

  await context.test('the widget extension has the colors of the theme', () => {
    const { $widgetBackground: background, $accent: accentText, ...others } = targetConfig.colors;
    for (const [name, color] of Object.entries({ background, accentText, ...others })) {
      assert.deepEqual(color, {
        light: lightColors[name as ColorName],
        dark: darkColors[name as ColorName],
      });
    }
  });
}
