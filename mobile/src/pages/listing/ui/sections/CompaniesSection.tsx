import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '@/shared/theme';
import { ListRow, RowGroup, Section, Text, TextLink } from '@/shared/ui';

const COLLAPSED_COMPANY_COUNT = 4;

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\d]+/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

export function CompaniesSection({
  companies = [],
}: {
  companies?: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (companies.length === 0) return null;
  const shownCompanies = isExpanded ? companies : companies.slice(0, COLLAPSED_COMPANY_COUNT);
  return (
    <Section
      title={t('detail.section.residentCompanies')}
      size="large"
      trailing={
        companies.length > COLLAPSED_COMPANY_COUNT && (
          <TextLink
            label={
              isExpanded ? t('detail.showFewer') : t('detail.showAll', { total: companies.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <RowGroup>
        {shownCompanies.map((company, index) => (
          <ListRow
            key={index}
            title={company}
            leading={
              <View aria-hidden style={styles.monogram}>
                <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
                  {getInitials(company)}
                </Text>
              </View>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  monogram: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceVariant,
  },
}));
