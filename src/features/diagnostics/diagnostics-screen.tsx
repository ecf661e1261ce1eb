import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  createReportFile,
  type DiagnosticReport,
} from '../../actions/diagnostics/diagnostic-report';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { InlineMessage } from '../../components/inline-message';
import { ProgressBar } from '../../components/progress-bar';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';
import { useServices } from '../runtime/runtime-context';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { ConditionBanner } from './condition-banner';
import { PurposeCard } from './purpose-card';
import { ReportSections } from './report-sections';
import { useDiagnosticReport } from './use-diagnostic-report';

function ShareButton({ report }: { report: DiagnosticReport | null }): ReactElement {
  const { fileSharing } = useServices();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const shareReport = (): void => {
    if (report === null) return;
    setStatus('sharing');
    fileSharing.shareFile(createReportFile(report)).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  };
  return (
    <>
      {status === 'failed' && (
        <InlineMessage message="The report couldn’t be shared. Check that your phone has free space, and try again." />
      )}
      <Button
        label="Share report"
        icon={Share}
        isDisabled={report === null}
        isLoading={status === 'sharing'}
        onPress={shareReport}
      />
    </>
  );
}

function ReportPreview(): ReactElement {
  const { report, progress } = useDiagnosticReport();
  return (
    <Screen
      header={<CompactHeader title="Diagnostics" onBack={router.back} />}
      footer={<ShareButton report={report} />}
    >
      {report !== null && <ConditionBanner condition={report.condition} />}
      <PurposeCard />
      {report === null ? (
        <Card style={styles.progressCard}>
          <Text variant="bodyStrong">Asking your receiver…</Text>
          <ProgressBar label="Report progress" progress={progress} />
          <Text variant="caption" color="textSecondary">
            This takes a few seconds and changes no settings.
          </Text>
        </Card>
      ) : (
        <ReportSections report={report} />
      )}
    </Screen>
  );
}

export function DiagnosticsScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <ReportPreview />
    </ResetOnReceiverSwitch>
  );
}

const styles = StyleSheet.create({ progressCard: { gap: spacing.md } });
