import { isValidElement, type ReactNode } from 'react';

import appConfig from '../../../app.json';
import { buildSceneFields, createStoreWithReceivers } from '../../../test/support/stored-records';
import { createReceiverState } from '../../domain/receiver-state';
import { SCENE_ICONS } from '../../domain/scene';
import { addScene } from '../../storage/scenes';
import { createWidgetSnapshot } from '../create-widget-snapshot';
import { createIconSvg } from './icon-svg';
import { ANDROID_WIDGET_RENDERERS } from './widget-renderers';

const { SceneGrid: renderSceneGrid, Remote: renderRemote } = ANDROID_WIDGET_RENDERERS;
const MEDIUM_SIZE = { width: 340, height: 170 };
const FAILURE = { isSuccess: false, message: 'Receiver unreachable', finishedAt: 1000 };

/** Calls each component as a plain function, as the widget library does. */
function listTappableViews(node: ReactNode) {
  if (Array.isArray(node)) return node.flatMap(listTappableViews);
  if (!isValidElement(node)) return [];
  const ownViews = node.props.clickAction ? [node.props] : [];
  return [...ownViews, ...listTappableViews(node.type(node.props))];
}

function listLabels({ dark }) {
  return listTappableViews(dark).map((view) => view.accessibilityLabel);
}

function createSnapshot({ sceneCount = 0, lastResult = null } = {}) {
  const state = createReceiverState();
  state.zones.main = { power: true, volumeRaw: 52.5, mute: false, inputCode: 'BD' };
  const store = createStoreWithReceivers(
    { lastKnownState: state, lastSeenAt: 1000 },
    { id: 'patio' },
  );
  for (let index = 0; index < sceneCount; index += 1) {
    addScene(store, 'den', buildSceneFields({ name: `Scene ${index + 1}` }));
  }
  addScene(store, 'patio', buildSceneFields({ name: 'Patio party' }));
  return createWidgetSnapshot(store, lastResult);
}

test('has a renderer for each widget in app.json', () => {
  const [, { widgets }] = appConfig.expo.plugins.find(
    ([name]) => name === 'react-native-android-widget',
  );
  expect(Object.keys(ANDROID_WIDGET_RENDERERS)).toEqual(widgets.map(({ name }) => name));
});

test.each(SCENE_ICONS)('draws the %s icon', (icon) => {
  expect(createIconSvg(icon, '#F2B35B')).toMatch(/stroke="#F2B35B".*<(path|circle|rect|line) /);
});

describe.each(Object.entries(ANDROID_WIDGET_RENDERERS))('%s', (_name, renderWidget) => {
  test('opens the app until there is a receiver', () => {
    expect(listTappableViews(renderWidget(null, MEDIUM_SIZE).light)).toMatchObject([
      { clickAction: 'OPEN_APP', accessibilityLabel: 'Open AV Remote to add your receiver.' },
    ]);
  });

  test('states the volume with its time', () => {
    const labels = listLabels(renderWidget(createSnapshot({ sceneCount: 1 }), MEDIUM_SIZE));
    expect(labels).toContainEqual(expect.stringMatching(/minus 27\.5 decibels, as of .*\d:\d\d/));
  });

  test('shows a failed action', () => {
    const snapshot = createSnapshot({ sceneCount: 1, lastResult: FAILURE });
    expect(listLabels(renderWidget(snapshot, MEDIUM_SIZE)).join()).toContain(FAILURE.message);
  });
});

test('the scene grid asks for a scene while the default receiver has none', () => {
  expect(listLabels(renderSceneGrid(createSnapshot(), MEDIUM_SIZE))).toEqual([
    'Open AV Remote to create a scene.',
  ]);
});

test.each([
  { width: 250, height: 110, expected: 2 },
  { width: 340, height: 170, expected: 4 },
  { width: 340, height: 340, expected: 10 },
  { width: 620, height: 170, expected: 8 },
])('a scene grid of $width x $height dp shows $expected of 40 scenes', ({ expected, ...size }) => {
  const labels = listLabels(renderSceneGrid(createSnapshot({ sceneCount: 40 }), size));
  expect(labels.filter((label) => label.startsWith('Run '))).toHaveLength(expected);
});

test('a scene cell submits the request of its scene', () => {
  const snapshot = createSnapshot({ sceneCount: 2 });
  expect(listTappableViews(renderSceneGrid(snapshot, MEDIUM_SIZE).dark).at(-1)).toMatchObject({
    accessibilityLabel: 'Run Scene 2',
    clickActionData: { requestJson: snapshot.scenes[1].requestJson },
  });
});

test.each([
  { label: 'Turn Den on or off', button: 'togglePower' },
  { label: 'Volume down', button: 'decreaseVolume' },
  { label: 'Mute or unmute', button: 'toggleMute' },
  { label: 'Volume up', button: 'increaseVolume' },
])('the remote button "$label" submits $button', ({ label, button }) => {
  const snapshot = createSnapshot();
  const views = listTappableViews(renderRemote(snapshot, MEDIUM_SIZE).dark);
  expect(views.find((view) => view.accessibilityLabel === label).clickActionData).toEqual({
    requestJson: snapshot.buttons[button],
  });
});
