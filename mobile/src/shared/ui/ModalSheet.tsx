import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { defineStyles, durationsMs, radius, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const CLOSING_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted. */
export function ModalSheet({ title, onClose, children, footer }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.xs)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    });
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="tonal"
                iconSize={sizes.iconMedium}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.md },
}));
