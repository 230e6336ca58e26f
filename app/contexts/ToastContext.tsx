import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { card, colors, sizes } from '../style/theme';
import { useRequired } from './required';

const SHOWN_MS = 3500;

type ShowToast = (text: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** For a short remark that needs no answer. It lets touches through. */
export const useToast = (): ShowToast => useRequired(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that the same words shown again restart the timer.
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const show = useCallback<ShowToast>((text) => setToast({ text }), []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast text={toast.text} />}
    </ToastContext>
  );
}

function Toast({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View style={styles.holder}>
      <Text role="alert" aria-live="polite" style={styles.toast}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    top: '30%',
    left: 24,
    right: 24,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...card,
    paddingHorizontal: sizes.padding,
    paddingVertical: sizes.margin,
    backgroundColor: colors.text,
    color: colors.surface,
    fontSize: 16,
    textAlign: 'center',
  },
});
