import type { ReactElement } from 'react';
import { MAP_BAR_FONT_SCALE, shadow } from '../../style/theme';
import { Notice, type NoticeProps } from '../common/Notice';

export function MapNotice(props: NoticeProps): ReactElement {
  return <Notice maxFontScale={MAP_BAR_FONT_SCALE} style={shadow} {...props} />;
}
