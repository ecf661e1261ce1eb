import { settleAfterAllTimers } from '../../../test/support/http-stand-in';
import { MODELS } from '../../demo/models';
import { SimulatedReceiver } from '../../demo/simulated-receiver';
import { fetchDescription } from './fetch-description';
import { fetchFriendlyName, fetchInputs } from './fetch-inputs';
import { openHttpTransport } from './http-transport';

const host = '192.0.2.10';

beforeEach(() => jest.useFakeTimers());

describe.each(Object.keys(MODELS))('the simulated %s over HTTP', (modelId) => {
  async function describeReceiver() {
    const receiver = new SimulatedReceiver({ model: MODELS[modelId] });
    const description = await settleAfterAllTimers(
      fetchDescription(receiver, host, { timeoutMs: 1000 }),
    );
    return { receiver, description, address: { host, httpPort: description.httpPort } };
  }

  test('gives its identity', async () => {
    const { receiver, description } = await describeReceiver();
    expect(description.macAddress).toBe(receiver.options.macAddress);
  });

  test('gives its name', async () => {
    const { receiver, address } = await describeReceiver();
    expect(await settleAfterAllTimers(fetchFriendlyName(receiver, address))).toBe('Living Room');
  });

  test('lists its inputs by port 23 code', async () => {
    const { receiver, address } = await describeReceiver();
    const inputs = await settleAfterAllTimers(fetchInputs(receiver, address));
    const expectedCodes = receiver.getState().inputs.map(({ code }) => code);
    expect(Object.keys(inputs.names).sort()).toEqual(expectedCodes.sort());
  });

  test('reports the volume that a command set', async () => {
    const { receiver, description, address } = await describeReceiver();
    const hasDbScale = description.category !== 'cdReceiver';
    const options = { ...address, hasDbScale, hasMainZonePower: hasDbScale, zoneCount: 1 };
    const handlers = { onOpen: jest.fn(), onLines: jest.fn(), onClose: jest.fn() };
    openHttpTransport(receiver, options, handlers).writeLine('MV07');
    await jest.runAllTimersAsync();
    expect(handlers.onLines.mock.calls).toEqual([[expect.arrayContaining(['MV07'])]]);
  });
});
