import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGetSubscriptionQuery, type SubscriptionDetailResponse } from '@/services/api/generated';
import { getErrorCode } from '@/services/api/errors';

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
  if (query.currentData && getErrorCode(query.error) !== 'not_found') {
    return children(query.currentData, header);
  }
  return (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
