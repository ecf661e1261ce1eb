import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import { type ReactElement, use, useEffect } from 'react';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { useAnnouncement } from '../../components/use-announcement';
import type { DiscoveredReceiver } from '../../receiver/discovery/discover-receivers';
import { formatModel } from '../receivers/format-capabilities';
import { joinCaption } from '../receivers/receiver-caption';
import { describePassedTest } from './describe-passed-test';
import { FAILURE_APPEARANCES } from './failure-appearances';
import { HintList } from './hint-list';
import { OpenSettingsButton } from './open-settings-button';
import { SelectionContext } from './setup-layout';
import { PendingResults, TestResults } from './test-results';
import { type FailureCause, type PassedTest, useConnectionTest } from './use-connection-test';
import { useFinishSetup } from './use-finish-setup';

function RunningStatus({ receiver }: { receiver: DiscoveredReceiver }): ReactElement {
  const title = `Checking ${receiver.name}`;
  useAnnouncement(title);
  return (
    <StatusView
      icon={RadioReceiver}
      title={title}
      message={joinCaption(formatModel(receiver), receiver.host)}
      isPulsing
    >
      <PendingResults />
    </StatusView>
  );
}

function PassedStatus({ test }: { test: PassedTest }): ReactElement {
  const { title, message } = describePassedTest(test);
  useAnnouncement(title);
  return (
    <StatusView icon={Check} color="success" title={title} message={message}>
      <TestResults test={test} />
    </StatusView>
  );
}

function FailedStatus({ cause }: { cause: FailureCause }): ReactElement {
  const appearance = FAILURE_APPEARANCES[cause];
  useAnnouncement(appearance.title);
  return (
    <StatusView {...appearance} color="danger">
      <HintList cause={cause} />
    </StatusView>
  );
}

function ConnectionTest({ receiver }: { receiver: DiscoveredReceiver }): ReactElement {
  const finishSetup = useFinishSetup();
  const request = {
    target: { host: receiver.host, name: receiver.name, modelCode: receiver.modelCode },
    shouldCheckPermission: false,
  };
  const { test, startTest } = useConnectionTest(request);
  const isPermissionDenied = test.status === 'failed' && test.cause === 'permissionDenied';
  const footer =
    test.status === 'failed' ? (
      <>
        {isPermissionDenied && <OpenSettingsButton />}
        <Button
          variant={isPermissionDenied ? 'secondary' : 'primary'}
          label="Try again"
          onPress={() => startTest(request)}
        />
      </>
    ) : (
      <Button
        label="Save"
        isDisabled={test.status !== 'passed'}
        onPress={() => test.status === 'passed' && finishSetup(test)}
      />
    );
  return (
    <Screen header={<CompactHeader onBack={router.back} />} footer={footer}>
      {test.status === 'running' && <RunningStatus receiver={receiver} />}
      {test.status === 'passed' && <PassedStatus test={test} />}
      {test.status === 'failed' && <FailedStatus cause={test.cause} />}
    </Screen>
  );
}

/** Opened by a link, it has no receiver to test and returns to the search. */
export function ConnectionTestScreen(): ReactElement | null {
  const { selectedReceiver } = use(SelectionContext);
  useEffect(() => {
    if (selectedReceiver === null) router.dismissTo('/setup');
  }, [selectedReceiver]);
  if (selectedReceiver === null) return null;
  return <ConnectionTest key={selectedReceiver.host} receiver={selectedReceiver} />;
}
