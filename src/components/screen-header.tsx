import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import type { LabeledAction } from './button';
import { IconButton } from './icon-button';
import { PressableBase } from './pressable-base';
import { Text } from './text';

/** Three items share one line, so the compact header scales less than body text. */
const MAX_COMPACT_FONT_SCALE = 1.3;
const TEXT_BUTTON_WIDTH = 72;

interface LargeHeaderProps {
  title: string;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function LargeHeader({ title, children }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.largeHeader}>
      <Text role="heading" variant="title" style={styles.largeTitle}>
        {title}
      </Text>
      <View style={styles.largeActions}>{children}</View>
    </View>
  );
}

interface HeaderAction extends LabeledAction {
  isDisabled?: boolean;
}

function HeaderButton({
  isStrong = false,
  ...action
}: HeaderAction & { isStrong?: boolean }): ReactElement {
  return (
    <PressableBase {...action} style={styles.textButton}>
      <Text
        variant={isStrong ? 'bodyStrong' : 'body'}
        color={action.isDisabled ? 'textPrimary' : 'accentText'}
        align={isStrong ? 'right' : 'left'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {action.label}
      </Text>
    </PressableBase>
  );
}

const BACK_ICONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: ChevronDown, label: 'Close' },
};

interface CompactHeaderProps {
  title?: string;
  onBack: () => void;
  backVariant?: 'back' | 'close' | 'cancel';
  action?: HeaderAction;
  /** Custom trailing controls, before `action`. */
  children?: ReactNode;
}

export function CompactHeader({
  title,
  onBack,
  backVariant = 'back',
  action,
  children,
}: CompactHeaderProps): ReactElement {
  // Both sides have the same width, which centers the title.
  const hasTextButton = backVariant === 'cancel' || action !== undefined;
  const sideStyle = [
    styles.side,
    { minWidth: hasTextButton ? TEXT_BUTTON_WIDTH : sizes.minTarget },
  ];
  return (
    <View style={styles.compactHeader}>
      <View style={sideStyle}>
        {backVariant === 'cancel' ? (
          <HeaderButton label="Cancel" onPress={onBack} />
        ) : (
          <IconButton
            {...BACK_ICONS[backVariant]}
            variant="plain"
            iconSize={26}
            iconColor="accentText"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.compactTitle}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.trailingSide]}>
        {children}
        {action && <HeaderButton {...action} isStrong />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  largeHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  largeTitle: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  largeActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactHeader: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  compactTitle: { flexShrink: 1, paddingHorizontal: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  backButton: { marginLeft: -spacing.md },
  textButton: { justifyContent: 'center' },
});
