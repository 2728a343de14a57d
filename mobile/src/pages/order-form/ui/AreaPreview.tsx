import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Area, Bbox } from '@/shared/api';
import { buildAreaShapes, GERMANY_OUTLINE, getAreaBbox } from '@/shared/geo';
import { spacing } from '@/shared/theme';
import { AreaMap, Button, type IconName, RowGroup } from '@/shared/ui';

const MAP_HEIGHT = 160;
const GERMANY: Area = { type: 'polygon', polygon: GERMANY_OUTLINE };

const EDIT_ICONS: Record<Area['type'], IconName> = {
  viewport: 'crop-free',
  polygon: 'gesture',
  radius: 'map-marker-outline',
};

/** Moves the area into the left half of the map, clear of the button. */
function doubleEastward([west, south, east, north]: Bbox): Bbox {
  return [west, south, east + (east - west), north];
}

interface AreaPreviewProps {
  area: Area | null;
  onEdit: (areaType: Area['type']) => void;
}

export function AreaPreview({ area, onEdit }: AreaPreviewProps): ReactElement {
  const { t } = useTranslation();
  const shapes = useMemo(() => buildAreaShapes(area ?? GERMANY), [area]);
  const target = area ? doubleEastward(getAreaBbox(area)) : getAreaBbox(GERMANY);
  return (
    <RowGroup>
      <AreaMap target={target} height={MAP_HEIGHT} shapes={shapes}>
        {area && (
          <Button
            variant="floating"
            size="medium"
            icon={EDIT_ICONS[area.type]}
            label={t(`orders.area.change.${area.type}`)}
            onPress={() => onEdit(area.type)}
            style={styles.editButton}
          />
        )}
      </AreaMap>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  editButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
