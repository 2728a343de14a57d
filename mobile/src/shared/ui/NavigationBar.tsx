import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '../lib';
import { defineStyles, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';

interface NavigationBarProps {
  title: string;
  /** `close` is for screens that slide up from the bottom. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  action?: TextLinkProps;
  hasBorder?: boolean;
}

export function NavigationBar({
  title,
  dismissal = 'back',
  onDismiss = goBack,
  action,
  hasBorder = true,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, hasBorder && styles.border]}>
      <View style={styles.side}>
        <IconButton
          icon={dismissal === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${dismissal}`)}
          onPress={onDismiss}
        />
      </View>
      <Text
        role="heading"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{action && <TextLink {...action} />}</View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.navigationBar,
    paddingHorizontal: 6,
  },
  border: { borderBottomWidth: sizes.borderWidth, borderBottomColor: colors.border },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end', right: spacing.screenPadding - 6 },
  title: { maxWidth: '62%' },
}));
