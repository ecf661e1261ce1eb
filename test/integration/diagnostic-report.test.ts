import { addSampleScene } from '../../dev/sample-data';
import { createReportFile } from '../../src/actions/diagnostics/diagnostic-report';
import { DIAGNOSTIC_QUERIES } from '../../src/actions/diagnostics/query-results';
import { MODELS } from '../../src/demo/models';
import { createConnectedRuntime } from '../support/connected-runtime';
import { createReport } from '../support/diagnostic-report';

function findReply(report, query) {
  return report.queries.find((result) => result.query === query)?.reply;
}

test('lists each query with its own reply, or with "no reply"', async () => {
  const report = await createReport(await createConnectedRuntime({ model: MODELS.nr1711 }));
  expect(report.queries.map(({ query }) => query)).toEqual(DIAGNOSTIC_QUERIES);
  expect(findReply(report, 'PW?')).toEqual(['PWON']);
  expect(findReply(report, 'Z2MU?')).toEqual(['Z2MUOFF']);
  expect(findReply(report, 'PSMULTEQ: ?')).toBe('no reply');
});

test('holds the app, the description and the capabilities', async () => {
  expect(await createReport(await createConnectedRuntime())).toMatchObject({
    condition: 'on',
    app: { appVersion: '1.0.0', phoneModel: 'Preview' },
    description: { modelCode: 'AVC-A10H', zoneCount: 3 },
    receiver: { profileId: 'avr-a10h', capabilities: { hasAudyssey: true } },
  });
});

test('asks afresh', async () => {
  const context = await createConnectedRuntime();
  context.simulator.setFaults({ ignoredCommandPrefixes: ['PSLFC'] });
  expect(findReply(await createReport(context), 'PSLFC ?')).toBe('no reply');
});

test('sends only queries', async () => {
  const context = await createConnectedRuntime();
  await createReport(context);
  expect(context.listCommands()).toEqual([]);
});

test('reports rising progress up to 1', async () => {
  const values: number[] = [];
  await createReport(await createConnectedRuntime(), { onProgress: (value) => values.push(value) });
  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect([values[0] < 0.1, values.at(-1)]).toEqual([true, 1]);
});

test('waits for a receiver that ignores the first queries', async () => {
  const context = await createConnectedRuntime();
  context.simulator.setFaults({ isSilent: true });
  setTimeout(() => context.simulator.setFaults({ isSilent: false }), 700);
  expect(findReply(await createReport(context), 'ZM?')).toEqual(['ZMON']);
});

test('marks the remaining queries "not sent" when the connection is lost', async () => {
  const context = await createConnectedRuntime();
  setTimeout(() => context.simulator.setPluggedIn(false), 500);
  const report = await createReport(context);
  expect([report.condition, findReply(report, 'DIM ?')]).toEqual(['unreachable', 'not sent']);
});

test('ends although the receiver never stops sending', async () => {
  const context = await createConnectedRuntime();
  const timer = setInterval(() => context.simulator.sendRawText('MVMAX 98\r'), 100);
  const report = await createReport(context);
  clearInterval(timer);
  expect(findReply(report, 'MU?')).toEqual(['MUOFF']);
});

test('contains no address, serial number, account or typed name', async () => {
  const context = await createConnectedRuntime({
    host: '192.168.77.123',
    macAddress: '0005CD7A8B9C',
    serialNumber: 'BBW36190812345',
    friendlyName: 'Ottoline Lounge',
    initialState: { diracSlots: [{ name: 'Barnaby seat', filterType: 'RC' }] },
  });
  const { simulator, session, store, receiverId, runtime, client } = context;
  simulator.renameInput('BD', 'Cornelius');
  session.record.updateReceiver({ zoneNames: { main: null, zone2: 'Gazebo', zone3: null } });
  addSampleScene(store, receiverId, { name: 'Perpetua night' });
  runtime.errorLog.appendError('executeAction threw Error: Perpetua night at 192.168.77.123');
  setTimeout(() => {
    void client.sendLine('SIEVANGELINE?');
    simulator.sendRawText('SSQSNZMAQS1 Thaddeus\rR2Gazebo\rMSQUICK1 THADDEUS\r');
    simulator.sendRawText('NSHUN owner@example.org\rSYSDA 00:05:cd:7a:8b:9c\r');
  }, 500);

  const file = createReportFile(await createReport(context));

  expect(file.text).toContain('SSFUNBD [removed]');
  expect(file.text).toContain('OPDLSSL1NAME [removed]');
  expect(JSON.stringify(file)).not.toMatch(/192\.168|7a:?8b:?9c|36190812345|example\.org/i);
  expect(JSON.stringify(file)).not.toMatch(
    /ottoline|barnaby|cornelius|gazebo|perpetua|evangeline|thaddeus/i,
  );
});
