import { AppRegistry, ToastAndroid } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { ActionResult } from '../../domain/action';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import { addPermissionRequest } from './android-countdown';
import { logFailure } from './log-failure';
import { createNativeCountdown } from './native-countdown';
import type { RequestHandler, SystemIntegration, WidgetPlatform } from './system-integration';

export interface AndroidSystemIntegration extends SystemIntegration {
  loadSnapshot: () => Promise<string | null>;
}

/** By the widget's name in app.json. The snapshot is null before the first one is published. */
export type AndroidWidgetRenderers = Record<
  string,
  (
    snapshot: WidgetSnapshot | null,
    size: Pick<WidgetInfo, 'width' | 'height'>,
  ) => WidgetRepresentation
>;

/** The task that ActionTaskService.kt starts. */
const REQUEST_TASK_NAME = 'ExecuteRequests';
/** The task that BackgroundTimeService.kt starts. */
const BACKGROUND_TIME_TASK_NAME = 'KeepTimersRunning';

function showToast({ message }: ActionResult): void {
  ToastAndroid.show(message, ToastAndroid.LONG);
}

export function createAndroidWidgets(
  nativeModule: AndroidSystemIntegration,
  renderers: AndroidWidgetRenderers,
): WidgetPlatform {
  const drawWidgets = async (snapshot: WidgetSnapshot | null): Promise<void> => {
    await Promise.all(
      Object.entries(renderers).map(([widgetName, renderWidget]) =>
        requestWidgetUpdate({ widgetName, renderWidget: (size) => renderWidget(snapshot, size) }),
      ),
    );
  };

  const publishSnapshot = async (snapshot: WidgetSnapshot): Promise<void> => {
    await nativeModule.saveSnapshot(JSON.stringify(snapshot));
    await drawWidgets(snapshot);
  };

  const drawSavedSnapshot = async (): Promise<void> => {
    const snapshotJson = await nativeModule.loadSnapshot();
    await drawWidgets(snapshotJson === null ? null : (JSON.parse(snapshotJson) as WidgetSnapshot));
  };

  // In the background, timers run only during a headless task, so each task awaits all its work.
  const registerRequestHandler = (handleRequest: RequestHandler): void => {
    const executeRequests = async (): Promise<ActionResult[]> => {
      const requests = await nativeModule.claimRequests();
      return Promise.all(requests.map(({ requestJson }) => handleRequest(requestJson)));
    };
    // A launcher shortcut has no display of its own, and a tile has none before Android 10.
    AppRegistry.registerHeadlessTask(REQUEST_TASK_NAME, () => async () => {
      (await executeRequests()).forEach(showToast);
    });
    // The promise never settles: the service's timeout ends the task.
    AppRegistry.registerHeadlessTask(BACKGROUND_TIME_TASK_NAME, () => () => new Promise(() => {}));
    registerWidgetTaskHandler(async ({ widgetAction }) => {
      if (widgetAction !== 'WIDGET_CLICK') return drawSavedSnapshot();
      // No snapshot reports an unreadable store, and a small widget truncates a long message.
      (await executeRequests()).filter((result) => !result.isSuccess).forEach(showToast);
    });
  };

  return {
    widgets: {
      publishSnapshot: (snapshot) => logFailure('publishSnapshot', publishSnapshot(snapshot)),
    },
    countdown: addPermissionRequest(createNativeCountdown(nativeModule)),
    registerRequestHandler,
  };
}
