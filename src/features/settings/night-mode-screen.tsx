import isEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';

import { InlineMessage } from '../../components/inline-message';
import { Section } from '../../components/list-section';
import { getNightSchedulePatch, hasNightRange, type NightSchedule } from '../../domain/night-mode';
import { formatVolume } from '../../domain/volume-format';
import { getZoneLimit } from '../../domain/volume-limits';
import { getPreferences, updatePreferences } from '../../storage/preferences';
import { useRuntime } from '../runtime/runtime-context';
import { useReceiver, useVolumeUnit } from '../runtime/use-stored';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { LimitCard } from './limit-card';
import { LimitEditor } from './limit-editor';
import { ScheduleSection } from './schedule-section';
import { useCeilings, useNightSchedule, useSaveCeilings } from './use-limit-settings';

function LowerLimitNote({ nightCeilingRaw }: { nightCeilingRaw: number }): ReactElement | null {
  const unit = useVolumeUnit();
  const { limitRaw, source } = useReceiver((receiver) => getZoneLimit(receiver, 'main', false));
  if (limitRaw >= nightCeilingRaw) return null;
  const subject = source === 'ceiling' ? 'Your volume limit' : 'The receiver’s own limit';
  return (
    <InlineMessage
      tone="warning"
      message={`${subject} of ${formatVolume(limitRaw, unit)} is lower, so it applies at night too.`}
    />
  );
}

function NightModeEditor(): ReactElement {
  const { store } = useRuntime();
  const saveCeilings = useSaveCeilings();
  const { nightCeilingRaw: savedRaw } = useCeilings();
  const savedSchedule = useNightSchedule();
  const [editedRaw, setEditedRaw] = useState<number | null>(null);
  const [editedSchedule, setEditedSchedule] = useState<NightSchedule | null>(null);
  const nightCeilingRaw = editedRaw ?? savedRaw;
  const schedule = editedSchedule ?? savedSchedule;
  const isLimitChanged = nightCeilingRaw !== savedRaw;
  const isScheduleChanged = !isEqual(schedule, savedSchedule);
  const isRangeEmpty = schedule.isNightScheduleOn && !hasNightRange(schedule);

  // The limit goes first, because a schedule that covers the present lowers the volume to it.
  function saveChanges(): void {
    if (isLimitChanged) saveCeilings({ nightCeilingRaw });
    if (isScheduleChanged) {
      updatePreferences(store, getNightSchedulePatch(getPreferences(store), schedule, Date.now()));
    }
  }

  return (
    <LimitEditor
      title="Night Mode"
      hasChanges={isLimitChanged || isScheduleChanged}
      hasError={isRangeEmpty}
      onSave={saveChanges}
    >
      <Section footer="While Night Mode is on, this app, its scenes and its widgets never go louder. Other remotes still can.">
        <LimitCard
          label="Night limit"
          limitRaw={nightCeilingRaw}
          isNightLimit
          onChange={setEditedRaw}
        >
          <LowerLimitNote nightCeilingRaw={nightCeilingRaw} />
        </LimitCard>
      </Section>
      <ScheduleSection
        schedule={schedule}
        error={isRangeEmpty ? 'Choose an end time that differs from the start time.' : undefined}
        onChange={setEditedSchedule}
      />
    </LimitEditor>
  );
}

export function NightModeScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <NightModeEditor />
    </ResetOnReceiverSwitch>
  );
}
