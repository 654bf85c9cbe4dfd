import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MaxFontScaleContext } from './Text.tsx';
import { LIMITED_FONT_SCALE } from './theme.ts';

/** A header or footer. It does not scroll, so its text scales less than the content that it would displace. */
export function FixedBar(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
