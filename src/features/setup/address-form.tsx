import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { TextField } from '../../components/text-field';
import { parseIpAddress } from '../../domain/ip-address';
import type { Receiver } from '../../domain/receiver';
import { spacing } from '../../theme/metrics';
import { describePassedTest } from './describe-passed-test';
import { FAILURE_APPEARANCES } from './failure-appearances';
import { HintList } from './hint-list';
import { isAddressPrefix } from './is-address-prefix';
import { OpenSettingsButton } from './open-settings-button';
import { PendingResults, TestResults } from './test-results';
import { type FailureCause, type PassedTest, useConnectionTest } from './use-connection-test';

interface AddressFormProps {
  title: string;
  initialText?: string;
  /** Returns why the receiver that answered cannot be saved, or null if it can. */
  findConflict?: (receiver: Receiver) => string | null;
  onSave: (test: PassedTest) => void;
}

function FailureDetails({ cause }: { cause: FailureCause }): ReactElement {
  return (
    <>
      <Banner tone="danger" {...FAILURE_APPEARANCES[cause]} />
      <HintList cause={cause} />
      {cause === 'permissionDenied' && <OpenSettingsButton variant="accent" />}
    </>
  );
}

/** Tests a typed address. Save is enabled only while the field holds an address that passed. */
export function AddressForm({
  title,
  initialText = '',
  findConflict,
  onSave,
}: AddressFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { test, startTest, resetTest } = useConnectionTest();
  const address = parseIpAddress(text);
  const isErrorShown = 'error' in address && (isSubmitted || !isAddressPrefix(text));
  const conflict = test.status === 'passed' ? (findConflict?.(test.receiver) ?? null) : null;
  const acceptedTest = test.status === 'passed' && conflict === null ? test : null;

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmitted(false);
    resetTest();
  }

  function submitAddress(): void {
    setIsSubmitted(true);
    if ('error' in address) return;
    Keyboard.dismiss();
    startTest({ target: address, shouldCheckPermission: true });
  }

  return (
    <Screen
      header={<CompactHeader title={title} onBack={router.back} />}
      footer={
        <View style={styles.buttons}>
          <Button
            variant={acceptedTest === null ? 'primary' : 'secondary'}
            label={test.status === 'failed' ? 'Try again' : 'Test'}
            spokenLabel={test.status === 'failed' ? undefined : 'Test connection'}
            isLoading={test.status === 'running'}
            isDisabled={isErrorShown}
            onPress={submitAddress}
            style={styles.button}
          />
          <Button
            label="Save"
            isDisabled={acceptedTest === null}
            onPress={() => acceptedTest !== null && onSave(acceptedTest)}
            style={styles.button}
          />
        </View>
      }
    >
      <TextField
        label="IP address"
        value={text}
        error={isErrorShown ? address.error : undefined}
        hint="On the receiver: Setup › Network › Information"
        inputMode="decimal"
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitAddress}
        style={styles.field}
      />
      {test.status === 'running' && (
        <>
          <Banner tone="info" isBusy title="Checking the receiver" />
          <PendingResults />
        </>
      )}
      {test.status === 'failed' && <FailureDetails cause={test.cause} />}
      {conflict !== null && (
        <Banner tone="danger" title="That’s a different receiver" message={conflict} />
      )}
      {acceptedTest !== null && (
        <>
          <Banner tone="info" icon={Check} {...describePassedTest(acceptedTest)} />
          <TestResults test={acceptedTest} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.gap },
  buttons: { flexDirection: 'row', gap: spacing.gap },
  button: { flex: 1 },
});
