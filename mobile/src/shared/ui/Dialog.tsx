import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { defineStyles, radius, spacing, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
  onClose: () => void;
  tone?: Tone;
  cancelLabel?: string;
}

/** Open for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  message,
  action,
  onClose,
  tone = 'warning',
  cancelLabel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <IconTile icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textTertiary" align="center">
          {message}
        </Text>
        <View style={styles.actions}>
          <Button {...action} />
          <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxxl,
  },
  dialog: {
    flexGrow: 0,
    width: 326,
    maxWidth: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xl },
  title: { marginTop: spacing.xs },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.sm },
}));
