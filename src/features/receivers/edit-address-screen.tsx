import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToast } from '../../components/toast';
import type { Receiver } from '../../domain/receiver';
import { useRuntime } from '../runtime/runtime-context';
import { AddressForm } from '../setup/address-form';
import { updateReceiverAddress } from '../setup/save-receiver';
import { findAddressConflict } from './find-address-conflict';

export function EditAddressScreen({ receiver }: { receiver: Receiver }): ReactElement {
  const { store } = useRuntime();
  const showToast = useToast();
  return (
    <AddressForm
      title="Edit address"
      initialText={receiver.host}
      findConflict={(testedReceiver) => findAddressConflict(store, receiver, testedReceiver)}
      onSave={(test) => {
        updateReceiverAddress(store, receiver, test.receiver);
        showToast({ message: 'Address saved', tone: 'success' });
        router.back();
      }}
    />
  );
}
