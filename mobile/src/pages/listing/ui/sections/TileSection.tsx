import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fact } from '@/entities/listing';
import { spacing } from '@/shared/theme';
import { Card, Icon, Section, Text, useHasLargeText } from '@/shared/ui';

interface TileSectionProps {
  title: string;
  facts: Fact[];
  note?: string;
}

export function TileSection({ title, facts, note }: TileSectionProps): ReactElement | null {
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  if (facts.length === 0) return null;
  return (
    <Section title={title} note={note} size="large">
      <View style={styles.tiles}>
        {facts.map(({ key, label, icon, text }) => (
          <Card key={key} accessible style={[styles.tile, { flexBasis }]}>
            <View style={styles.heading}>
              <Text variant="caption" color="textTertiary" style={styles.label}>
                {label}
              </Text>
              <Icon name={icon} color="textTertiary" />
            </View>
            <Text variant="heading">{text}</Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  label: { flex: 1, paddingTop: 2 },
});
