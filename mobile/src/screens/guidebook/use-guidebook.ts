import { getGuidebook } from '@duru/core/api/exports';
import { languageSchema, type Language } from '@duru/core/language';
import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/api-error';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../lib/services';
import { downloadTripFile, getTripFileKey } from '../../lib/trip-files';
import { useAppNavigation } from '../../navigation/routes';
import type { Files, KeptFile } from '../../platform/platform';

export interface KeptGuidebook {
  file: KeptFile;
  language: Language;
}

const QUERY_NAME = 'kept-guidebook';

/** Falls back to a copy in the other language, which may be all that there is offline. */
async function findGuidebook(
  files: Files,
  tripId: string,
  preferredLanguage: Language,
): Promise<KeptGuidebook | null> {
  for (const language of new Set([preferredLanguage, ...languageSchema.options])) {
    const file = await files.findFile(getTripFileKey(getGuidebook, tripId, language));
    if (file) {
      return { file, language };
    }
  }
  return null;
}

export function useKeptGuidebook(tripId: string) {
  const { files } = useServices().platform;
  const { language } = useLocale();
  return useQuery({
    queryKey: [QUERY_NAME, tripId, language],
    queryFn: () => findGuidebook(files, tripId, language),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useGenerateGuidebook(tripId: string) {
  const services = useServices();
  const navigation = useAppNavigation();
  const { language } = useLocale();
  return useMutation({
    mutationFn: () => downloadTripFile(services, getGuidebook, tripId, language),
    onSuccess: () => services.queryClient.invalidateQueries({ queryKey: [QUERY_NAME, tripId] }),
    onError: error => {
      if (hasErrorCode(error, 'pack_required')) {
        navigation.navigate('Packs', { requiredKind: 'self' });
      }
    },
  });
}
