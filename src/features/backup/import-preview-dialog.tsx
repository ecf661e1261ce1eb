import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { Dialog, DIALOG_BUTTON_STYLE } from '../../components/dialog';
import { InlineMessage } from '../../components/inline-message';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import type { Backup } from '../../storage/backup/backup-schema';
import { type ChangeCounts, previewImport } from '../../storage/backup/import-backup';
import { useStored } from '../runtime/use-stored';
import { NoticeCard } from './notice-card';

function ChangeRow({
  title,
  counts,
}: {
  title: string;
  counts: ChangeCounts;
}): ReactElement | null {
  const phrases = [
    counts.addedCount > 0 && `${counts.addedCount} new`,
    counts.updatedCount > 0 && `${counts.updatedCount} updated`,
  ].filter(Boolean);
  return phrases.length === 0 ? null : <ListRow title={title} value={phrases.join(', ')} />;
}

interface ImportPreviewDialogProps {
  backup: Backup;
  onImport: () => void;
  onClose: () => void;
}

export function ImportPreviewDialog({
  backup,
  onImport,
  onClose,
}: ImportPreviewDialogProps): ReactElement {
  const preview = useStored((store) => previewImport(store, backup));
  const omissions = preview.omissions.map((omission, index) => (
    <InlineMessage key={index} tone="warning" message={omission} />
  ));
  if (!preview.hasChanges) {
    return (
      <Dialog
        title="Nothing to import"
        message="This backup wouldn’t change anything on this phone."
        placement="bottom"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} style={DIALOG_BUTTON_STYLE} />}
      >
        {omissions}
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Import this backup?"
      message="Nothing on this phone is deleted."
      placement="bottom"
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label="Cancel"
            onPress={onClose}
            style={DIALOG_BUTTON_STYLE}
          />
          <Button label="Import" onPress={onImport} style={DIALOG_BUTTON_STYLE} />
        </>
      }
    >
      {preview.limitWarnings.length > 0 && (
        <NoticeCard
          tone="warning"
          title="It allows a higher volume"
          messages={preview.limitWarnings}
        />
      )}
      <ListSection isPlain>
        <ChangeRow title="Receivers" counts={preview.receivers} />
        <ChangeRow title="Scenes" counts={preview.scenes} />
        <ChangeRow title="Sound favorites" counts={preview.soundFavorites} />
        {preview.hasSettingChanges && <ListRow title="Settings" value="Updated" />}
      </ListSection>
      {omissions}
    </Dialog>
  );
}
