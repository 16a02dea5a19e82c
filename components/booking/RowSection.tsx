import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';

/** A titled group of rows, which is left out when it has none. */
export function RowSection({ title, rows }: { title: string; rows: ReactElement[] }) {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
