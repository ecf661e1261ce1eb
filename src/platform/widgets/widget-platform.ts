import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import {
  createAndroidWidgets,
  type AndroidSystemIntegration,
  type AndroidWidgetRenderers,
} from './android-widgets';
import { startBackgroundTimeRequests } from './background-time';
import { createIosWidgets, type IosSystemIntegration } from './ios-widgets';
import type { WidgetPlatform } from './system-integration';

const MODULE_NAME = 'SystemIntegration';

export function createWidgetPlatform(renderers: AndroidWidgetRenderers): WidgetPlatform {
  const nativeModule = requireNativeModule<AndroidSystemIntegration & IosSystemIntegration>(
    MODULE_NAME,
  );
  startBackgroundTimeRequests(nativeModule);
  return Platform.OS === 'android'
    ? createAndroidWidgets(nativeModule, renderers)
    : createIosWidgets(nativeModule);
}
