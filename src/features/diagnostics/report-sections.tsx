import type { ReactElement } from 'react';

import type { DiagnosticReport } from '../../actions/diagnostics/diagnostic-report';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { QuerySection } from './query-section';
import {
  listCapabilityRows,
  listDescriptionRows,
  listSummaryRows,
  type ReportRow,
} from './report-rows';

function RowSection({ header, rows }: { header: string; rows: ReportRow[] }): ReactElement {
  return (
    <ListSection header={header}>
      {rows.map((row, index) => (
        <ListRow key={index} {...row} />
      ))}
    </ListSection>
  );
}

export function ReportSections({ report }: { report: DiagnosticReport }): ReactElement {
  const { condition, description, queries, errors, receiver } = report;
  const missingDescription =
    condition === 'unreachable' ? 'Not asked' : 'Your receiver gave no description';
  const errorRows = errors.map(({ loggedAt, text }) => ({
    title: text,
    subtitle: new Date(loggedAt).toLocaleString(),
  }));
  return (
    <>
      <RowSection header="In this report" rows={listSummaryRows(report)} />
      {queries.length > 0 ? (
        <QuerySection queries={queries} />
      ) : (
        <RowSection header="Questions" rows={[{ title: 'Not asked' }]} />
      )}
      <RowSection header="What the app found" rows={listCapabilityRows(receiver.capabilities)} />
      <RowSection
        header="How the receiver describes itself"
        rows={description ? listDescriptionRows(description) : [{ title: missingDescription }]}
      />
      <RowSection
        header="Recent errors"
        rows={errors.length > 0 ? errorRows.reverse() : [{ title: 'No errors' }]}
      />
    </>
  );
}
