import { useState, type ReactElement } from 'react';
import { useEditorState } from '../../contexts/EditorContext';
import { useEditorKeys } from '../../hooks/useEditorKeys';
import { useEditorTaps } from '../../hooks/useEditorTaps';
import { useWhereAmI } from '../../hooks/useWhereAmI';
import { DeviceNotices } from '../common/DeviceNotices';
import { MapFrame } from '../map/MapFrame';
import { MapNotice } from '../map/MapNotice';
import { PositionMarker } from '../map/PositionMarker';
import { CrossPad } from './CrossPad';
import { EditorDrawing } from './EditorDrawing';
import { EditorHeader } from './EditorHeader';
import { EditorNotes } from './EditorNotes';
import { EditorSheets } from './EditorSheets';
import { EditorToolbar } from './EditorToolbar';

export function EditorMap({ id }: { id: string }): ReactElement {
  const selection = useEditorState((state) => state.selection);
  const hasSheet = useEditorState(({ sheet }) => sheet !== null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { onMap } = useEditorTaps();
  const { position, button } = useWhereAmI();
  useEditorKeys();

  return (
    <>
      <MapFrame
        onTap={onMap}
        top={
          <>
            <EditorHeader id={id} />
            <DeviceNotices as={MapNotice} />
          </>
        }
        overlay={(screen, free) => <EditorNotes screen={screen} free={free} locate={button} />}
        bottom={selection ? <CrossPad selection={selection} /> : <EditorToolbar />}
        sheetHeight={hasSheet ? sheetHeight : 0}
      >
        <EditorDrawing />
        {position && <PositionMarker at={position} />}
      </MapFrame>
      <EditorSheets id={id} onHeight={setSheetHeight} />
    </>
  );
}
