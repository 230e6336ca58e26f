import { POSITION_NAMES, type Note } from '@route-map/core';
import { useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { NotesOverlay } from '../notes/NotesOverlay';
import { LargeText } from './LargeText';

/** A long note scrolls within this part of the window, so that Close stays in sight. */
const TEXT_SHARE = 0.55;

/** The notes over the Viewer's map. A tap on one, cut or folded or not, shows all of it. */
export function ViewerNotes(props: Omit<ComponentProps<typeof NotesOverlay>, 'onPress'>): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const { height } = useWindowDimensions();
  const open = props.notes.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);
  return (
    <>
      <NotesOverlay {...props} onPress={useCallback(({ id }: Note) => setOpenId(id), [])} />
      {open && (
        <Dialog title={`${POSITION_NAMES[open.position]} note`} onDismiss={close}>
          <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            tabIndex={0}
            style={{ maxHeight: height * TEXT_SHARE }}
          >
            <LargeText text={open.text} color={open.text_color} background={open.bg_color} />
          </ScrollView>
          <Button label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
