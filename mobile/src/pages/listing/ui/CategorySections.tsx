import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFacts, ECONOMY_KEYS } from '@/entities/listing';
import { useProviderProfile } from '@/entities/provider-profile';
import type { Category } from '@/shared/api';

import type { ListingProps } from './listingProps';
import { listEquipment, listLocalServices, listQualifications } from '../model/features';
import { BuildingSection } from './sections/BuildingSection';
import { CompaniesSection } from './sections/CompaniesSection';
import { DescriptionSection } from './sections/DescriptionSection';
import { FeatureSection } from './sections/FeatureSection';
import { LocationSection } from './sections/LocationSection';
import { PlanSection } from './sections/PlanSection';
import { PropertyCostsSection } from './sections/PropertyCostsSection';
import { SiteCostsSection } from './sections/SiteCostsSection';
import { TileSection } from './sections/TileSection';

function SiteSections({ listing, values }: ListingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LocationSection listing={listing} values={values} />
      <SiteCostsSection listing={listing} values={values} />
      <TileSection
        title={t('detail.section.economy')}
        note={values.district ?? undefined}
        facts={describeFacts(values, ECONOMY_KEYS)}
      />
    </>
  );
}

function ParkSections({ listing, values }: ListingProps): ReactElement {
  return (
    <>
      <DescriptionSection listing={listing} />
      <PlanSection values={values} />
      <SiteSections listing={listing} values={values} />
      <CompaniesSection companies={values.residentCompanies} />
      <FeatureSection name="localServices" features={listLocalServices(values)} />
    </>
  );
}

function PropertySections({ listing, values }: ListingProps): ReactElement {
  return (
    <>
      <FeatureSection name="equipment" layout="checklist" features={listEquipment(values)} />
      <DescriptionSection listing={listing} />
      <PropertyCostsSection values={values} />
      <BuildingSection listing={listing} values={values} />
      <SiteSections listing={listing} values={values} />
    </>
  );
}

function ProviderSections({ listing, values }: ListingProps): ReactElement {
  const { services, industries, processes, certificates } = listQualifications(
    values,
    useProviderProfile(),
  );
  return (
    <>
      <FeatureSection name="services" layout="checklist" features={services} />
      <FeatureSection name="industries" features={industries} />
      <FeatureSection name="processes" features={processes} />
      <FeatureSection name="certificates" features={certificates} />
      <DescriptionSection listing={listing} />
      <LocationSection listing={listing} values={values} />
    </>
  );
}

function WarehouseSections({ listing, values }: ListingProps): ReactElement {
  const { processes, certificates } = listQualifications(values);
  return (
    <>
      <FeatureSection name="warehouseProcesses" layout="checklist" features={processes} />
      <FeatureSection name="certificates" features={certificates} />
      <DescriptionSection listing={listing} />
      <LocationSection listing={listing} values={values} />
    </>
  );
}

const SECTIONS: Record<Category, ComponentType<ListingProps>> = {
  park: ParkSections,
  property: PropertySections,
  provider: ProviderSections,
  warehouse: WarehouseSections,
};

/** The sections between the key facts and the contacts. Each renders nothing without data. */
export function CategorySections(props: ListingProps): ReactElement {
  const Sections = SECTIONS[props.listing.category];
  return <Sections {...props} />;
}
