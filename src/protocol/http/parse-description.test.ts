import { formatXml } from '../../../test/support/http-stand-in';
import { parseDeviceInfo, parseUpnpDescription } from './parse-description';

const parseFields = (fields) => parseDeviceInfo(formatXml({ Device_Info: fields }), 80);
const createZone = (maxValue, sources) => ({
  Volume: { MaxValue: maxValue },
  InputSource: {
    List: { Source: sources.map(([FuncName, DefaultName = '']) => ({ DefaultName, FuncName })) },
  },
});
const parseUpnpDevice = (device) => parseUpnpDescription(formatXml({ root: { device } }));

test('reads the identity, the main zone and the features of Deviceinfo.xml', () => {
  const description = parseFields({
    CommApiVers: '0301',
    BrandCode: '1',
    ProductCategory: '01',
    ModelName: '*SR9000',
    MacAddress: '0005cd0a0b0c',
    DeviceZones: '2',
    DeviceCapabilities: {
      Setup: {
        ToneControl: { MaxValue: '12' },
        SleepTimer: { Control: '1', MaxTimeMin: '120' },
        Audyssey: { Control: '1', AudysseyLfc: { Control: '1' } },
        DiracLive: { Control: '1' },
      },
    },
    DeviceZoneCapabilities: [
      createZone('98.0', [['CBL/SAT'], ['Blu-ray'], ['NETWORK']]),
      createZone('70.0', [['SOURCE'], ['CD']]),
    ],
  });
  expect(description).toEqual({
    httpPort: 80,
    modelCode: 'SR9000',
    brand: 'Marantz',
    macAddress: '0005CD0A0B0C',
    category: 'avReceiver',
    zoneCount: 2,
    volumeMaxRaw: 98,
    sleepMaxMinutes: 120,
    hasAudyssey: true,
    hasLfc: true,
    hasDirac: true,
    hasHeos: true,
    inputCodes: ['SAT/CBL', 'BD', 'NET'],
  });
});

test('a feature counts only with its own Control of 1', () => {
  const Setup = { Audyssey: { Control: '0', MultEq: { Control: '1' } } };
  expect(parseFields({ DeviceCapabilities: { Setup } })?.hasAudyssey).toBe(false);
});

test.each(['00:00:00:00:00:00', 'REDACTED', ''])('%p is no MAC address', (MacAddress) => {
  expect(parseFields({ MacAddress })?.macAddress).toBeNull();
});

test('a CD receiver is recognized by its name without ProductCategory', () => {
  expect(parseFields({ ModelName: 'M-CR612' })?.category).toBe('cdReceiver');
});

test.each([
  ['AUX2', '8K', '8K'],
  ['AUX2', 'AUX2', 'AUX2'],
  ['AUX2', 'Analog In 1', 'AUXB'],
  ['AUX3', 'Analog In 2', 'AUXC'],
  ['AUX4', 'Digital In', 'AUXD'],
  ['DIGITALIN1', 'AUX:Digital In', 'DIGITALIN1'],
  ['Digital In', 'Digital In', 'AUXD'],
  ['FM', 'FM', 'TUNER'],
  ['PORTABLE_IN', 'Portable In', 'PORTABLE_IN'],
])('the input %p labeled %p has the code %p', (name, label, expected) => {
  const description = parseFields({ DeviceZoneCapabilities: createZone('60', [[name, label]]) });
  expect(description?.inputCodes).toEqual([expected]);
});

test('an HTML error page is no description', () => {
  expect(parseDeviceInfo('<html><p>Device_Info is not defined</p></html>', 80)).toBeNull();
});

test('reads the root device of a UPnP description', () => {
  const description = parseUpnpDevice({
    deviceType: 'urn:schemas-denon-com:device:AiosDevice:1',
    manufacturer: 'DENON',
    modelName: 'Denon CEOL',
    deviceList: { device: { modelName: 'Renderer', lanMac: '00:06:78:0A:0B:0C' } },
  });
  expect(description).toMatchObject({
    httpPort: null,
    modelCode: 'CEOL',
    brand: 'Denon',
    category: 'cdReceiver',
    macAddress: '0006780A0B0C',
    hasHeos: true,
  });
});

test.each([
  { manufacturer: 'Denon', modelName: 'HEOS 5' },
  { manufacturer: 'Denon', modelName: 'Denon Home 250' },
  { manufacturer: 'Other', modelName: 'AVR-100' },
])('$modelName by $manufacturer is no supported receiver', (device) => {
  expect(parseUpnpDevice(device)).toBeNull();
});
