import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { sizes } from '../../style/theme';
import { Button } from '../common/Button';
import { DeviceNotices } from '../common/DeviceNotices';
import { IconButton } from '../common/IconButton';
import { Message } from '../common/Message';
import { Notice, type NoticeProps } from '../common/Notice';
import { Page } from '../common/Page';
import { TextDialog } from '../common/TextDialog';

interface LibraryPageProps<Item> extends Pick<FlatListProps<Item>, 'renderItem' | 'keyExtractor'> {
  title: string;
  maps: Item[];
  whenEmpty: string;
  actions?: ReactNode;
  notices?: ReactNode;
}

export function LibraryNotice(props: NoticeProps): ReactElement {
  return <Notice style={styles.notice} {...props} />;
}

/** What the Library's two tabs share: the bar, the list and the two ways to get a map. */
export function LibraryPage<Item>({
  title,
  maps,
  whenEmpty,
  actions,
  notices,
  ...list
}: LibraryPageProps<Item>): ReactElement {
  const navigation = useNavigation();
  const { ownMaps } = useServices();
  const [isNaming, setIsNaming] = useState(false);

  return (
    <Page
      isAboveTabs
      title={title}
      actions={
        <>
          {actions}
          <IconButton label="Settings" icon="settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <DeviceNotices as={LibraryNotice} />
      {notices}
      {maps.length > 0 ? (
        <FlatList data={maps} initialNumToRender={8} windowSize={5} {...list} />
      ) : (
        <Message icon="route" title="No maps yet" text={whenEmpty} />
      )}
      <View style={styles.buttons}>
        <Button
          label="Enter code"
          icon="dialpad"
          onPress={() => navigation.navigate('AddByCode')}
          style={styles.button}
        />
        <Button
          label="New map"
          icon="add"
          look="filled"
          onPress={() => setIsNaming(true)}
          style={styles.button}
        />
      </View>
      {isNaming && (
        <TextDialog
          title="New map"
          field={{ label: 'Title' }}
          action="Create"
          onSubmit={async (text) => navigation.navigate('Editor', { id: await ownMaps.create(text) })}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.padding, marginTop: sizes.gap },
  buttons: { flexDirection: 'row', gap: sizes.margin, padding: sizes.padding },
  button: { flex: 1, paddingHorizontal: 4 },
});
