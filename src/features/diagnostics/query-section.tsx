import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryResult } from '../../actions/diagnostics/query-results';
import { ListRow } from '../../components/list-row';
import { ListSection, RowSeparator } from '../../components/list-section';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

const COLLAPSED_ROW_COUNT = 5;
/** The longest query, `SSINFAISSIG ?`, fits; a reply wraps below it on a narrow screen. */
const QUERY_COLUMN_WIDTH = 104;
const MIN_REPLY_COLUMN_WIDTH = 132;

function QueryRow({ query, reply }: QueryResult): ReactElement {
  const isAnswered = Array.isArray(reply);
  return (
    <View accessible style={styles.row}>
      <RowSeparator />
      <Text variant="code" color="accentText" style={styles.query}>
        {query}
      </Text>
      <Text
        variant="code"
        color={isAnswered ? 'textPrimary' : 'textSecondary'}
        style={styles.reply}
      >
        {isAnswered ? reply.join('\n') : reply}
      </Text>
    </View>
  );
}

export function QuerySection({ queries }: { queries: QueryResult[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const answeredCount = queries.filter(({ reply }) => Array.isArray(reply)).length;
  return (
    <ListSection
      header={`Questions: ${answeredCount} of ${queries.length} answered`}
      footer="No reply is normal for a feature that your receiver doesn’t have."
    >
      {(isExpanded ? queries : queries.slice(0, COLLAPSED_ROW_COUNT)).map((result) => (
        <QueryRow key={result.query} {...result} />
      ))}
      {!isExpanded && (
        <ListRow
          title={`Show all ${queries.length}`}
          tone="accent"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  query: { minWidth: QUERY_COLUMN_WIDTH },
  reply: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: MIN_REPLY_COLUMN_WIDTH },
});
