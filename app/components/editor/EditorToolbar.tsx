import { clearMap, isEmpty } from '@route-map/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { useToast } from '../../contexts/ToastContext';
import { useNewNote } from '../../hooks/useNewNote';
import type { EditorMode } from '../../stores/editorStore';
import { colors } from '../../style/theme';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { BottomBar } from './BottomBar';

interface ToolProps {
  label: string;
  icon: IconName;
  color?: string;
  isChosen?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Tool({ label, icon, color = colors.text, isChosen, disabled, onPress }: ToolProps): ReactElement {
  const ink = isChosen ? colors.surface : disabled ? colors.disabled : color;
  return (
    <Touchable
      aria-label={label}
      // Phones read the first of these, and browsers the second.
      accessibilityState={{ selected: isChosen }}
      aria-pressed={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tool, isChosen && styles.chosen]}
    >
      <Icon name={icon} color={ink} />
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export const EditorToolbar = memo(function EditorToolbar(): ReactElement {
  const editor = useEditor();
  const toast = useToast();
  const startNote = useNewNote();
  const mode = useEditorState((state) => state.mode);
  const canUndo = useEditorState(({ history }) => history.past.length > 0);
  const canClear = useEditorState(({ history }) => !isEmpty(history.present));

  const choosing = (choice: EditorMode): Pick<ToolProps, 'isChosen' | 'onPress'> => ({
    isChosen: mode === choice,
    onPress: () => editor.setMode(choice),
  });
  const clear = (): void => {
    editor.apply(clearMap);
    toast('Map cleared. Undo brings it back.');
  };

  return (
    <BottomBar testID="toolbar" role="toolbar" style={styles.bar}>
      <Tool label="Route" icon="timeline" {...choosing('route')} />
      <Tool label="Sign" icon="signpost" {...choosing('sign')} />
      <Tool label="Bubble" icon="chat-bubble-outline" {...choosing('bubble')} />
      <Tool label="Note" icon="sticky-note-2" onPress={() => void startNote()} />
      <Tool label="Undo" icon="undo" disabled={!canUndo} onPress={editor.undo} />
      <Tool label="Clear" icon="delete-sweep" disabled={!canClear} onPress={clear} />
      <Tool
        label="Upload"
        icon="cloud-upload"
        color={colors.action}
        onPress={() => editor.showSheet({ kind: 'upload' })}
      />
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: 4 },
  tool: { flex: 1, minHeight: 52, gap: 2, borderRadius: 10 },
  chosen: { backgroundColor: colors.action },
  label: { fontSize: 12, fontWeight: '500' },
});
