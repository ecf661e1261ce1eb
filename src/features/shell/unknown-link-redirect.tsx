import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useRuntime } from '../runtime/runtime-context';
import { useObservable } from '../runtime/use-observable';

export function UnknownLinkRedirect(): ReactElement {
  const session = useObservable(useRuntime().activeSession);
  return <Redirect href={session === null ? '/setup' : '/'} />;
}
