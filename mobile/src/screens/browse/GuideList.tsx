import type { City } from '@duru/core/catalogue/city';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import SearchPill from '../../components/SearchPill';
import Section from '../../components/Section';
import { searchCities } from '../../lib/cities';
import { spacing } from '../../theme/tokens';
import ScreenList from '../../components/ScreenList';
import GuideCard from './GuideCard';

const renderCard = ({ item }: { item: City }) => <GuideCard city={item} />;

export default function GuideList() {
  const { t } = useTranslation(['browse', 'search']);
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <ScreenList
      data={searchCities(query).filter(city => city.hasGuide)}
      keyExtractor={city => city.id}
      renderItem={renderCard}
      ListHeaderComponent={
        <Column gap="xs" style={styles.header}>
          <SearchPill label={t('search:searchCities')} value={text} onChangeText={setText} />
          {!query && <Section title={t('popularCities')} />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title={t('search:noMatch')} message={t('search:noMatchHint')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
