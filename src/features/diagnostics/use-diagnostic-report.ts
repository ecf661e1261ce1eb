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

const COMPLETENESS: Record<ReceiverCondition, number> = {
  unreachable: 0,
  http: 1,
  standby: 2,
  on: 3,
};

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

function isOutdated(report: DiagnosticReport | null, condition: ReceiverCondition | null): boolean {
  if (condition === null) return false;
  return report === null || COMPLETENESS[condition] > COMPLETENESS[report.condition];
}

/** Creates a report, and a new one whenever the receiver's condition allows a fuller one. */
export function useDiagnosticReport(): ReportState {
  const runtime = useRuntime();
  const services = useServices();
  const session = useSession();
  const condition = useClientState(getSettledCondition);
  const [report, setReport] = useState<DiagnosticReport | null>(null);
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (!isOutdated(report, condition)) return;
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
  return { report: isOutdated(report, condition) ? null : report, progress };
}
