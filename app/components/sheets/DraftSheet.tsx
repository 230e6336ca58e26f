import { userText, type MapContents } from '@route-map/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '../../contexts/EditorContext';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { sizes } from '../../style/theme';
import { Button } from '../common/Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface DraftSheetProps {
  title: string;
  text: string;
  /** Undefined for something new. */
  savedText: string | undefined;
  limit: number;
  placeholder: string;
  besideText?: ReactNode;
  onText: (text: string) => void;
  save: (contents: MapContents, text: string) => MapContents;
  remove: (contents: MapContents) => MapContents;
  onSaved?: () => void;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** What the Note Sheet and the Annotation Sheet share: the text, its checks, Save and Delete. */
export function DraftSheet(props: DraftSheetProps): ReactElement {
  const {
    title,
    text,
    savedText,
    limit,
    placeholder,
    besideText,
    onText,
    save,
    remove,
    onSaved,
    onHeight,
    children,
  } = props;
  const editor = useEditor();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const trimmed = text.trim();
  const hasUnsavedText = trimmed !== (savedText ?? '').trim();
  const close = useDraftGuard(hasUnsavedText);
  const problem = userText(limit).safeParse(trimmed).error?.issues[0]?.message;

  const finish = (edit: (contents: MapContents) => MapContents): void => {
    editor.apply(edit);
    editor.showSheet(null);
  };
  const trySave = (): void => {
    setHasTriedToSave(true);
    if (problem) return;
    onSaved?.();
    finish((contents) => save(contents, trimmed));
  };

  return (
    <Sheet
      title={title}
      hasUnsavedWork={hasUnsavedText}
      onHeight={onHeight}
      onClose={close}
      footer={
        <>
          {savedText === undefined ? (
            <Button label="Cancel" onPress={close} style={styles.minor} />
          ) : (
            <Button label="Delete" look="danger" onPress={() => finish(remove)} style={styles.minor} />
          )}
          <Button label="Save" look="filled" onPress={trySave} style={styles.major} />
        </>
      }
    >
      <View style={styles.row}>
        <TextField
          text={text}
          limit={limit}
          placeholder={placeholder}
          problem={hasTriedToSave || trimmed !== '' ? problem : undefined}
          onChange={onText}
        />
        {besideText}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: sizes.gap },
  minor: { flex: 1 },
  major: { flex: 2 },
});
