import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilterDefinition } from '@/entities/filter';
import { spacing } from '@/shared/theme';
import { RowGroup } from '@/shared/ui';

import { DateField, MultiSelectField, SegmentsField, SingleSelectField } from './choiceFields';
import { InputField, RangeField } from './inputFields';
import { StepperField, SwitchField } from './rowFields';
import { ProximityField, SliderField } from './sliderFields';

export function renderField(definition: FilterDefinition): ReactElement {
  const key = definition.path;
  switch (definition.control) {
    case 'range':
      return <RangeField key={key} definition={definition} />;
    case 'input':
      return <InputField key={key} definition={definition} />;
    case 'slider':
      return <SliderField key={key} definition={definition} />;
    case 'proximity':
      return <ProximityField key={key} definition={definition} />;
    case 'stepper':
      return <StepperField key={key} definition={definition} />;
    case 'switch':
      return <SwitchField key={key} definition={definition} />;
    case 'multiSelect':
      return <MultiSelectField key={key} definition={definition} />;
    case 'singleSelect':
      return <SingleSelectField key={key} definition={definition} />;
    case 'segments':
      return <SegmentsField key={key} definition={definition} />;
    case 'date':
      return <DateField key={key} definition={definition} />;
  }
}

function isRow({ control }: FilterDefinition): boolean {
  return control === 'switch' || control === 'stepper';
}

/** Adjacent rows share a card. Every other field is a card of its own. */
function groupAdjacentRows(definitions: FilterDefinition[]): FilterDefinition[][] {
  const groups: FilterDefinition[][] = [];
  for (const definition of definitions) {
    const lastGroup = groups.at(-1);
    if (isRow(definition) && lastGroup?.every(isRow)) lastGroup.push(definition);
    else groups.push([definition]);
  }
  return groups;
}

/** The controls of `definitions`, bound to the surrounding form of `useFilterForm`. */
export const FilterFields = memo(function FilterFields({
  definitions,
}: {
  definitions: FilterDefinition[];
}): ReactElement {
  return (
    <View style={styles.fields}>
      {groupAdjacentRows(definitions).flatMap((group) =>
        group.every(isRow) ? (
          <RowGroup key={group[0]?.path}>{group.map(renderField)}</RowGroup>
        ) : (
          group.map(renderField)
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ fields: { gap: spacing.xs } });
