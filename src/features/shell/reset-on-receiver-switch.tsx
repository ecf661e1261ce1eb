import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useSession } from '../runtime/runtime-context';

/** Remounts `children` for each receiver. A link can open the switcher above any screen. */
export function ResetOnReceiverSwitch({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useSession().record.id}>{children}</Fragment>;
}
