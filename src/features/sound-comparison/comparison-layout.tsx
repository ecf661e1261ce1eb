import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { ConnectionBanner } from '../connection/connection-banner';

interface ComparisonLayoutProps {
  title?: string;
  /** Shown below the connection banner. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ComparisonLayout({
  title = 'Blind comparison',
  footer,
  children,
}: ComparisonLayoutProps): ReactElement {
  return (
    <Screen
      header={<CompactHeader title={title} onBack={() => router.back()} />}
      footer={
        <>
          <ConnectionBanner />
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
