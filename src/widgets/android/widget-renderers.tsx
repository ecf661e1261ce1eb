'use no memo';

import type { JSX } from 'react';

import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import type { Appearance } from './widget-palette';
import { RemoteWidget } from './remote-widget';
import { SceneGridWidget } from './scene-grid-widget';
import type { WidgetViewProps } from './widget-parts';

type WidgetRenderer = (
  snapshot: WidgetSnapshot | null,
  size: WidgetViewProps['size'],
) => Record<Appearance, JSX.Element>;

function createRenderer(View: (props: WidgetViewProps) => JSX.Element): WidgetRenderer {
  return (snapshot, size) => ({
    light: <View snapshot={snapshot} size={size} appearance="light" />,
    dark: <View snapshot={snapshot} size={size} appearance="dark" />,
  });
}

/** By the widget's name in app.json. */
export const ANDROID_WIDGET_RENDERERS = {
  SceneGrid: createRenderer(SceneGridWidget),
  Remote: createRenderer(RemoteWidget),
};
