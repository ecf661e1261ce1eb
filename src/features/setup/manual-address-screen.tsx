import type { ReactElement } from 'react';

import { AddressForm } from './address-form';
import { useFinishSetup } from './use-finish-setup';

export function ManualAddressScreen(): ReactElement {
  const finishSetup = useFinishSetup();
  return <AddressForm title="Enter IP address" onSave={finishSetup} />;
}
