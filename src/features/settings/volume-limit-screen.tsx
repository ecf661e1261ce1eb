import { type ReactElement, useState } from 'react';

import { InlineMessage } from '../../components/inline-message';
import { ListRow } from '../../components/list-row';
import { ListSection, Section } from '../../components/list-section';
import { convertRawToDb } from '../../domain/volume';
import { useReceiver, useVolumeUnit } from '../runtime/use-stored';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { LimitCard } from './limit-card';
import { LimitEditor } from './limit-editor';
import { listReceiverLimits } from './limit-notes';
import { useCeilings, useSaveCeilings } from './use-limit-settings';

function ReceiverLimitSection(): ReactElement | null {
  const unit = useVolumeUnit();
  const limits = useReceiver((receiver) => listReceiverLimits(receiver, unit));
  if (limits.length === 0) return null;
  return (
    <ListSection
      header="The receiver’s own limit"
      footer="It’s set in the receiver’s menu and holds for every remote. The lower limit applies."
    >
      {limits.map(({ zone, zoneName, limitText }) => (
        <ListRow key={zone} title={zoneName} value={limitText} />
      ))}
    </ListSection>
  );
}

function VolumeLimitEditor(): ReactElement {
  const { ceilingRaw: savedRaw } = useCeilings();
  const saveCeilings = useSaveCeilings();
  const hasDbScale = useReceiver((receiver) => receiver.capabilities.hasDbScale);
  const [editedRaw, setEditedRaw] = useState<number | null>(null);
  const ceilingRaw = editedRaw ?? savedRaw;
  return (
    <LimitEditor
      title="Volume limit"
      hasChanges={ceilingRaw !== savedRaw}
      onSave={() => saveCeilings({ ceilingRaw })}
    >
      <Section footer="This app, its scenes and its widgets stay under the limit in every zone, and saving turns down anything louder. Other remotes, the receiver’s knob and the Console can still go higher.">
        <LimitCard label="Volume limit" limitRaw={ceilingRaw} onChange={setEditedRaw}>
          {hasDbScale && convertRawToDb(ceilingRaw) > 0 && (
            <InlineMessage
              tone="warning"
              message="That’s louder than a movie theater. It can harm your hearing and your speakers."
            />
          )}
        </LimitCard>
      </Section>
      <ReceiverLimitSection />
    </LimitEditor>
  );
}

export function VolumeLimitScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <VolumeLimitEditor />
    </ResetOnReceiverSwitch>
  );
}
