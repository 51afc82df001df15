import type { BrowseFilters } from '@duru/core/api/browse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../theme/tokens';
import GuideList from './GuideList';
import RouteList from './RouteList';

const SECTIONS = ['routes', 'estimates', 'guides'] as const;

export default function BrowseScreen() {
  const { t } = useTranslation(['browse', 'common']);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('routes');
  const [filters, setFilters] = useState<BrowseFilters>({});
  return (
    <Screen title={t('common:tab.Browse')} hasBackButton={false} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl
          values={SECTIONS}
          selectedValue={section}
          getLabel={name => t(`section.${name}`)}
          onChange={setSection}
        />
      </View>
      {section === 'guides' ? (
        <GuideList />
      ) : (
        <RouteList key={section} source={section} filters={filters} onFiltersChange={setFilters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
