import { useController } from 'react-hook-form';

export interface FilterField<Value> {
  value: Value | null;
  setValue: (value: Value | null) => void;
  errorMessage: string | undefined;
}

/** Binds a control to the field `name`. A change also validates the field `dependentName`. */
export function useFilterField<Value>(name: string, dependentName?: string): FilterField<Value> {
  const { field, fieldState } = useController({ name, rules: { deps: dependentName } });
  return { value: field.value, setValue: field.onChange, errorMessage: fieldState.error?.message };
}
