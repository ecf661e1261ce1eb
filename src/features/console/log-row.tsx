import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import type { TrafficEntry } from '../../receiver/traffic-log';
import { spacing } from '../../theme/metrics';
import { type Theme, useStyles } from '../../theme/theme';
import { describeLine, type LineContext } from './describe-line';
import { formatLogTime } from './format-log';

/** Leaves most of the row's width to the line at large text sizes. */
const MAX_TIME_FONT_SCALE = 1.3;

const DIRECTIONS = {
  out: { name: 'Sent', icon: ArrowUpRight, iconColor: 'accentText', textColor: 'accentText' },
  in: { name: 'Received', icon: ArrowDownLeft, iconColor: 'success', textColor: 'textPrimary' },
} as const;

interface LogRowProps extends LineContext {
  entry: TrafficEntry;
}

/** Memoized, because each new line changes the index of every row and the list renders them again. */
export const LogRow = memo(function LogRow({ entry, unit, inputs }: LogRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { name, icon, iconColor, textColor } = DIRECTIONS[entry.direction];
  const text = entry.text.trim();
  const meaning = describeLine(text, { unit, inputs });
  const time = formatLogTime(entry.loggedAt);
  const label = [`${name} ${text}`, meaning, time].filter(Boolean).join(', ');
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <Text
        variant="footnote"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
      >
        {time}
      </Text>
      <Icon icon={icon} size={15} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="code" color={textColor} style={styles.line}>
          {text}
        </Text>
        {meaning !== null && (
          <Text variant="footnote" color="textSecondary" isTabular style={styles.meaning}>
            {meaning}
          </Text>
        )}
      </View>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.gap,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    line: { flexGrow: 1, flexShrink: 1 },
    meaning: { flexShrink: 1 },
  });
