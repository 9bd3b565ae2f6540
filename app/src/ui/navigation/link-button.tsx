import type { Href } from 'expo-router';

import { type ButtonProps, OnlineButton } from '../button';

import { useOpenDetail } from './navigate';

/** Opens a form. It is disabled while offline, so nobody types what cannot be saved. */
export function LinkButton({ href, ...button }: Omit<ButtonProps, 'onPress'> & { href: Href }) {
  const openDetail = useOpenDetail();
  return <OnlineButton {...button} onPress={() => openDetail(href)} />;
}
