import { type Context, createContext, type ReactElement, type ReactNode, use } from 'react';

import type { Runtime } from '../../actions/runtime';
import type { ReceiverSession } from '../../actions/session/receiver-session';
import type { Services } from '../../domain/services';

const ServicesContext = createContext<Services | null>(null);
const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<ReceiverSession | null>(null);

interface RuntimeProviderProps {
  services: Services;
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({
  services,
  runtime,
  children,
}: RuntimeProviderProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    </ServicesContext>
  );
}

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

/** The active receiver's session. Available on every route in `app/(receiver)/`. */
export function useSession(): ReceiverSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
