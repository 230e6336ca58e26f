import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { card, sizes } from '../../style/theme';

const TOOLBAR_WIDTH = 7 * sizes.touch + 8;
const WIDEST = 420;

/** The card of the toolbar and the pad. On a narrow phone it gives up its margins, to keep its buttons' size. */
export function BottomBar({ style, ...rest }: ViewProps): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(WIDEST, Math.max(TOOLBAR_WIDTH, window.width - 2 * sizes.gap));
  return <View style={[card, { width, alignSelf: 'center' }, style]} {...rest} />;
}
