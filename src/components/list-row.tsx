import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { opacities, sizes, spacing } from '../theme/metrics';
import { Icon } from './icon';
import { RowSeparator } from './list-section';
import { PressableBase } from './pressable-base';
import { Spinner } from './spinner';
import { Text } from './text';

const ICON_SIZE = 20;
const AVERAGE_CHARACTER_WIDTH = 9;

const TONE_COLORS = {
  default: 'textPrimary',
  accent: 'accentText',
  danger: 'danger',
} satisfies Record<string, ColorName>;

/** A value or an accessory wraps to its own line rather than break a word of the row's text. */
function estimateLongestWordWidth(text: string, fontScale: number): number {
  const characterCount = Math.max(...text.split(' ').map((word) => word.length));
  return characterCount * AVERAGE_CHARACTER_WIDTH * fontScale;
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces `icon`, for example with an `IconBadge`. */
  leading?: ReactNode;
  /** A control beside the row's own press target. */
  accessory?: ReactNode;
  tone?: keyof typeof TONE_COLORS;
  isTitleStrong?: boolean;
  onPress?: () => void;
  /** Defaults to true for a pressable row of the default tone that is not a choice. */
  hasChevron?: boolean;
  /** When defined, the row is a radio button with a check mark. */
  isChecked?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the row and replaces `subtitle`. */
  disabledReason?: string;
  /** Defaults to the title, subtitle and value, joined by commas. */
  spokenLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  accessory,
  tone = 'default',
  isTitleStrong = false,
  onPress,
  isChecked,
  hasChevron = onPress !== undefined && isChecked === undefined && tone === 'default',
  isBusy = false,
  disabledReason,
  isDisabled: isDisabledWithoutReason = false,
  spokenLabel,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isDisabled = isDisabledWithoutReason || disabledReason !== undefined;
  const detail = disabledReason ?? subtitle;
  const label = spokenLabel ?? [title, detail, value].filter(Boolean).join(', ');
  const titleColor = isChecked ? 'accentText' : TONE_COLORS[tone];
  const defaultIconColor = titleColor === 'textPrimary' ? 'textSecondary' : titleColor;
  // The detail line is never dimmed, so that `disabledReason` keeps its contrast.
  const dimmedStyle = isDisabled && styles.dimmed;
  const hasLeading = (leading ?? icon) !== undefined;
  const titleWidth = estimateLongestWordWidth(`${title} ${detail ?? ''}`, fontScale);
  const leadingWidth = hasLeading ? ICON_SIZE + spacing.md : 0;
  const mainStyle = [
    styles.main,
    accessory !== undefined && styles.mainBesideAccessory,
    { flexBasis: spacing.lg + leadingWidth + titleWidth + spacing.sm },
  ];

  const content = (
    <>
      {hasLeading && (
        <View style={dimmedStyle}>
          {leading ??
            (icon && <Icon icon={icon} size={ICON_SIZE} color={iconColor ?? defaultIconColor} />)}
        </View>
      )}
      <View style={styles.texts}>
        <View style={[styles.titles, { flexBasis: titleWidth }]}>
          <Text
            variant={isTitleStrong || isChecked ? 'bodyStrong' : 'body'}
            color={titleColor}
            style={dimmedStyle}
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" style={[styles.value, dimmedStyle]}>
            {value}
          </Text>
        )}
      </View>
      {isBusy && <Spinner />}
      {!isBusy && isChecked && <Icon icon={Check} color="accentText" />}
      {!isBusy && hasChevron && (
        <View style={dimmedStyle}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      <RowSeparator />
      {onPress === undefined ? (
        <View
          accessible
          role="group"
          aria-label={label}
          aria-disabled={isDisabled}
          style={mainStyle}
        >
          {content}
        </View>
      ) : (
        <PressableBase
          label={label}
          role={isChecked === undefined ? 'button' : 'radio'}
          feedback="highlight"
          isSelected={isChecked}
          isBusy={isBusy}
          isDisabled={isDisabled}
          onPress={onPress}
          style={mainStyle}
          disabledStyle={null}
        >
          {content}
        </PressableBase>
      )}
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  mainBesideAccessory: { paddingRight: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  accessory: { flexShrink: 1, paddingRight: spacing.lg, paddingVertical: 6 },
  dimmed: { opacity: opacities.disabled },
});
