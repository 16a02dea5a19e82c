import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';

/** The content of a Card's price footer. */
export function TotalLine({ label, amountCents }: { label: string; amountCents: number }) {
  const { formatMoney } = useFormatters();
  return (
    <>
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
      <AppText variant="heading">{formatMoney(amountCents)}</AppText>
    </>
  );
}
