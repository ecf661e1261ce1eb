'use no memo';

import type { JSX } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { WidgetScene, WidgetState } from '../../domain/widget-snapshot';
import { radii, sizes } from '../../theme/metrics';
import { WIDGET_PALETTES, type Appearance, type WidgetPalette } from './widget-palette';
import {
  createFrameStyle,
  createOpenAppProps,
  createRequestProps,
  EmptyWidget,
  FailureNotice,
  formatTime,
  getFailureText,
  Icon,
  NoReceiverWidget,
  type WidgetViewProps,
} from './widget-parts';

const PADDING = 8;
const CELL_MARGIN = 4;
const HEADER_HEIGHT = 36;
const MIN_ROW_HEIGHT = sizes.minTarget + 2 * CELL_MARGIN;
const MIN_COLUMN_WIDTH = 150;
const MIN_COLUMN_COUNT = 2;

/** Fills the widget with cells, so that their size does not depend on the number of scenes. */
function arrangeScenes(
  scenes: WidgetScene[],
  { width, height }: WidgetViewProps['size'],
): (WidgetScene | undefined)[][] {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));
  const rowCount = Math.max(1, Math.floor((height - HEADER_HEIGHT - 2 * PADDING) / MIN_ROW_HEIGHT));
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => scenes[rowIndex * columnCount + index]),
  );
}

interface ReceiverStatusProps {
  receiverName: string;
  state: WidgetState | null;
  palette: WidgetPalette;
}

function ReceiverStatus({ receiverName, state, palette }: ReceiverStatusProps): JSX.Element {
  const timeText = state === null ? 'Not connected yet' : `as of ${formatTime(state.updatedAt)}`;
  const label = [receiverName, state?.spokenText, timeText].filter(Boolean).join(', ');
  const secondaryStyle = { fontSize: 12, color: palette.textSecondary };
  return (
    <FlexWidget
      {...createOpenAppProps(label)}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}
    >
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <TextWidget
          text={receiverName}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 13, fontWeight: '600', color: palette.textPrimary }}
        />
        {state && (
          <TextWidget
            text={state.summaryText}
            maxLines={1}
            truncate="MIDDLE"
            style={secondaryStyle}
          />
        )}
      </FlexWidget>
      <TextWidget text={timeText} maxLines={1} style={{ ...secondaryStyle, marginLeft: 8 }} />
    </FlexWidget>
  );
}

interface SceneCellProps {
  scene: WidgetScene | undefined;
  appearance: Appearance;
}

function SceneCell({ scene, appearance }: SceneCellProps): JSX.Element {
  const cellStyle = {
    width: 0,
    flex: 1,
    height: 'match_parent',
    margin: CELL_MARGIN,
    paddingHorizontal: 12,
  } as const;
  if (scene === undefined) return <FlexWidget style={cellStyle} />;
  const palette = WIDGET_PALETTES[appearance];
  return (
    <FlexWidget
      {...createRequestProps(`Run ${scene.name}`, scene.requestJson)}
      style={{
        ...cellStyle,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.small,
        backgroundColor: palette.surfaceRaised,
      }}
    >
      <Icon name={scene.icon} color={appearance === 'dark' ? scene.darkTint : scene.lightTint} />
      <TextWidget
        text={scene.name}
        maxLines={2}
        truncate="END"
        style={{ marginLeft: 8, fontSize: 15, fontWeight: '500', color: palette.textPrimary }}
      />
    </FlexWidget>
  );
}

export function SceneGridWidget({ snapshot, appearance, size }: WidgetViewProps): JSX.Element {
  if (!snapshot?.receiver) return <NoReceiverWidget appearance={appearance} />;
  const { receiver, state } = snapshot;
  const scenes = snapshot.scenes.filter((scene) => scene.receiverId === receiver.id);
  if (scenes.length === 0) {
    return <EmptyWidget text="Open AV Remote to create a scene." appearance={appearance} />;
  }
  const palette = WIDGET_PALETTES[appearance];
  const failureText = getFailureText(snapshot);
  return (
    <FlexWidget style={{ ...createFrameStyle(appearance), padding: PADDING }}>
      <FlexWidget style={{ width: 'match_parent', paddingHorizontal: 8, paddingVertical: 2 }}>
        {failureText === null ? (
          <ReceiverStatus receiverName={receiver.name} state={state} palette={palette} />
        ) : (
          <FailureNotice text={failureText} maxLineCount={2} palette={palette} />
        )}
      </FlexWidget>
      {arrangeScenes(scenes, size).map((row, rowIndex) => (
        <FlexWidget
          key={rowIndex}
          style={{ width: 'match_parent', height: 0, flex: 1, flexDirection: 'row' }}
        >
          {row.map((scene, columnIndex) => (
            <SceneCell key={columnIndex} scene={scene} appearance={appearance} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
