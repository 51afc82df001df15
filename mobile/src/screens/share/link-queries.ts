import { createLink, listLinks, type ShareLink } from '@duru/core/api/sharing';
import type { Trip } from '@duru/core/trip/trip';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getQueryKey } from '../../api/queries';
import { useLocale } from '../../i18n/use-locale';
import { showErrorToast } from '../../lib/error-message';
import { useServices, type Services } from '../../lib/services';

export type LinkTarget = Pick<ShareLink, 'kind' | 'estimateId'>;

export function getLinkSubject({ kind, estimateId }: LinkTarget) {
  if (kind === 'edit') {
    return 'invite';
  }
  return estimateId ? 'estimate' : 'itinerary';
}

export function findLink(links: ShareLink[], { kind, estimateId }: LinkTarget) {
  return links.find(link => link.kind === kind && link.estimateId === estimateId);
}

async function fetchLinks({ api, tripSync }: Services, tripId: string): Promise<ShareLink[]> {
  await tripSync.pushTrip(tripId);
  return (await api.call(listLinks, { params: { id: tripId } })).links;
}

export function useLinks(tripId: string) {
  const services = useServices();
  return useQuery({
    queryKey: getQueryKey(listLinks, { params: { id: tripId } }),
    queryFn: () => fetchLinks(services, tripId),
    staleTime: 0,
  });
}

export function useRefreshLinks() {
  const { queryClient } = useServices();
  return () => queryClient.invalidateQueries({ queryKey: getQueryKey(listLinks) });
}

/** The returned function opens the phone's share sheet. */
export function useSendLink({ title }: Trip): (link: ShareLink) => void {
  const { t } = useTranslation('share');
  const { language } = useLocale();
  const { sharing } = useServices().platform;
  return link => {
    const message = t(`link.${getLinkSubject(link)}.message`, { title });
    // A chat app's server fetches the preview, so the reader's own language is not known.
    sharing.shareText(`${message}\n${link.url}?lang=${language}`).catch(showErrorToast);
  };
}

/** Sends the active link to a target, which is created if there is none. */
export function useShareLink(trip: Trip) {
  const services = useServices();
  const refreshLinks = useRefreshLinks();
  const sendLink = useSendLink(trip);
  return useMutation({
    mutationFn: async (target: LinkTarget) =>
      findLink(await fetchLinks(services, trip.id), target) ??
      (await services.api.call(createLink, { params: { id: trip.id }, body: target })).link,
    onSuccess: link => {
      sendLink(link);
      return refreshLinks();
    },
    onError: showErrorToast,
  });
}
