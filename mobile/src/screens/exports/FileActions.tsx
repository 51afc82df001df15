import type { TripFileEndpoint } from '@duru/core/api/exports';
import { createFileName } from '@duru/core/text/file-name';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import { showErrorToast } from '../../lib/error-message';
import { usePlatform } from '../../lib/services';
import type { KeptFile } from '../../platform/platform';
import { showToast } from '../../store/toast-store';

const ACTIONS = [
  { action: 'save', icon: 'download-outline' },
  { action: 'share', icon: 'share-outline' },
] as const;

interface FileActionsProps {
  endpoint: TripFileEndpoint;
  /** Names the file. */
  title: string;
  /** Tells a screen reader which file the buttons act on. */
  label: string;
  isMainAction?: boolean;
  getFile: () => Promise<KeptFile>;
}

export default function FileActions({
  endpoint,
  title,
  label,
  isMainAction,
  getFile,
}: FileActionsProps) {
  const { t } = useTranslation('tripExports');
  const { files } = usePlatform();
  const description = {
    name: createFileName(title, endpoint.extension),
    mediaType: endpoint.contentType,
  };
  const mutation = useMutation({
    mutationFn: async (action: 'save' | 'share') => {
      const file = await getFile();
      if (action === 'share') {
        await files.shareFile(file, description);
      } else if (await files.saveFile(file, description)) {
        showToast({ message: t('saved', { name: description.name }) });
      }
    },
    onError: showErrorToast,
  });

  return (
    <Row gap="sm">
      {ACTIONS.map(({ action, icon }) => (
        <Column key={action} grows>
          <Button
            label={t(action)}
            aria-label={`${t(action)}: ${label}`}
            icon={icon}
            variant={isMainAction && action === 'share' ? 'primary' : 'secondary'}
            isCompact={!isMainAction}
            isLoading={mutation.isPending && mutation.variables === action}
            disabled={mutation.isPending}
            onPress={() => mutation.mutate(action)}
          />
        </Column>
      ))}
    </Row>
  );
}
