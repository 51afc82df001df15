import { exportAccount } from '@duru/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import ActionRow from '../../components/ActionRow';
import { showErrorToast } from '../../lib/error-message';
import { useServices, type Services } from '../../lib/services';
import { showToast } from '../../store/toast-store';
import { colors } from '../../theme/tokens';

const DOWNLOAD_TARGET = { key: 'account-export', extension: 'json' };

/** Resolves to false when the user declines to save the file. */
async function saveExport({ api, platform: { files }, tripSync }: Services): Promise<boolean> {
  await tripSync.syncAllTrips().catch(console.warn);
  const file = await api.download(files, exportAccount, {}, DOWNLOAD_TARGET);
  return files.saveFile(file, { name: 'duru-data.json', mediaType: 'application/json' });
}

export default function ExportDataRow() {
  const { t } = useTranslation('me');
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => saveExport(services),
    onSuccess: isSaved => {
      if (isSaved) {
        showToast({ message: t('export.saved') });
      }
    },
    onError: showErrorToast,
  });

  return (
    <ActionRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.hint')}
      disabled={isPending}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.heading} /> : undefined}
      onPress={() => mutate()}
    />
  );
}
