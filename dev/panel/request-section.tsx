import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/button';
import { Chip } from '../../src/components/chip';
import { InlineMessage } from '../../src/components/inline-message';
import { Section } from '../../src/components/list-section';
import { TextField } from '../../src/components/text-field';
import type { Action, ActionResult } from '../../src/domain/action';
import { encodeRequestTemplate, stampRequest } from '../../src/domain/widget-request';
import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import { useObservable } from '../../src/features/runtime/use-observable';
import { createId } from '../../src/storage/app-store';
import { spacing } from '../../src/theme/metrics';
import type { Preview } from '../preview';

const VOICE_ACTIONS: Record<string, Action> = {
  'Volume −30': { type: 'setSpokenVolume', zone: 'main', volume: -30 },
  'Input Blu-ray': { type: 'selectInputByName', zone: 'main', name: 'Blu-ray' },
  'Sleep 15 min': { type: 'startSleepTimer', minutes: 15 },
  'Cancel sleep': { type: 'cancelSleepTimer' },
};

function listRequests(snapshot: WidgetSnapshot | null): [label: string, requestJson: string][] {
  return [
    ...Object.entries<string>({ ...snapshot?.buttons }),
    ...(snapshot?.scenes ?? []).map(({ name, requestJson }): [string, string] => [
      name,
      requestJson,
    ]),
    ...Object.entries(VOICE_ACTIONS).map(([label, action]): [string, string] => [
      label,
      encodeRequestTemplate({ action }),
    ]),
  ];
}

/** Text that is not JSON is sent as it is, so that the executor's refusal can be tried too. */
function completeRequest(templateJson: string): string {
  try {
    return stampRequest(templateJson, createId());
  } catch {
    return templateJson;
  }
}

export function RequestSection({ preview }: { preview: Preview }): ReactElement {
  const snapshot = useObservable(preview.standIns.widgetSnapshot);
  const [templateJson, setTemplateJson] = useState('');
  const [result, setResult] = useState<ActionResult | null>(null);
  const sendRequest = (json: string): void => {
    setTemplateJson(json);
    setResult(null);
    void preview.widgetBridge.handleRequest(completeRequest(json)).then(setResult);
  };
  return (
    <Section header="Widget and voice requests">
      <View style={styles.content}>
        <View style={styles.chips}>
          {listRequests(snapshot).map(([label, json]) => (
            <Chip key={json} label={label} onPress={() => sendRequest(json)} />
          ))}
        </View>
        <TextField
          label="Request JSON"
          variant="code"
          value={templateJson}
          onChangeText={setTemplateJson}
        />
        <Button
          label="Send request"
          variant="secondary"
          size="small"
          onPress={() => sendRequest(templateJson)}
        />
        {result !== null && (
          <InlineMessage message={result.message} tone={result.isSuccess ? 'success' : 'danger'} />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
