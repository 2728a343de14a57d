import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@/shared/theme';
import {
  ActionBar,
  Button,
  type ButtonProps,
  NavigationBar,
  Screen,
  ScreenScrollView,
} from '@/shared/ui';

import { FormFailure } from './FormFailure';
import { FormHeading, type FormHeadingProps } from './FormHeading';
import type { TextValues } from '../model/useAccountForm';

interface FormScreenProps<Values extends TextValues> extends FormHeadingProps {
  form: UseFormReturn<Values>;
  title: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

export function FormScreen<Values extends TextValues>({
  form,
  title,
  submitButton,
  children,
  ...headingProps
}: FormScreenProps<Values>): ReactElement {
  return (
    <FormProvider {...form}>
      <Screen
        background="surface"
        header={<NavigationBar title={title} />}
        footer={
          <ActionBar>
            <FormFailure />
            <Button {...submitButton} isLoading={form.formState.isSubmitting} />
          </ActionBar>
        }
      >
        <ScreenScrollView contentContainerStyle={styles.content}>
          <FormHeading {...headingProps} />
          {children}
        </ScreenScrollView>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xl } });
