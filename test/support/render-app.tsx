import { act, renderRouter } from 'expo-router/testing-library';

import { addSampleScene, addSimulatedReceiver } from '../../dev/sample-data';
import type { MemoryPersistence } from '../../dev/stand-ins/memory-persistence';
import type { SimulatorFaults } from '../../src/demo/simulator-faults';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import type { SceneFields } from '../../src/domain/scene';
import { RuntimeProvider } from '../../src/features/runtime/runtime-context';
import { WidgetBridge } from '../../src/widgets/widget-bridge';
import { createTestRuntime, PROBE_DURATION_MS } from './connected-runtime';

interface RenderOptions {
  initialUrl?: string;
  simulator?: Partial<SimulatorOptions>;
  /** Pass an earlier render's persistence to simulate a restart. */
  persistence?: MemoryPersistence;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderContext(context: ReturnType<typeof createTestRuntime>, initialUrl = '/') {
  const { runtime, standIns } = context;
  const widgetBridge = new WidgetBridge(runtime, standIns.services.widgets);
  const { unmount } = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <RuntimeProvider services={standIns.services} runtime={runtime}>
        {children}
      </RuntimeProvider>
    ),
  });
  await advanceTime(0);
  return { ...context, widgetBridge, unmount };
}

/** Starts the whole app on stand-ins and fake timers. Without `persistence`, it is a fresh install. */
export function renderApp({ initialUrl, simulator, persistence }: RenderOptions = {}) {
  return renderContext(createTestRuntime(simulator, persistence), initialUrl);
}

/** Starts the app with the Living Room receiver stored, connected and probed, and no writes yet. */
export async function renderConnectedApp(
  options: RenderOptions & {
    scenes?: Partial<SceneFields>[];
    faults?: Partial<SimulatorFaults>;
  } = {},
) {
  const context = createTestRuntime(options.simulator, options.persistence);
  context.simulator.setFaults(options.faults ?? {});
  await context.runtime.storage.loadStore();
  const receiverId = addSimulatedReceiver(context.store, context.simulator);
  const scenes = (options.scenes ?? []).map((fields) =>
    addSampleScene(context.store, receiverId, fields),
  );
  const app = await renderContext(context, options.initialUrl);
  await advanceTime(PROBE_DURATION_MS);
  app.writes.length = 0;
  return { ...app, receiverId, scenes };
}
