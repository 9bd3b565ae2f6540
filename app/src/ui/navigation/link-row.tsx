import { usePathname } from 'expo-router';

import { ListRow, type ListRowProps } from '../list-row';

import { useOpenDetail } from './navigate';

interface LinkRowProps extends Omit<ListRowProps, 'onPress' | 'isSelected'> {
  href: string;
}

/** A row that opens a detail screen, and is highlighted while that screen is open beside it. */
export function LinkRow({ href, ...row }: LinkRowProps) {
  const openDetail = useOpenDetail();
  const pathname = usePathname();
  return (
    <ListRow {...row} isSelected={pathname.startsWith(href)} onPress={() => openDetail(href)} />
  );
}
