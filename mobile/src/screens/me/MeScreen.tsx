import { languageSchema } from '@duru/core/language';
import { useTranslation } from 'react-i18next';

import { useHasPack, useMe } from '../../api/account-queries';
import ActionRow from '../../components/ActionRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { saveLanguage } from '../../i18n/language';
import { useLocale } from '../../i18n/use-locale';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import DeleteAccountRow from './DeleteAccountRow';
import ExportDataRow from './ExportDataRow';

const LANGUAGE_NAMES = { en: 'English', ko: '한국어' };

export default function MeScreen() {
  const { t } = useTranslation(['me', 'common', 'packs']);
  const { language } = useLocale();
  const navigation = useAppNavigation();
  const { storage } = useServices();
  const email = useMe().data?.account.email;
  const hasPack = useHasPack('self');
  const packKind = useHasPack('ai') ? 'ai' : 'self';

  return (
    <Screen title={t('common:tab.Me')} hasBackButton={false}>
      <Section title={t('section.account')}>
        <ActionRow
          icon={email ? 'shield-checkmark' : 'shield-outline'}
          title={t('protect.title')}
          subtitle={email ? t('protect.status', { email }) : t('protect.hint')}
          onPress={() => navigation.navigate('ProtectTrips', { email })}
        />
        <ActionRow
          icon="sparkles-outline"
          title={t('packs:title')}
          subtitle={
            hasPack ? t('activePack', { pack: t(`common:packName.${packKind}`) }) : t('packsHint')
          }
          onPress={() => navigation.navigate('Packs')}
        />
      </Section>
      <Section title={t('section.language')}>
        <SegmentedControl
          values={languageSchema.options}
          selectedValue={language}
          getLabel={value => LANGUAGE_NAMES[value]}
          onChange={value => void saveLanguage(storage, value).catch(showErrorToast)}
        />
      </Section>
      <Section title={t('section.data')}>
        <ActionRow
          icon="arrow-undo-outline"
          title={t('deletedTrips.title')}
          onPress={() => navigation.navigate('DeletedTrips')}
        />
        <ExportDataRow />
        <DeleteAccountRow />
      </Section>
      <Section title={t('section.app')}>
        <ActionRow
          icon="information-circle-outline"
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
