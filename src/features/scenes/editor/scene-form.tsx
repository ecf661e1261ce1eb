import { useRouter } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { InlineMessage } from '../../../components/inline-message';
import { ListSection, Section } from '../../../components/list-section';
import { SceneIconBadge } from '../../../components/scene-icon-badge';
import { Screen } from '../../../components/screen';
import { CompactHeader } from '../../../components/screen-header';
import { TextField } from '../../../components/text-field';
import { getNameKey } from '../../../domain/name-matching';
import { MAX_SCENE_NAME_LENGTH, type SceneFields } from '../../../domain/scene';
import { type SceneErrors, validateScene } from '../../../domain/scene-validation';
import { createId } from '../../../storage/app-store';
import { addScene, updateScene } from '../../../storage/scenes';
import { spacing } from '../../../theme/metrics';
import { useSession } from '../../runtime/runtime-context';
import { DiscardDialog } from '../../shell/discard-dialog';
import { useDiscardGuard } from '../../shell/use-discard-guard';
import { useDeleteScene } from '../use-scene-commands';
import { useSceneEnvironment, useScenes } from '../use-scenes';
import { IconPicker } from './icon-picker';
import { InputRow } from './input-row';
import { SoundRows } from './sound-rows';
import { VolumeField } from './volume-field';
import { Zone2Section } from './zone2-section';

const SHARED_NAME_HINT = 'Another scene has this name, so voice commands can’t tell them apart.';

/** A field that is still empty is not reported before the first attempt to save. */
function omitEmptyFieldErrors(errors: SceneErrors, fields: SceneFields): SceneErrors {
  return {
    ...errors,
    name: fields.name.trim() === '' ? undefined : errors.name,
    inputCode: fields.inputCode === '' ? undefined : errors.inputCode,
  };
}

interface SceneFormProps {
  /** Undefined for a new scene. */
  storedSceneId: string | undefined;
  initialFields: SceneFields;
}

export function SceneForm({ storedSceneId, initialFields }: SceneFormProps): ReactElement {
  const router = useRouter();
  const { record } = useSession();
  const environment = useSceneEnvironment();
  const scenes = useScenes();
  const deleteWithUndo = useDeleteScene();
  const scrollRef = useRef<ScrollView>(null);
  // Fixed before the save, so that a double tap on Save stores one scene.
  const [sceneId] = useState(() => storedSceneId ?? createId());
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const guard = useDiscardGuard(!isEqual(fields, initialFields));

  const isNew = storedSceneId === undefined;
  const validation = validateScene(fields, environment);
  const allErrors = 'errors' in validation ? validation.errors : {};
  const errors = hasSubmitted ? allErrors : omitEmptyFieldErrors(allErrors, fields);
  const nameKey = getNameKey(fields.name);
  const isNameShared = scenes.some(
    ({ id, name }) => id !== sceneId && getNameKey(name) === nameKey,
  );
  const updateFields = (patch: Partial<SceneFields>): void =>
    setFields((previousFields) => ({ ...previousFields, ...patch }));

  function saveScene(): void {
    if ('errors' in validation) {
      setHasSubmitted(true);
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    if (isNew) addScene(record.store, record.id, validation.fields, sceneId);
    else updateScene(record.store, sceneId, validation.fields);
    guard.closeWithoutConfirmation();
  }

  const header = (
    <CompactHeader
      title={isNew ? 'New scene' : 'Edit scene'}
      backVariant="cancel"
      onBack={() => router.back()}
      action={{
        label: 'Save',
        onPress: saveScene,
        isDisabled: Object.values(errors).some(Boolean),
      }}
    />
  );
  return (
    <Screen header={header} scrollRef={scrollRef}>
      <TextField
        variant="title"
        label="Scene name"
        isLabelHidden
        placeholder="Scene name"
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
        counterLimit={MAX_SCENE_NAME_LENGTH}
        error={errors.name}
        hint={isNameShared ? SHARED_NAME_HINT : undefined}
        leading={<SceneIconBadge sceneIcon={fields.icon} />}
        returnKeyType="done"
      />
      <IconPicker value={fields.icon} onChange={(icon) => updateFields({ icon })} />
      <ListSection>
        <InputRow
          title="Input"
          zone="main"
          inputCode={fields.inputCode === '' ? null : fields.inputCode}
          onSelect={(inputCode) => updateFields({ inputCode })}
        />
        <SoundRows fields={fields} onChange={updateFields} />
      </ListSection>
      {errors.inputCode !== undefined && <InlineMessage message={errors.inputCode} />}
      <Section header="Volume">
        <Card>
          <VolumeField
            label="Scene volume"
            zone="main"
            volumeRaw={fields.volumeRaw}
            error={errors.volumeRaw}
            onChange={(volumeRaw) => updateFields({ volumeRaw })}
          />
        </Card>
      </Section>
      <Zone2Section fields={fields} volumeError={errors.zone2VolumeRaw} onChange={updateFields} />
      {!isNew && (
        <Button
          variant="danger"
          label="Delete scene"
          onPress={() => {
            deleteWithUndo(sceneId);
            guard.closeWithoutConfirmation();
          }}
          style={styles.deleteButton}
        />
      )}
      <DiscardDialog
        guard={guard}
        title={isNew ? 'Discard this scene?' : undefined}
        message={isNew ? 'It hasn’t been saved yet.' : 'The scene stays as it was.'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: spacing.md } });
