import type { ParseKeys } from 'i18next';
import type { FieldPathByValue } from 'react-hook-form';

import type { Filters, PoiType, Range } from '@/shared/api';
import type { IconName } from '@/shared/ui';

import type { Unit } from './units';

export type Bound = keyof Range;

interface BaseFilter<Value> {
  /** The path in `Filters`, such as `park.freeAreaM2`. Relaxations name a filter by it too. */
  path: FieldPathByValue<Filters, Value | undefined>;
  labelKey: Extract<ParseKeys, `filters.label.${string}` | `listing.poiType.${string}`>;
  /** Lists the filter under "More filters". */
  isSecondary?: boolean;
}

interface NumericFilter<Value> extends BaseFilter<Value> {
  unit: Unit;
  /** The bound that the slider or stepper sets. */
  bound: Bound;
  /** The values that the slider or stepper offers, in ascending order. */
  steps: readonly number[];
  allowsDecimals?: boolean;
  /** Wraps the value in a chip's label, where the unit alone does not identify the filter. */
  chipKey?: Extract<ParseKeys, `filters.chip.${string}`>;
}

/** Two inputs above a slider. */
export interface RangeFilter extends NumericFilter<Range> {
  control: 'range';
}

/** One input above a slider. */
export interface InputFilter extends NumericFilter<number> {
  control: 'input';
}

export interface SliderFilter extends NumericFilter<number> {
  control: 'slider';
}

export interface StepperFilter extends NumericFilter<number> {
  control: 'stepper';
  icon: IconName;
}

export interface SwitchFilter extends BaseFilter<boolean> {
  control: 'switch';
  icon: IconName;
}

/** A switch that reveals a slider, which starts at `initialKm`. */
export interface ProximityFilter extends NumericFilter<number> {
  control: 'proximity';
  poiType: PoiType;
  initialKm: number;
}

export interface FilterOption {
  value: string | number;
  getLabel: () => string;
}

export interface MultiSelectFilter extends BaseFilter<string[]> {
  control: 'multiSelect';
  options: readonly FilterOption[];
}

export interface SingleSelectFilter extends BaseFilter<string | number> {
  control: 'singleSelect' | 'segments';
  options: readonly FilterOption[];
}

/** An ISO date, which the user picks as a number of months from today. */
export interface DateFilter extends BaseFilter<string> {
  control: 'date';
  monthOffsets: readonly number[];
}

export type QuantityFilter =
  RangeFilter | InputFilter | SliderFilter | StepperFilter | ProximityFilter;

export type FilterDefinition =
  QuantityFilter | SwitchFilter | MultiSelectFilter | SingleSelectFilter | DateFilter;
