import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './useCancelKey';

export const useCancelKey: typeof Phone.useCancelKey = (onCancel) => {
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    let isOurs = false;
    const claim = ({ key, isComposing }: KeyboardEvent): void => {
      isOurs = key === 'Escape' && !isComposing && !document.querySelector('[aria-modal=true]');
    };
    // Acts on release, as dialogs do: one opened on the way down would be closed by the same key.
    const release = ({ key }: KeyboardEvent): void => {
      if (isOurs && key === 'Escape') cancel();
      isOurs = false;
    };
    window.addEventListener('keydown', claim, true);
    window.addEventListener('keyup', release, true);
    return () => {
      window.removeEventListener('keydown', claim, true);
      window.removeEventListener('keyup', release, true);
    };
  }, []);
};
