import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { Dialog, DIALOG_BUTTON_STYLE } from '../../components/dialog';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { License } from './license';
import licenses from './licenses.json';

interface LicensedPackage {
  name: string;
  notices: string[];
  license: License;
}

const PACKAGES: LicensedPackage[] = licenses
  .flatMap((license) => license.packages.map((entry) => ({ ...entry, license })))
  .sort((first, second) => (first.name < second.name ? -1 : 1));

export function LicensesScreen(): ReactElement {
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  const closeDialog = (): void => setOpenPackage(null);
  return (
    <Screen header={<CompactHeader title="Licenses" onBack={() => router.back()} />}>
      <ListSection header={`Built with ${PACKAGES.length} open-source packages`}>
        {PACKAGES.map((entry, index) => (
          <ListRow
            key={index}
            title={entry.name}
            subtitle={entry.license.id}
            onPress={() => setOpenPackage(entry)}
          />
        ))}
      </ListSection>
      {openPackage !== null && (
        <Dialog
          title={openPackage.name}
          placement="bottom"
          onClose={closeDialog}
          footer={
            <Button
              variant="secondary"
              label="Done"
              onPress={closeDialog}
              style={DIALOG_BUTTON_STYLE}
            />
          }
        >
          <Text variant="caption" color="textSecondary">
            {[...openPackage.notices, openPackage.license.text].join('\n\n')}
          </Text>
        </Dialog>
      )}
    </Screen>
  );
}
