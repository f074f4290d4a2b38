import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface IncomePromptProps {
  title: string;
  message: string;
  illustration?: ReactNode;
}

/** Replaces a result that needs today's income, and opens the income form. */
export function IncomePrompt(props: IncomePromptProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState {...props} tone="accent">
      <Button label="Add your income" onPress={() => navigation.navigate('Income')} />
    </EmptyState>
  );
}
