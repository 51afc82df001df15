import { extractLinkToken } from '@duru/core/sharing/link-token';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { useAppNavigation } from '../../navigation/routes';

/** Holds an invite that arrived before the user had passed Start. */
const usePendingInvite = create<{ token?: string }>(() => ({}));

function handleUrl(url: string | null | undefined): void {
  const token = url && extractLinkToken(url);
  if (token) {
    usePendingInvite.setState({ token });
  }
}

/** Returns a function that stops watching. */
export function watchInviteLinks(): () => void {
  Linking.getInitialURL().then(handleUrl, console.warn);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

/** Call it from a component that is mounted only while there is an account. */
export function useOpenPendingInvite(): void {
  const navigation = useAppNavigation();
  const { token } = usePendingInvite();
  useEffect(() => {
    if (token) {
      usePendingInvite.setState({ token: undefined });
      navigation.navigate('Join', { token });
    }
  }, [navigation, token]);
}
