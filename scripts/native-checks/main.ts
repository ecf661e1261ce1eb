import { test } from 'node:test';

import { checkAutolinking } from './autolinking';
import { checkContract } from './contract';
import { checkPrebuild } from './prebuild';
import { checkSyntax } from './syntax';

// node:test runs these in order and sets the exit code.
void test('Swift and Kotlin syntax', checkSyntax);
void test('names shared by native code and TypeScript', checkContract);
void test('Android autolinking', checkAutolinking);
void test('generated native projects', checkPrebuild);
