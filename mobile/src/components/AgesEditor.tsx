import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from './ActionRow';
import AgesSheet from './AgesSheet';

interface AgesEditorProps {
  trip: Trip;
}

/** A row that shows the travellers' ages, and opens a sheet that edits them on the trip. */
export default function AgesEditor({ trip }: AgesEditorProps) {
  const { t } = useTranslation('ages');
  const [isEditing, setIsEditing] = useState(false);
  const ages = trip.ages.slice(0, trip.travellers);
  const adultCount = trip.travellers - ages.length;
  const summary = [
    adultCount > 0 && t('adults', { count: adultCount }),
    ages.length > 0 && t('aged', { ages: ages.join(', ') }),
  ];
  return (
    <>
      <ActionRow
        icon="people-outline"
        title={t('title')}
        subtitle={summary.filter(Boolean).join(' · ')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AgesSheet trip={trip} onClose={() => setIsEditing(false)} />}
    </>
  );
}
