import * as fc from 'fast-check';
import { formatXml } from '../../../test/support/http-stand-in';
import { parseDeviceInfo, parseUpnpDescription } from './parse-description';
import { parseFriendlyName, parseInputsPage, parseInputsReply } from './parse-inputs';
import { parseStatusPage, parseStatusReply } from './parse-status';
import { formatStatusLines } from './status-lines';

const PROPERTY_OPTIONS = { seed: 20, numRuns: 300 };
const STATUS_REPLY = {
  rx: {
    cmd: [{ zone1: 'ON' }, { zone1: { volume: '-40.0', source: 'CD' } }, { surround: 'Auto' }],
  },
};
const fragments = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('<', '</', '<!--', '<![CDATA[', '<?', '&#13;', '&#x110000;', '<__proto__/>'),
  fc.constantFrom('<!DOCTYPE a [<!ENTITY b "&b;">]>', '<a b="', '<value>', '</list>', '\r'),
);

/** `document` with a short range replaced by a random fragment. */
function corruptDocument(document) {
  const xml = formatXml(document);
  return fc
    .tuple(fc.nat(xml.length), fc.nat(8), fragments)
    .map(([index, length, fragment]) => xml.slice(0, index) + fragment + xml.slice(index + length));
}

test.each([
  {
    parse: (xml) => parseDeviceInfo(xml, 80),
    document: {
      Device_Info: {
        ModelName: 'SR1',
        DeviceZoneCapabilities: { InputSource: { List: { Source: { FuncName: 'CD' } } } },
      },
    },
  },
  { parse: parseUpnpDescription, document: { root: { manufacturer: 'Denon', modelName: 'SR1' } } },
  { parse: parseInputsReply, document: { functionrename: { list: { name: 'CD', rename: 'A' } } } },
  {
    parse: parseInputsPage,
    document: { InputFuncList: { value: ['CD', 'TV'] }, RenameSource: { value: { value: 'A' } } },
  },
  { parse: parseFriendlyName, document: { friendlyname: 'Lounge' } },
  { parse: parseStatusPage, document: { item: { Power: { value: 'ON' }, Mute: { value: 'on' } } } },
  { parse: parseStatusReply, document: STATUS_REPLY },
])('parser $# never throws on a corrupt document', ({ parse, document }) => {
  fc.assert(
    fc.property(corruptDocument(document), (xml) => {
      expect(() => parse(xml)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('a corrupt status reply never gives a line with a line break or an invalid volume', () => {
  fc.assert(
    fc.property(corruptDocument(STATUS_REPLY), (xml) => {
      const options = { zoneCount: 1, hasMainZonePower: true };
      for (const line of formatStatusLines(parseStatusReply(xml), options)) {
        expect(line).toMatch(/^(MV(98|[0-8]\d5?|9[0-7]5?)|(?!MV)[^\r\n]+)$/);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
