import { revokeLink, type ShareLink } from '@duru/core/api/sharing';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useApiMutation } from '../../api/queries';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { showErrorToast } from '../../lib/error-message';
import { colors, radii, spacing } from '../../theme/tokens';
import { useRefreshLinks, useSendLink } from './link-queries';

interface LinkActionsProps {
  trip: Trip;
  link: ShareLink;
}

export default function LinkActions({ trip, link }: LinkActionsProps) {
  const { t } = useTranslation('share');
  const sendLink = useSendLink(trip);
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useApiMutation(revokeLink, {
    onSuccess: useRefreshLinks(),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      <Row style={styles.url}>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" grows>
          {link.url}
        </Text>
        <IconButton
          icon="open-outline"
          label={t('openPage')}
          onPress={() => void Linking.openURL(link.url).catch(showErrorToast)}
        />
      </Row>
      <Row wraps>
        <Button
          isCompact
          icon="share-outline"
          label={t('send')}
          style={styles.send}
          onPress={() => sendLink(link)}
        />
        <Button
          isCompact
          variant="danger"
          label={t('revoke.confirm')}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmSheet
          title={t('revoke.title')}
          message={t(`revoke.${link.kind}`)}
          confirmLabel={t('revoke.confirm')}
          isLoading={revocation.isPending}
          onConfirm={() => revocation.mutate({ params: { id: trip.id, linkId: link.id } })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  url: { paddingLeft: spacing.md, borderRadius: radii.field, backgroundColor: colors.surface },
  send: { flexGrow: 1 },
});
