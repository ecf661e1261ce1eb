import type { ReactElement } from 'react';

import { Card } from '../../src/components/card';
import { ListRow } from '../../src/components/list-row';
import { ListSection, Section } from '../../src/components/list-section';
import { Text } from '../../src/components/text';
import type { SleepCountdown, TipResult } from '../../src/domain/services';
import { useObservable } from '../../src/features/runtime/use-observable';
import { useRemainingSeconds } from '../../src/features/runtime/use-remaining-seconds';
import type { StandIns } from '../stand-ins/stand-ins';

const TIP_STATUSES: TipResult['status'][] = ['purchased', 'cancelled', 'pending', 'unavailable'];

function CountdownRow({ receiverName, endsAt }: SleepCountdown): ReactElement {
  return <ListRow title={receiverName} value={`${useRemainingSeconds(endsAt)} s`} />;
}

/** What the app hands to the phone's own services, and what they answer. */
export function SystemSection({ standIns }: { standIns: StandIns }): ReactElement {
  const countdowns = useObservable(standIns.countdowns);
  const nextTipStatus = useObservable(standIns.nextTipStatus);
  const snapshot = useObservable(standIns.widgetSnapshot);
  return (
    <>
      <ListSection header="Lock Screen countdown">
        {countdowns.length === 0 && <ListRow title="None" />}
        {countdowns.map((countdown) => (
          <CountdownRow key={countdown.receiverId} {...countdown} />
        ))}
      </ListSection>
      <ListSection header="Result of the next tip">
        {TIP_STATUSES.map((status) => (
          <ListRow
            key={status}
            title={status}
            isChecked={status === nextTipStatus}
            onPress={() => standIns.nextTipStatus.setState(status)}
          />
        ))}
      </ListSection>
      <Section header="Widget snapshot">
        <Card>
          <Text variant="code" selectable>
            {JSON.stringify(snapshot, null, 1)}
          </Text>
        </Card>
      </Section>
    </>
  );
}
