import { STREET_ZOOM, type FoundPlace } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useMapCamera } from '../../contexts/MapCameraContext';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { sizes, typography } from '../../style/theme';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { PageModal } from '../common/PageModal';
import { Row } from '../common/Row';

const REMARKS = {
  idle: 'Search for a city, a street or a place, or paste coordinates.',
  searching: 'Searching…',
  slow: 'The search is slow. Still trying…',
  none: 'No place matches. Check the spelling, or paste coordinates.',
};

export function PlaceSearchPage({ onClose }: { onClose: () => void }): ReactElement {
  const camera = useMapCamera();
  const [near] = useState(() => camera.live.getState().camera);
  const [text, setText] = useState('');
  const [goesToFirst, setGoesToFirst] = useState(false);

  const goTo = (place: FoundPlace): void => {
    camera.centre(place, place.zoom ?? STREET_ZOOM);
    onClose();
  };
  const search = usePlaceSearch(text, near, goesToFirst ? goTo : undefined);

  return (
    <PageModal
      label="Search"
      onBack={onClose}
      title={
        <View style={styles.field}>
          <Field
            autoFocus
            isLabelHidden
            label="Address or place"
            placeholder="Address or place"
            enterKeyHint="search"
            autoCorrect={false}
            onChangeText={(typed) => {
              setText(typed);
              setGoesToFirst(false);
            }}
            onSubmitEditing={() => setGoesToFirst(true)}
          />
        </View>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        {search.state === 'found' ? (
          search.places.map((place, index) => (
            <Row key={index} icon="place" title={place.label} onPress={() => goTo(place)} />
          ))
        ) : search.state === 'failed' ? (
          <Notice
            tone="error"
            text="The search failed."
            detail={search.reason}
            action={{ label: 'Search again', onPress: search.retry }}
            style={styles.remark}
          />
        ) : (
          <Text aria-live="polite" style={[typography.detail, styles.remark]}>
            {REMARKS[search.state]}
          </Text>
        )}
      </ScrollView>
    </PageModal>
  );
}

const styles = StyleSheet.create({ field: { paddingEnd: 10 }, remark: { margin: sizes.padding } });
