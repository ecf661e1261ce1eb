import { useEffect, useState } from 'react';

import { type ConnectionTarget, testConnection } from '../../actions/connection-test';
import type { Runtime } from '../../actions/runtime';
import type { Input } from '../../domain/inputs';
import type { Receiver } from '../../domain/receiver';
import type { CoreServices } from '../../domain/services';
import type { TransportKind } from '../../receiver/transport';
import { findSameReceiver } from '../../storage/receivers';
import { findNetworkProblem, type NetworkProblem } from '../connection/use-network-problem';
import { useRuntime, useServices } from '../runtime/runtime-context';
import { useObservable } from '../runtime/use-observable';

export type FailureCause = 'unreachable' | 'busy' | NetworkProblem;

export interface PassedTest {
  status: 'passed';
  receiver: Receiver;
  inputs: Input[];
  transport: TransportKind;
  /** Null when the result describes the app's open connection. */
  replyMs: number | null;
  /** The same receiver's stored name; null for a receiver that is not stored. */
  storedName: string | null;
}

export interface TestRequest {
  target: ConnectionTarget;
  /** False for a discovered host, whose reply shows that the permission is granted. */
  shouldCheckPermission: boolean;
}

type TestResult = PassedTest | { status: 'failed'; cause: FailureCause };
type TestState = { status: 'idle' } | { status: 'running'; request: TestRequest } | TestResult;

/** A receiver accepts one client, so a test would report the app's own socket as another app. */
function describeOpenConnection(runtime: Runtime, host: string): PassedTest | null {
  const session = runtime.activeSession.getState();
  if (session === null || !session.client.isConnected()) return null;
  const receiver = session.record.getReceiver();
  if (receiver.mode === 'demo' || receiver.host !== host) return null;
  const { transport } = session.client.getState().connection;
  const inputs = session.record.listInputs();
  return {
    status: 'passed',
    receiver,
    inputs,
    transport,
    replyMs: null,
    storedName: receiver.name,
  };
}

/** Resolves with null if `signal` aborts before the connection opens. */
async function runTest(
  services: CoreServices,
  runtime: Runtime,
  { target, shouldCheckPermission }: TestRequest,
  signal: AbortSignal,
): Promise<TestResult | null> {
  // The check can show the system prompt, so it ends before the test's timeout starts.
  if (shouldCheckPermission && (await services.discovery.checkPermission()) === 'denied') {
    return { status: 'failed', cause: 'permissionDenied' };
  }
  if (signal.aborted) return null;
  const openConnection = describeOpenConnection(runtime, target.host);
  if (openConnection !== null) return openConnection;

  const result = await testConnection(services, target, signal);
  if (result.status === 'passed') {
    const storedReceiver = findSameReceiver(runtime.store, result.receiver);
    return { ...result, storedName: storedReceiver?.name ?? null };
  }
  const isCauseUnknown = result.status === 'unreachable' && !signal.aborted;
  const networkProblem = isCauseUnknown ? await findNetworkProblem(services) : null;
  return { status: 'failed', cause: networkProblem ?? result.status };
}

interface ConnectionTest {
  test: TestState;
  startTest: (request: TestRequest) => void;
  resetTest: () => void;
}

/** A running test is aborted on unmount and in the background, and restarts in the foreground. */
export function useConnectionTest(initialRequest?: TestRequest): ConnectionTest {
  const services = useServices();
  const runtime = useRuntime();
  const isForeground = useObservable(services.isForeground);
  const [test, setTest] = useState<TestState>(
    initialRequest ? { status: 'running', request: initialRequest } : { status: 'idle' },
  );
  useEffect(() => {
    if (test.status !== 'running' || !isForeground) return;
    const abortController = new AbortController();
    void runTest(services, runtime, test.request, abortController.signal).then((result) => {
      if (result !== null && !abortController.signal.aborted) setTest(result);
    });
    return () => abortController.abort();
  }, [services, runtime, test, isForeground]);
  return {
    test,
    startTest: (request) => setTest({ status: 'running', request }),
    resetTest: () => setTest({ status: 'idle' }),
  };
}
