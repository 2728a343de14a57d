import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { collectFactValues } from '@/entities/listing';
import type { ListingDetail } from '@/shared/api';
import { defineStyles, spacing } from '@/shared/theme';
import { Banner } from '@/shared/ui';

import { CategorySections } from './CategorySections';
import { ContactSheet } from './contact/ContactSheet';
import { CoverScrollView } from './CoverScrollView';
import { ExposeActions } from './ExposeActions';
import { ExposeTitle } from './ExposeTitle';
import { HeroCard } from './HeroCard';
import { buildHero } from '../model/hero';
import { listKeyFacts } from '../model/keyFacts';
import { ContactsSection } from './sections/ContactsSection';
import { TileSection } from './sections/TileSection';
import { SourceNote } from './SourceNote';

interface ExposeProps {
  listing: ListingDetail;
  offlineBanner: ReactNode;
}

export function Expose({ listing, offlineBanner }: ExposeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [contactIndex, setContactIndex] = useState<number | null>(null);
  const values = collectFactValues(listing);
  const hero = buildHero(listing.category, values);
  const isWithdrawn = listing.status === 'withdrawn';
  return (
    <View style={styles.screen}>
      <CoverScrollView listing={listing}>
        <View style={styles.content}>
          <View style={styles.summary}>
            <ExposeTitle listing={listing} values={values} />
            {isWithdrawn && (
              <Banner
                icon="cancel"
                tone="error"
                title={t('listing.status.withdrawn')}
                message={t('detail.withdrawn.message')}
              />
            )}
            {offlineBanner}
            <HeroCard hero={hero} category={listing.category} offer={values.offer} />
          </View>
          <TileSection
            title={t('detail.section.keyFacts')}
            facts={listKeyFacts(listing.category, values, hero)}
          />
          <CategorySections listing={listing} values={values} />
          {!isWithdrawn && <ContactsSection contacts={listing.contacts} onOpen={setContactIndex} />}
          <SourceNote listing={listing} />
        </View>
      </CoverScrollView>
      <ExposeActions listing={listing} onContact={() => setContactIndex(0)} />
      {contactIndex !== null && (
        <ContactSheet
          listing={listing}
          contactIndex={contactIndex}
          onSelect={setContactIndex}
          onClose={() => setContactIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.xl, padding: spacing.screenPadding },
  summary: { gap: spacing.md },
}));
