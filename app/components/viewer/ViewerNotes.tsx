import { POSITION_NAMES, type Note } from '@route-map/core';
import { useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { NotesOverlay } from '../notes/NotesOverlay';
import { LargeText } from './LargeText';

/** The notes over the Viewer's map. A tap on one, cut or folded or not, shows all of it. */
export function ViewerNotes(props: Omit<ComponentProps<typeof NotesOverlay>, 'onPress'>): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = props.notes.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);
  return (
    <>
      <NotesOverlay {...props} onPress={useCallback(({ id }: Note) => setOpenId(id), [])} />
      {open && (
        <Dialog title={`${POSITION_NAMES[open.position]} note`} onDismiss={close}>
          <LargeText text={open.text} color={open.text_color} background={open.bg_color} />
          <Button label="Close" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
