import { router, type Href } from 'expo-router';
import type { ComponentProps } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function LinkRow({ href, ...row }: ComponentProps<typeof ListRow> & { href: Href }) {
  return <ListRow {...row} onPress={() => router.push(href)} />;
}
