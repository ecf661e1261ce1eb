import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { InlineMessage } from '../../components/inline-message';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Stepper } from '../../components/stepper';
import { SwitchRow } from '../../components/switch-row';
import { MINUTES_PER_DAY, type NightSchedule } from '../../domain/night-mode';
import { formatMinuteOfDay } from './night-schedule-text';
import { useIs24HourClock } from './use-is-24-hour-clock';

const TIME_STEP_MINUTES = 15;

interface TimeRowProps {
  title: string;
  subtitle?: string;
  label: string;
  minute: number;
  onChange: (minute: number) => void;
}

function TimeRow({ title, subtitle, label, minute, onChange }: TimeRowProps): ReactElement {
  const is24HourClock = useIs24HourClock();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        // The range exceeds the day by one step at each end, so that the time wraps at midnight.
        <Stepper
          label={label}
          value={minute}
          min={-TIME_STEP_MINUTES}
          max={MINUTES_PER_DAY}
          step={TIME_STEP_MINUTES}
          valueText={formatMinuteOfDay(minute, is24HourClock)}
          onChange={(value) => onChange((value + MINUTES_PER_DAY) % MINUTES_PER_DAY)}
        />
      }
    />
  );
}

interface ScheduleSectionProps {
  schedule: NightSchedule;
  error?: string;
  onChange: (schedule: NightSchedule) => void;
}

export function ScheduleSection({ schedule, error, onChange }: ScheduleSectionProps): ReactElement {
  const { isNightScheduleOn, nightStartMinute, nightEndMinute } = schedule;
  return (
    <>
      <ListSection header="Schedule">
        <SwitchRow
          title="Turn on every night"
          icon={Clock}
          isOn={isNightScheduleOn}
          onChange={(isOn) => onChange({ ...schedule, isNightScheduleOn: isOn })}
        />
        {isNightScheduleOn && (
          <>
            <TimeRow
              title="From"
              label="Start time"
              minute={nightStartMinute}
              onChange={(minute) => onChange({ ...schedule, nightStartMinute: minute })}
            />
            <TimeRow
              title="Until"
              subtitle={nightEndMinute < nightStartMinute ? 'Next day' : undefined}
              label="End time"
              minute={nightEndMinute}
              onChange={(minute) => onChange({ ...schedule, nightEndMinute: minute })}
            />
          </>
        )}
      </ListSection>
      {error !== undefined && <InlineMessage message={error} />}
      {isNightScheduleOn && (
        <>
          <InlineMessage
            tone="info"
            message="Switching Night Mode by hand lasts until the schedule next starts or ends. The switch and the schedule cover all your receivers."
          />
          <InlineMessage
            tone="info"
            message="If the app is closed at the start time, what’s already playing isn’t turned down. The next volume change from the app or a widget keeps to the limit."
          />
        </>
      )}
    </>
  );
}
