import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { describeAge, groupCode, type Annotation } from '@route-map/core';
import { useState, type ReactElement } from 'react';
import { useAsk } from '../../contexts/AskContext';
import { useRemoveReceived } from '../../hooks/useRemoveReceived';
import { useSteady } from '../../hooks/useSteady';
import type { AppRoutes } from '../../navigation/routes';
import type { ReceivedMap } from '../../stores/receivedStore';
import { IconButton } from '../common/IconButton';
import { MapHeader, RouteSummary } from '../map/MapHeader';
import { ContentsPage } from './ContentsPage';

function statusOf({ removed, live, problem }: ReceivedMap): string {
  if (removed) return 'Removed';
  if (live) return 'Live';
  return problem ? 'Not live' : 'Connecting…';
}

export function ViewerHeader({
  map,
  onPick,
}: {
  map: ReceivedMap;
  onPick: (annotation: Annotation) => void;
}): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<AppRoutes>>();
  const ask = useAsk();
  const remove = useRemoveReceived();
  const [isListing, setIsListing] = useState(false);
  const leave = useSteady(() => navigation.popTo('Library', { screen: 'Received' }));
  const showList = useSteady(() => setIsListing(true));

  const showOptions = useSteady(async () => {
    const answer = await ask({
      title: map.title,
      message: `Route code ${groupCode(map.code)}\nVersion ${map.version}, uploaded ${describeAge(new Date(map.updated_at), new Date())}`,
      choices: [{ label: 'Remove', look: 'danger' }],
      cancel: 'Close',
    });
    if (answer) await remove(map, leave);
  });

  return (
    <MapHeader
      title={map.title}
      summary={<RouteSummary points={map.payload.points} status={statusOf(map)} />}
      onBack={leave}
    >
      <IconButton label="Signs and notes" icon="format-list-bulleted" onPress={showList} />
      <IconButton label="More" icon="more-vert" onPress={showOptions} />
      {isListing && (
        <ContentsPage
          contents={map.payload}
          onClose={() => setIsListing(false)}
          onPick={(annotation) => {
            setIsListing(false);
            onPick(annotation);
          }}
        />
      )}
    </MapHeader>
  );
}
