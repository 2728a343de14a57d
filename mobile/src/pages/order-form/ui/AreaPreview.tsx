import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Area, Bbox } from '@/shared/api';
import { buildAreaShapes, getAreaBbox } from '@/shared/geo';
import { spacing } from '@/shared/theme';
import { AreaMap, Button, type IconName, RowGroup } from '@/shared/ui';

const MAP_HEIGHT = 160;

const EDIT_ICONS: Record<Area['type'], IconName> = {
  viewport: 'crop-free',
  polygon: 'gesture',
  radius: 'map-marker-outline',
};

/** Moves the area into the left half of the map, clear of the button. */
function extendBboxEast([west, south, east, north]: Bbox): Bbox {
  return [west, south, east + (east - west), north];
}

interface AreaPreviewProps {
  area: Area;
  onEdit: () => void;
}

export function AreaPreview({ area, onEdit }: AreaPreviewProps): ReactElement {
  const { t } = useTranslation();
  const shapes = useMemo(() => buildAreaShapes(area), [area]);
  return (
    <RowGroup>
      <AreaMap target={extendBboxEast(getAreaBbox(area))} height={MAP_HEIGHT} shapes={shapes}>
        <Button
          variant="floating"
          size="medium"
          icon={EDIT_ICONS[area.type]}
          label={t(`orders.area.change.${area.type}`)}
          onPress={onEdit}
          style={styles.editButton}
        />
      </AreaMap>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  editButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
