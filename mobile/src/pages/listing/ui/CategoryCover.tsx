import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CATEGORY_ICONS } from '@/entities/listing';
import type { Category } from '@/shared/api';
import { radius, useTheme } from '@/shared/theme';
import { Icon } from '@/shared/ui';

const FAR_SKYLINE =
  'M0 100V52h34V30h26v22h22V14h7v38h36v10h58V48h60v14h34V26h30v14h18V8h7v32h26v16h32v44z';
const NEAR_SKYLINE =
  'M0 100V76l26-14v14l26-14v14l26-14v14h22v18h18V74l38-10 38 10v20h20V70h104v24h14V78l29-9 29 9v22z';
const DOORS =
  'M14 86h12v14H14zM36 86h12v14H36zM58 86h12v14H58zM144 82h24v18h-24zM226 84h14v16h-14zM248 84h14v16h-14zM270 84h14v16h-14zM292 84h14v16h-14zM352 84h18v16h-18z';

interface CategoryCoverProps {
  category: Category;
  height: number;
}

/** The cover of a listing without pictures. */
export function CategoryCover({ category, height }: CategoryCoverProps): ReactElement {
  const { colors, categoryColors } = useTheme();
  const { container, fill, onFill } = categoryColors[category];
  return (
    <View aria-hidden style={[styles.cover, { height, backgroundColor: container }]}>
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 390 100"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Path d={FAR_SKYLINE} fill={fill} opacity={0.12} />
        <Path d={NEAR_SKYLINE + DOORS} fillRule="evenodd" fill={fill} opacity={0.26} />
      </Svg>
      <View style={[styles.disc, { borderColor: colors.markerBorder, backgroundColor: fill }]}>
        <Icon name={CATEGORY_ICONS[category]} size={30} tint={onFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'flex-end' },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 66,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
});
