import { logFailure } from './log-failure';
import { createNativeCountdown } from './native-countdown';
import type { RequestHandler, SystemIntegration, WidgetPlatform } from './system-integration';

export interface IosSystemIntegration extends SystemIntegration {
  addListener: (eventName: 'onRequest', listener: () => void) => unknown;
  /** Ends the intent that submitted the request; the system may then suspend the app. */
  completeRequest: (id: string, isSuccess: boolean, message: string) => Promise<void>;
}

async function executeRequests(
  nativeModule: IosSystemIntegration,
  handleRequest: RequestHandler,
): Promise<void> {
  const requests = await nativeModule.claimRequests();
  await Promise.all(
    requests.map(async ({ id, requestJson }) => {
      const { isSuccess, message } = await handleRequest(requestJson);
      await nativeModule.completeRequest(id, isSuccess, message);
    }),
  );
}

export function createIosWidgets(nativeModule: IosSystemIntegration): WidgetPlatform {
  return {
    widgets: {
      publishSnapshot: (snapshot) =>
        logFailure('publishSnapshot', nativeModule.saveSnapshot(JSON.stringify(snapshot))),
    },
    countdown: createNativeCountdown(nativeModule),
    registerRequestHandler: (handleRequest) => {
      const startRequests = (): void => {
        void logFailure('executeRequests', executeRequests(nativeModule, handleRequest));
      };
      nativeModule.addListener('onRequest', startRequests);
      // The request that launched the app was submitted before any listener existed.
      startRequests();
    },
  };
}
