import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { getVisibleData, QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetSubscriptionQuery, type SubscriptionDetailResponse } from '@/services/api/generated';

type Props = {
  subscriptionId: string;
  title: string;
  /** Renders its own Screen, since its footer depends on its state. */
  children: (subscription: SubscriptionDetailResponse, header: ReactNode) => ReactNode;
};

/** Loads a subscription, and shows the loading and error states of a screen about it. */
export function SubscriptionScreen({ subscriptionId, title, children }: Props) {
  const query = useGetSubscriptionQuery({ subscriptionId });
  const header = <ScreenHeader title={title} />;
  const subscription = getVisibleData(query);
  if (subscription) {
    return children(subscription, header);
  }
  return (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
