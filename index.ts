import { Runtime } from './src/actions/runtime';
import { registerApp } from './src/app-root';
import { createPhoneServices } from './src/platform/phone-services';
import { createWidgetPlatform } from './src/platform/widgets/widget-platform';
import { ANDROID_WIDGET_RENDERERS } from './src/widgets/android/widget-renderers';
import { WidgetBridge } from './src/widgets/widget-bridge';

const { widgets, countdown, registerRequestHandler } =
  createWidgetPlatform(ANDROID_WIDGET_RENDERERS);
const services = { ...createPhoneServices(), widgets, countdown };
const runtime = new Runtime(services);
const widgetBridge = new WidgetBridge(runtime, widgets);

registerRequestHandler((requestJson) => widgetBridge.handleRequest(requestJson));
registerApp(services, runtime);
