import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import type { Receiver, ReceiverMode } from '../../domain/receiver';
import { formatModel, formatRoomCorrection, formatZones } from './format-capabilities';
import { MODE_LABELS } from './receiver-caption';

const MODE_EXPLANATIONS: Record<ReceiverMode, string> = {
  verified: 'Verified means that the app knows this model’s features from a real unit’s own data.',
  experimental:
    'Experimental means that the app doesn’t fully know this model, so its controls depend on what your receiver reports. A diagnostic report from Settings helps to change that.',
  demo: 'The demo is a pretend receiver inside the app. It needs no Wi-Fi and makes no sound.',
};

export function ReceiverFactsSection({ receiver }: { receiver: Receiver }): ReactElement {
  const { mode, capabilities } = receiver;
  return (
    <ListSection header="About this receiver" footer={MODE_EXPLANATIONS[mode]}>
      <ListRow title="Model" value={formatModel(receiver) ?? 'Unknown'} />
      <ListRow title="Zones" value={formatZones(capabilities.zoneCount)} />
      <ListRow
        title="Room correction"
        value={formatRoomCorrection(receiver, 'full') ?? 'Not found'}
      />
      <ListRow title="HEOS" value={capabilities.hasHeos ? 'Built in' : 'Not found'} />
      <ListRow title="Support" value={MODE_LABELS[mode]} />
    </ListSection>
  );
}
