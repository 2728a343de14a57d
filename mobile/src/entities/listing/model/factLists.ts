import { t } from 'i18next';

import type { Certificate, Industry, LocalService, Process, Service } from '@/shared/api';

interface ListValues {
  services: Service;
  industries: Industry;
  processes: Process;
  certificates: Certificate;
  localServices: LocalService;
}

export type ListKey = keyof ListValues;

export interface ListEntry<Value = string> {
  value: Value;
  label: string;
}

const LABEL_GETTERS: { [Key in ListKey]: (value: ListValues[Key]) => string } = {
  services: (service) => t(`listing.service.${service}`),
  industries: (industry) => t(`listing.industry.${industry}`),
  processes: (process) => t(`listing.process.${process}`),
  certificates: (certificate) => t(`listing.certificate.${certificate}`),
  localServices: (service) => t(`detail.localService.${service}`),
};

/** Returns the entries of a fact that is a set. An empty set means that the fact is unknown. */
export function describeList<Key extends ListKey>(
  values: { [Name in ListKey]?: ListValues[Name][] },
  key: Key,
): ListEntry<ListValues[Key]>[] {
  const list: ListValues[Key][] = values[key] ?? [];
  return list.map((value) => ({ value, label: LABEL_GETTERS[key](value) }));
}
