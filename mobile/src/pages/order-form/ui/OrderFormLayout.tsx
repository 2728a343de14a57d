import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useReducedMotion } from 'react-native-reanimated';

import { useOrders } from '@/entities/search-order';
import { useUser } from '@/entities/session';
import { useOrderFormSource } from '@/features/save-search-order';

import {
  buildValuesFromCriteria,
  buildValuesFromOrder,
  orderFormSchema,
} from '../model/formValues';

/** Holds the form's state above its screens, so that choosing an area or filters loses no input. */
export function OrderFormLayout(): ReactElement {
  const { criteria, editedOrderId } = useOrderFormSource();
  const editedOrder = useOrders(useUser()?.id).data?.find(({ id }) => id === editedOrderId);
  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: editedOrder
      ? buildValuesFromOrder(editedOrder)
      : buildValuesFromCriteria(criteria),
  });
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <FormProvider {...form}>
      <Stack screenOptions={{ headerShown: false, animation }} />
    </FormProvider>
  );
}
