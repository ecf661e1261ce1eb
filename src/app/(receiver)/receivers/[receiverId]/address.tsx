import type { ReactElement } from 'react';

import { EditAddressScreen } from '../../../../features/receivers/edit-address-screen';
import { useRouteReceiver } from '../../../../features/receivers/use-route-receiver';
import { UnknownLinkRedirect } from '../../../../features/shell/unknown-link-redirect';

export default function EditAddressRoute(): ReactElement {
  const receiver = useRouteReceiver();
  if (receiver === null || receiver.mode === 'demo') return <UnknownLinkRedirect />;
  return <EditAddressScreen receiver={receiver} />;
}
