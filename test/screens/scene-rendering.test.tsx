import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { addSampleScene } from '../../dev/sample-data';
import { ToastProvider } from '../../src/components/toast';
import { RuntimeProvider, SessionContext } from '../../src/features/runtime/runtime-context';
import { SceneChips } from '../../src/features/scenes/scene-chips';
import { SceneGrid } from '../../src/features/scenes/scene-grid';
import { ScenesScreen } from '../../src/features/scenes/scenes-screen';
import { createConnectedRuntime } from '../support/connected-runtime';
import { advanceTime } from '../support/render-app';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

test.each([
  { title: 'the chips', Scenes: SceneChips },
  { title: 'the grid', Scenes: SceneGrid },
  { title: 'the Scenes tab', Scenes: ScenesScreen },
])('a volume change that affects no scene does not re-render $title', async ({ Scenes }) => {
  const { runtime, standIns, session, store, receiverId, simulator, client } =
    await createConnectedRuntime();
  addSampleScene(store, receiverId);
  const onRender = jest.fn();
  render(
    <RuntimeProvider services={standIns.services} runtime={runtime}>
      <SessionContext value={session}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
          <ToastProvider>
            <Profiler id="scenes" onRender={onRender}>
              <Scenes />
            </Profiler>
          </ToastProvider>
        </SafeAreaProvider>
      </SessionContext>
    </RuntimeProvider>,
  );
  await advanceTime(1_000);
  onRender.mockClear();

  act(() => simulator.turnVolumeKnob(40));
  await advanceTime(5_000);

  expect(client.getState().displayed.zones.main.volumeRaw).toBe(40);
  expect(onRender).not.toHaveBeenCalled();
});
