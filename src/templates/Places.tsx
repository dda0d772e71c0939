import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { AddGpsPlaceButton } from '@/components/places/AddGpsPlaceButton';
import { DeletePlaceDialog } from '@/components/places/DeletePlaceDialog';
import { PlaceActions } from '@/components/places/PlaceActions';
import { PlaceRow } from '@/components/places/PlaceRow';
import { PrivacyNote } from '@/components/places/PrivacyNote';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Place } from '@/domain/places/place';
import { useNow } from '@/hooks/useNow';
import { usePlacesStore } from '@/stores/places.store';

export function Places() {
  const { t } = useTranslation();
  const router = useRouter();
  const nowMs = useNow();
  const places = usePlacesStore((store) => store.places);
  const activatePlace = usePlacesStore((store) => store.activatePlace);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const shownPlaceCount = useRef(places.length);

  function scrollToAddedPlace() {
    if (places.length > shownPlaceCount.current) scrollRef.current?.scrollToEnd();
    shownPlaceCount.current = places.length;
  }

  function editPlace({ id }: Place) {
    setExpandedId(null);
    router.navigate({ pathname: '/places/[id]', params: { id } });
  }

  return (
    <Screen>
      <StackHeader title={t('places.title')} />
      {places.length === 0 ? (
        <EmptyState
          illustration="map-marker-outline"
          title={t('places.emptyTitle')}
          message={t('places.emptyMessage')}
        >
          <PrivacyNote />
        </EmptyState>
      ) : (
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToAddedPlace}
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow pt-2.5"
        >
          {places.map((place, index) => (
            <PlaceRow
              key={place.id}
              place={place}
              nowMs={nowMs}
              hasDivider={!place.isActive && places[index + 1]?.isActive === false}
              isExpanded={place.id === expandedId}
              onActivate={() => activatePlace(place.id)}
              onToggle={() => setExpandedId(place.id === expandedId ? null : place.id)}
            >
              <PlaceActions
                place={place}
                onEdit={() => editPlace(place)}
                onDelete={() => setPlaceToDelete(place)}
              />
            </PlaceRow>
          ))}
          <View className="mt-auto px-5 pt-4">
            <PrivacyNote />
          </View>
        </ScrollView>
      )}
      <View className="gap-2.5 px-5 py-3">
        <AddGpsPlaceButton variant="secondary" />
        <Button
          icon="plus"
          label={t('places.add')}
          onPress={() => router.navigate('/places/new')}
        />
      </View>
      {placeToDelete && (
        <DeletePlaceDialog place={placeToDelete} onClose={() => setPlaceToDelete(null)} />
      )}
    </Screen>
  );
}
