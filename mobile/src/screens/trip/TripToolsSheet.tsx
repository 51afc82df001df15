import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Column from '../../components/Column';
import Sheet from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/routes';

const TOOLS = [
  { screen: 'Assistant', icon: 'sparkles-outline' },
  { screen: 'TripCheck', icon: 'shield-checkmark-outline' },
  { screen: 'Share', icon: 'people-outline' },
  { screen: 'Passes', icon: 'train-outline' },
  { screen: 'Guidebook', icon: 'book-outline' },
  { screen: 'Expenses', icon: 'wallet-outline' },
  { screen: 'Checklist', icon: 'checkbox-outline' },
  { screen: 'Exports', icon: 'download-outline' },
] as const;

interface TripToolsSheetProps {
  tripId: string;
  onClose: () => void;
}

export default function TripToolsSheet({ tripId, onClose }: TripToolsSheetProps) {
  const { t } = useTranslation('trip');
  const navigation = useAppNavigation();
  return (
    <Sheet title={t('tools')} onClose={onClose}>
      <Column gap="sm">
        {TOOLS.map(({ screen, icon }) => (
          <ActionRow
            key={screen}
            icon={icon}
            title={t(`tool.${screen}.title`)}
            subtitle={t(`tool.${screen}.summary`)}
            onPress={() => {
              onClose();
              navigation.navigate(screen, { tripId });
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
