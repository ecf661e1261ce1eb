import { useEffect, useState } from 'react';

import {
  createDiagnosticReport,
  type DiagnosticReport,
  getReceiverCondition,
  type ReceiverCondition,
} from '../../actions/diagnostics/diagnostic-report';
import type { ClientState } from '../../receiver/client-state';
import { useRuntime, useServices, useSession } from '../runtime/runtime-context';
import { useClientState } from '../runtime/use-client-state';

interface ReportState {
  /** Null while the receiver is being asked. */
  report: DiagnosticReport | null;
  /** From 0 to 1. */
  progress: number;
}

/** Null while connecting or turning on, and in the background, where sharing puts the app. */
function getSettledCondition(state: ClientState): ReceiverCondition | null {
  const { status } = state.connection;
  const isUnsettled = status === 'idle' || status === 'connecting' || state.isTurningOn;
  return isUnsettled ? null : getReceiverCondition(state);
}

/** Creates a report, and a new one whenever the receiver's condition no longer matches it. */
export function useDiagnosticReport(): ReportState {
  const runtime = useRuntime();
  const services = useServices();
  const session = useSession();
  const condition = useClientState(getSettledCondition);
  const [report, setReport] = useState<DiagnosticReport | null>(null);
  const [progress, setProgress] = useState(0);
  const isOutdated = condition !== null && condition !== report?.condition;
  useEffect(() => {
    if (condition === null || condition === report?.condition) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const options = { signal, onProgress: setProgress };
    void createDiagnosticReport({ runtime, services, session }, options).then((newReport) => {
      if (signal.aborted) return;
      setReport(newReport);
      setProgress(0);
    });
    return () => abortController.abort();
  }, [condition, report, runtime, services, session]);
  return { report: isOutdated ? null : report, progress };
}
