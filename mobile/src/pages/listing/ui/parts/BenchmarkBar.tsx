import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPercent } from '@/shared/i18n';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Text } from '@/shared/ui';

import type { Benchmark, Median } from '../../model/benchmark';

const TRACK_HEIGHT = 12;
/** Nearer to an end of the scale than this, the value's label would cover that end's label. */
const MIN_END_CLEARANCE = 30;

interface ScaleLabelProps {
  children: ReactNode;
  align?: 'left' | 'right';
}

function ScaleLabel(props: ScaleLabelProps): ReactElement {
  return (
    <Text
      variant="caption"
      color="textTertiary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}

/** The labels run outward from their ticks, so that close medians never overlap. */
function MedianLabels({ medians }: { medians: Median[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.spacedRow}>
      {medians.map(({ scope, rate, position }, index) => (
        <View
          key={scope}
          style={[styles.medianLabel, { width: `${index === 0 ? position : 100 - position}%` }]}
        >
          <ScaleLabel align={index === 0 ? 'right' : 'left'}>
            <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatPercent(rate)}
            </Text>
            {`\n${t(`detail.benchmark.${scope}.median`)}`}
          </ScaleLabel>
        </View>
      ))}
    </View>
  );
}

export function BenchmarkBar({ benchmark }: { benchmark: Benchmark }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rate, position, minRate, maxRate, medians } = benchmark;
  return (
    <View style={styles.bar}>
      <View>
        <View aria-hidden style={[styles.spacedRow, styles.bounds]}>
          <ScaleLabel>{position >= MIN_END_CLEARANCE && formatPercent(minRate)}</ScaleLabel>
          <ScaleLabel>{100 - position >= MIN_END_CLEARANCE && formatPercent(maxRate)}</ScaleLabel>
        </View>
        <View style={[styles.valueLabel, { left: `${position - 50}%` }]}>
          <Text variant="label" color="onSelected" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('detail.benchmark.here', { rate: formatPercent(rate) })}
          </Text>
        </View>
      </View>
      <View>
        <View style={styles.track}>
          {medians.map((median) => (
            <View key={median.scope} style={[styles.band, { left: `${median.position}%` }]} />
          ))}
        </View>
        {medians.map((median) => (
          <View key={median.scope} style={[styles.medianTick, { left: `${median.position}%` }]} />
        ))}
        <View style={[styles.valueTick, { left: `${position}%` }]} />
      </View>
      <MedianLabels medians={medians} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: { gap: spacing.xs },
  spacedRow: { flexDirection: 'row', justifyContent: 'space-between' },
  bounds: { position: 'absolute', left: 0, right: 0, bottom: -spacing.xxs },
  valueLabel: {
    alignSelf: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.selected,
  },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  // The bands are translucent, so the part above both medians is the darkest.
  band: {
    position: 'absolute',
    right: 0,
    height: TRACK_HEIGHT,
    opacity: 0.4,
    backgroundColor: colors.textTertiary,
  },
  medianTick: {
    position: 'absolute',
    width: 2,
    height: 34,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.borderControl,
  },
  valueTick: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.xxs,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.selected,
  },
  medianLabel: { paddingHorizontal: 6 },
}));
