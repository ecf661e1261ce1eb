import { useEffect, useState } from 'react';

import type { CoreServices } from '../../domain/services';
import { useServices } from '../runtime/runtime-context';

export type NetworkProblem = 'noWifi' | 'permissionDenied';

export async function findNetworkProblem({
  networkStatus,
  discovery,
}: CoreServices): Promise<NetworkProblem | null> {
  if (!(await networkStatus.getNetworkInfo()).isOnWifi) return 'noWifi';
  return (await discovery.checkPermission()) === 'denied' ? 'permissionDenied' : null;
}

/** Why the phone cannot reach its local network. Checked while mounted, and on each change. */
export function useNetworkProblem(): NetworkProblem | null {
  const services = useServices();
  const [problem, setProblem] = useState<NetworkProblem | null>(null);
  useEffect(() => {
    let latestCheckId = 0;
    const checkNetwork = (): void => {
      if (!services.isForeground.getState()) return;
      const checkId = ++latestCheckId;
      void findNetworkProblem(services).then((foundProblem) => {
        if (checkId === latestCheckId) setProblem(foundProblem);
      });
    };
    checkNetwork();
    const subscriptions = [
      services.networkStatus.subscribe(checkNetwork),
      services.isForeground.subscribe(checkNetwork),
    ];
    return () => {
      latestCheckId += 1;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [services]);
  return problem;
}
