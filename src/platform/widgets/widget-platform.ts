import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import {
  createAndroidWidgets,
  type AndroidSystemIntegration,
  type AndroidWidgetRenderers,
} from './android-widgets';
import { createIosWidgets, type IosSystemIntegration } from './ios-widgets';
import type { WidgetPlatform } from './system-integration';

const MODULE_NAME = 'SystemIntegration';

export function createWidgetPlatform(renderers: AndroidWidgetRenderers): WidgetPlatform {
  return Platform.OS === 'android'
    ? createAndroidWidgets(requireNativeModule<AndroidSystemIntegration>(MODULE_NAME), renderers)
    : createIosWidgets(requireNativeModule<IosSystemIntegration>(MODULE_NAME));
}
