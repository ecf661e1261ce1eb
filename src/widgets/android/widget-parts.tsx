// The widget library calls components as plain functions, so React Compiler's hooks would throw.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import { radii } from '../../theme/metrics';
import { WIDGET_PALETTES, type Appearance, type WidgetPalette } from './widget-palette';
import { createIconSvg, type WidgetIconName } from './icon-svg';

export interface WidgetViewProps {
  snapshot: WidgetSnapshot | null;
  appearance: Appearance;
  /** In dp. */
  size: { width: number; height: number };
}

/** RequestWidgetProvider.kt submits `requestJson` when the view is tapped. */
export function createRequestProps(label: string, requestJson: string): ClickActionProps {
  return {
    accessibilityLabel: label,
    clickAction: 'SUBMIT_REQUEST',
    clickActionData: { requestJson },
  };
}

/** A widget is a bitmap, so a screen reader finds its text only in the label of a tappable view. */
export function createOpenAppProps(label: string): ClickActionProps {
  return { accessibilityLabel: label, clickAction: 'OPEN_APP' };
}

export function createFrameStyle(appearance: Appearance): FlexWidgetStyle {
  const backgroundColor = WIDGET_PALETTES[appearance].background;
  return {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: radii.card,
    backgroundColor,
  };
}

/** Includes the weekday, because the interval between two redraws can be several days. */
export function formatTime(epochMs: number): string {
  const options = { weekday: 'short', hour: 'numeric', minute: '2-digit' } as const;
  return new Date(epochMs).toLocaleString(undefined, options);
}

export function getFailureText({ lastResult }: WidgetSnapshot): string | null {
  if (lastResult === null || lastResult.isSuccess) return null;
  return `${formatTime(lastResult.finishedAt)}: ${lastResult.message}`;
}

interface IconProps {
  name: WidgetIconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 20 }: IconProps): JSX.Element {
  return <SvgWidget svg={createIconSvg(name, color)} style={{ width: size, height: size }} />;
}

interface FailureNoticeProps {
  text: string;
  maxLineCount: number;
  palette: WidgetPalette;
}

export function FailureNotice({ text, maxLineCount, palette }: FailureNoticeProps): JSX.Element {
  return (
    <FlexWidget
      {...createOpenAppProps(text)}
      style={{ width: 'match_parent', flexDirection: 'row' }}
    >
      <Icon name="warning" color={palette.danger} size={15} />
      <TextWidget
        text={text}
        maxLines={maxLineCount}
        truncate="END"
        style={{ marginLeft: 6, fontSize: 12, color: palette.danger }}
      />
    </FlexWidget>
  );
}

interface EmptyWidgetProps {
  text: string;
  appearance: Appearance;
}

export function EmptyWidget({ text, appearance }: EmptyWidgetProps): JSX.Element {
  const palette = WIDGET_PALETTES[appearance];
  return (
    <FlexWidget
      {...createOpenAppProps(text)}
      style={{
        ...createFrameStyle(appearance),
        padding: 16,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name="addCircle" color={palette.accentText} size={28} />
      <TextWidget
        text={text}
        style={{ marginTop: 8, fontSize: 14, textAlign: 'center', color: palette.textSecondary }}
      />
    </FlexWidget>
  );
}

export function NoReceiverWidget({ appearance }: { appearance: Appearance }): JSX.Element {
  return <EmptyWidget text="Open AV Remote to add your receiver." appearance={appearance} />;
}
