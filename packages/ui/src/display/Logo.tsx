import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { buildLogoSvg } from '../brand/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={buildLogoSvg()} width={size} height={size} />
    </View>
  );
}
