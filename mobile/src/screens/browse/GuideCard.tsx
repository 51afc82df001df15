import type { City } from '@duru/core/catalogue/city';
import { memo } from 'react';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';

interface GuideCardProps {
  city: City;
}

function GuideCard({ city }: GuideCardProps) {
  const { getCitySummary, getName, getCountryName } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('CityGuide', { cityId: city.id })}>
      <Row>
        <Column gap="xs" grows>
          <Row wraps>
            <Text variant="subtitle">{getName(city)}</Text>
            <Text variant="caption">{getCountryName(city.country)}</Text>
          </Row>
          <Text>{getCitySummary(city)}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}

export default memo(GuideCard);
