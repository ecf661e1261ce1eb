import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/metrics';
import { useStyles, type Theme } from '../theme/theme';
import { Card } from './card';
import { Text } from './text';

const SEPARATOR_HEIGHT = 1;

const IsInListContext = createContext(false);

interface SectionProps {
  header?: string;
  footer?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A header and a footer around any content. */
export function Section({ header, footer, children, style }: SectionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.section, header !== undefined && styles.sectionWithHeader, style]}>
      {header !== undefined && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.note}>
          {header}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

interface ListSectionProps extends SectionProps {
  /** Omits the card and aligns the rows' text with the container's margin. */
  isPlain?: boolean;
}

export function ListSection({
  isPlain = false,
  children,
  ...sectionProps
}: ListSectionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Section {...sectionProps}>
      <IsInListContext value>
        {isPlain ? (
          <View style={styles.plainList}>{children}</View>
        ) : (
          <Card style={styles.cardList}>{children}</Card>
        )}
      </IsInListContext>
    </Section>
  );
}

/**
 * The line above a row of a `ListSection`. It lies just outside the row, so the section clips the
 * first one, and rows may be nested in fragments or render nothing.
 */
export function RowSeparator(): ReactElement | null {
  const styles = useStyles(createStyles);
  return useContext(IsInListContext) ? <View style={styles.separator} /> : null;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    sectionWithHeader: { marginTop: spacing.gap },
    note: { paddingHorizontal: spacing.xs },
    cardList: { padding: 0 },
    plainList: { marginHorizontal: -spacing.lg, overflow: 'hidden' },
    separator: {
      position: 'absolute',
      top: -SEPARATOR_HEIGHT,
      left: spacing.lg,
      right: spacing.lg,
      height: SEPARATOR_HEIGHT,
      backgroundColor: colors.border,
    },
  });
