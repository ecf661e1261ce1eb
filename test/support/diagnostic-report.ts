import { createDiagnosticReport } from '../../src/actions/diagnostics/diagnostic-report';
import { type createConnectedRuntime, settlePromise } from './connected-runtime';

type Context = Awaited<ReturnType<typeof createConnectedRuntime>>;

/** Creates a report of the connected receiver while the fake timers advance. */
export function createReport({ runtime, standIns, session }: Context, options = {}) {
  const sources = { runtime, services: standIns.services, session };
  return settlePromise(createDiagnosticReport(sources, options));
}
