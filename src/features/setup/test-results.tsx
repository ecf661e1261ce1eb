import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import type { Input } from '../../domain/inputs';
import { formatRoomCorrection, formatZones } from '../receivers/format-capabilities';
import type { PassedTest } from './use-connection-test';

const ROW_TITLES = {
  connection: 'Connection',
  inputs: 'Inputs',
  zones: 'Zones',
  roomCorrection: 'Room correction',
  heos: 'HEOS',
};

const HTTP_NOTICE =
  'Another app is controlling the receiver. Power, volume, inputs and scenes still work.';
const EXPERIMENTAL_NOTICE =
  'This model isn’t verified yet, so the app shows only the controls that it answers to.';

function formatInputCount(inputs: Input[]): string | null {
  if (inputs.length === 0) return null;
  const visibleCount = inputs.filter((input) => input.visible).length;
  return visibleCount === inputs.length
    ? `${visibleCount} found`
    : `${visibleCount} of ${inputs.length} shown`;
}

function ResultRow({ title, value }: { title: string; value: string | null }): ReactElement {
  if (value === null) return <ListRow icon={CircleMinus} title={title} value="Not found" />;
  return <ListRow icon={CircleCheck} iconColor="success" title={title} value={value} />;
}

/** The rows of `TestResults` while the test runs. */
export function PendingResults(): ReactElement {
  return (
    <ListSection>
      {Object.values(ROW_TITLES).map((title) => (
        <ListRow key={title} icon={CircleDashed} title={title} spokenLabel={`${title}, checking`} />
      ))}
    </ListSection>
  );
}

export function TestResults({ test }: { test: PassedTest }): ReactElement {
  const { receiver, inputs, transport, replyMs } = test;
  const { zoneCount, hasHeos } = receiver.capabilities;
  return (
    <ListSection footer={receiver.mode === 'experimental' ? EXPERIMENTAL_NOTICE : undefined}>
      {transport === 'http' ? (
        <ListRow
          icon={CircleAlert}
          iconColor="accentText"
          title="Limited connection"
          subtitle={HTTP_NOTICE}
        />
      ) : (
        <ResultRow
          title={ROW_TITLES.connection}
          value={replyMs === null ? 'Connected' : `${replyMs} ms`}
        />
      )}
      <ResultRow title={ROW_TITLES.inputs} value={formatInputCount(inputs)} />
      <ResultRow title={ROW_TITLES.zones} value={formatZones(zoneCount)} />
      <ResultRow
        title={ROW_TITLES.roomCorrection}
        value={formatRoomCorrection(receiver, 'short')}
      />
      <ResultRow title={ROW_TITLES.heos} value={hasHeos ? 'Found' : null} />
    </ListSection>
  );
}
