'use no memo';

import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetState } from '../../domain/widget-snapshot';
import { sizes } from '../../theme/metrics';
import { WIDGET_PALETTES, type WidgetPalette } from './widget-palette';
import type { WidgetIconName } from './icon-svg';
import {
  createFrameStyle,
  createOpenAppProps,
  createRequestProps,
  FailureNotice,
  formatTime,
  getFailureText,
  Icon,
  NoReceiverWidget,
  type WidgetViewProps,
} from './widget-parts';

/** Below this height in dp, the readout uses its small font size. */
const COMPACT_HEIGHT = 170;
/** Smaller than its target, so that three circles stay apart in the narrowest widget. */
const CIRCLE_SIZE = 40;

const TARGET_STYLE = {
  width: sizes.minTarget,
  height: sizes.minTarget,
  borderRadius: sizes.minTarget / 2,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface ReadoutProps {
  state: WidgetState | null;
  fontSize: number;
  palette: WidgetPalette;
}

function Readout({ state, fontSize, palette }: ReadoutProps): JSX.Element {
  const captionStyle = { fontSize: 12, color: palette.textSecondary };
  if (state === null) {
    const text = 'Not connected yet';
    return <TextWidget {...createOpenAppProps(text)} text={text} style={captionStyle} />;
  }
  const timeText = `as of ${formatTime(state.updatedAt)}`;
  const color = state.isMuted ? palette.danger : palette.textPrimary;
  return (
    <FlexWidget {...createOpenAppProps(`${state.spokenText}, ${timeText}`)}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
        <TextWidget
          text={state.readoutText}
          maxLines={1}
          allowFontScaling={false}
          style={{ fontSize, fontWeight: '300', color }}
        />
        <TextWidget
          text={state.unitText}
          style={{ ...captionStyle, marginLeft: 4, marginBottom: fontSize / 8 }}
        />
      </FlexWidget>
      <TextWidget text={timeText} maxLines={1} style={captionStyle} />
    </FlexWidget>
  );
}

export function RemoteWidget({ snapshot, appearance, size }: WidgetViewProps): JSX.Element {
  if (!snapshot?.receiver) return <NoReceiverWidget appearance={appearance} />;
  const { receiver, state, buttons } = snapshot;
  const palette = WIDGET_PALETTES[appearance];
  const failureText = getFailureText(snapshot);
  const isCompact = size.height < COMPACT_HEIGHT;
  const renderButton = (
    label: string,
    iconName: WidgetIconName,
    requestJson: string,
  ): JSX.Element => (
    <FlexWidget
      {...createRequestProps(label, requestJson)}
      style={{ ...TARGET_STYLE, width: 0, flex: 1 }}
    >
      <FlexWidget
        style={{
          ...TARGET_STYLE,
          width: CIRCLE_SIZE,
          height: CIRCLE_SIZE,
          backgroundColor: palette.surfaceRaised,
        }}
      >
        <Icon name={iconName} color={palette.textPrimary} />
      </FlexWidget>
    </FlexWidget>
  );
  return (
    <FlexWidget
      style={{
        ...createFrameStyle(appearance),
        paddingHorizontal: 4,
        paddingBottom: isCompact ? 6 : 12,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          paddingLeft: 12,
        }}
      >
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <TextWidget
            text={receiver.name}
            maxLines={1}
            truncate="END"
            style={{ fontSize: 13, color: palette.textSecondary }}
          />
        </FlexWidget>
        <FlexWidget
          {...createRequestProps(`Turn ${receiver.name} on or off`, buttons.togglePower)}
          style={TARGET_STYLE}
        >
          <Icon name="power" color={state?.isOn ? palette.accentText : palette.textSecondary} />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 0,
          flex: 1,
          paddingHorizontal: 12,
          justifyContent: 'center',
        }}
      >
        {failureText === null ? (
          <Readout state={state} fontSize={isCompact ? 22 : 38} palette={palette} />
        ) : (
          <FailureNotice text={failureText} maxLineCount={isCompact ? 3 : 4} palette={palette} />
        )}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row' }}>
        {renderButton('Volume down', 'minus', buttons.decreaseVolume)}
        {renderButton('Mute or unmute', 'mute', buttons.toggleMute)}
        {renderButton('Volume up', 'plus', buttons.increaseVolume)}
      </FlexWidget>
    </FlexWidget>
  );
}
