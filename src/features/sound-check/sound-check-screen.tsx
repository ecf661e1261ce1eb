import { useRouter } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { SegmentedControl } from '../../components/segmented-control';
import { StatusView } from '../../components/status-view';
import type { Action } from '../../domain/action';
import {
  canHaveAtmos,
  diagnoseSound,
  type SoundQuestion,
} from '../../domain/sound-check/diagnose-sound';
import { spacing } from '../../theme/metrics';
import { ConnectionBanner, useHasConnectionFailed } from '../connection/connection-banner';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver, useVolumeLimit, useVolumeUnit } from '../runtime/use-stored';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { useSignalRefresh } from '../signal/use-signal';
import { DiagnosisView } from './diagnosis-view';
import { useSoundFacts } from './use-sound-facts';

const QUESTIONS: { value: SoundQuestion; label: string }[] = [
  { value: 'noSound', label: 'No sound?' },
  { value: 'noAtmos', label: 'Why isn’t this Atmos?' },
];

function PendingStatus(): ReactElement {
  return useHasConnectionFailed() ? (
    <StatusView
      isCompact
      isCentered
      icon={Stethoscope}
      color="textSecondary"
      title="Nothing can be checked yet"
      message="Make sure that the receiver is plugged in. The check starts as soon as it answers."
    />
  ) : (
    <StatusView isCompact isCentered isPulsing icon={Stethoscope} title="Checking the receiver…" />
  );
}

function SoundCheck(): ReactElement {
  useSignalRefresh();
  const router = useRouter();
  const executeAction = useExecuteAction();
  const [selectedQuestion, setSelectedQuestion] = useState<SoundQuestion>('noSound');
  const [checkCount, setCheckCount] = useState(0);
  const [isFixing, setIsFixing] = useState(false);
  const hasAtmosQuestion = useReceiver(({ capabilities }) => canHaveAtmos(capabilities));
  const hasDbScale = useReceiver(({ capabilities }) => capabilities.hasDbScale);
  const { limitRaw } = useVolumeLimit('main');
  const unit = useVolumeUnit();
  const facts = useSoundFacts(checkCount);

  const question = hasAtmosQuestion ? selectedQuestion : 'noSound';
  const diagnosis =
    facts === null || isFixing
      ? null
      : diagnoseSound(question, facts, { hasDbScale, limitRaw, unit });
  const fix = diagnosis?.fix;
  const checkAgain = (): void => setCheckCount((count) => count + 1);
  const applyFix = async (action: Action): Promise<void> => {
    setIsFixing(true);
    await executeAction(action);
    setIsFixing(false);
    checkAgain();
  };

  return (
    <Screen
      header={
        <CompactHeader title="Sound check" onBack={() => router.back()}>
          <IconButton
            icon={RotateCw}
            label="Check again"
            variant="plain"
            iconColor="accentText"
            isDisabled={diagnosis === null}
            onPress={checkAgain}
          />
        </CompactHeader>
      }
      contentStyle={styles.content}
      footer={fix && <Button label={fix.label} onPress={() => void applyFix(fix.action)} />}
    >
      {hasAtmosQuestion && (
        <SegmentedControl
          label="Question"
          options={QUESTIONS}
          value={question}
          onChange={setSelectedQuestion}
        />
      )}
      <ConnectionBanner />
      {diagnosis === null ? <PendingStatus /> : <DiagnosisView diagnosis={diagnosis} />}
    </Screen>
  );
}

export function SoundCheckScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <SoundCheck />
    </ResetOnReceiverSwitch>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
