import type { ReactElement } from 'react';

import { ReceiverScreen } from '../../../../features/receivers/receiver-screen';
import { useRouteReceiver } from '../../../../features/receivers/use-route-receiver';
import { UnknownLinkRedirect } from '../../../../features/shell/unknown-link-redirect';

export default function ReceiverRoute(): ReactElement {
  const receiver = useRouteReceiver();
  return receiver === null ? <UnknownLinkRedirect /> : <ReceiverScreen receiver={receiver} />;
}
