import { radii, usePalette } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

/** Four modules on each side of a 29-module zone code. A longer value has smaller modules. */
const QUIET_ZONE_RATIO = 4 / 37;

interface QrCodeProps {
  value: string;
  /** The side of the white square, quiet zone included. */
  size: number;
  /** The accessible name. */
  label: string;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, size, label }: QrCodeProps): ReactNode {
  const palette = usePalette();
  const quietZoneSize = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: quietZoneSize,
        borderRadius: radii.control,
        backgroundColor: palette.white,
      }}
    >
      <QrCodeSvg
        value={value}
        size={size - 2 * quietZoneSize}
        color={palette.black}
        backgroundColor={palette.white}
      />
    </View>
  );
}
