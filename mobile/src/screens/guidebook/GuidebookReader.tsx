import { getGuidebook } from '@duru/core/api/exports';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useLocale } from '../../i18n/use-locale';
import { showErrorToast } from '../../lib/error-message';
import { usePlatform } from '../../lib/services';
import { hasUnsentChanges } from '../../store/stored-trip';
import { useTripEntry } from '../../store/trip-hooks';
import FileActions from '../exports/FileActions';
import { useGenerateGuidebook, type KeptGuidebook } from './use-guidebook';
import { spacing } from '../../theme/tokens';

interface GuidebookReaderProps {
  trip: Trip;
  guidebook: KeptGuidebook;
}

export default function GuidebookReader({
  trip,
  guidebook: { file, language },
}: GuidebookReaderProps) {
  const { t } = useTranslation('guidebook');
  const { PdfViewer } = usePlatform();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { mutate, isPending } = useGenerateGuidebook(trip.id);
  const entry = useTripEntry(trip.id);
  const hasTripChanged =
    file.version < trip.version || (entry !== undefined && hasUnsentChanges(entry.stored));
  const isInOtherLanguage = useLocale().language !== language;
  const regenerateGuidebook = () => mutate(undefined, { onError: showErrorToast });

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="refresh"
          label={t('regenerate')}
          disabled={isPending}
          onPress={regenerateGuidebook}
        />
      }
      footer={
        <FileActions
          endpoint={getGuidebook}
          title={trip.title}
          label={t('title')}
          isMainAction
          getFile={() => Promise.resolve(file)}
        />
      }>
      {(isPending || hasTripChanged || isInOtherLanguage) && (
        <View style={styles.notice}>
          {isPending ? (
            <Notice icon="book-outline" tone="accent" message={t('generating')} />
          ) : (
            <Notice tone="warning" message={t(hasTripChanged ? 'tripChanged' : 'otherLanguage')}>
              <Button label={t('update')} isCompact onPress={regenerateGuidebook} />
            </Notice>
          )}
        </View>
      )}
      {hasViewerFailed ? (
        <EmptyState
          icon="document-outline"
          title={t('viewerFailed.title')}
          message={t('viewerFailed.message')}
          action={{ label: t('viewerFailed.retry'), onPress: () => setHasViewerFailed(false) }}
        />
      ) : (
        <PdfViewer file={file} label={t('title')} onError={() => setHasViewerFailed(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
