import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ProviderName } from '../../domain/account/account';
import { GOOGLE_LOGO_COLORS } from '../../theme/colors';

const APPLE_PATH = [
  'M24.4 14.4C22 14.4 19.2 12 15.8 12 9.8 12 4.4 17.2 4.4 25.8 4.4 36 11.6 48 16.8 48',
  'C19.8 48 21.2 46 24.8 46 28.4 46 29.2 48 32.6 48 37.2 48 41.6 40.4 43.6 35.2',
  'C39.8 33.6 37.2 30.2 37.2 25.6 37.2 21.6 39.4 18.4 42.2 16.4',
  'C40 13.4 36.6 11.8 33.4 11.8 29.4 11.8 26.4 14.4 24.4 14.4Z',
  'M24 11.2C23.6 5.8 28.4 0.4 33.6 0 34.2 5.4 29.8 11.6 24 11.2Z',
].join('');

const GOOGLE_SEGMENTS = [
  {
    color: GOOGLE_LOGO_COLORS.red,
    path: 'M40 6.2A24 24 0 0 0 2.6 13.2L10.5 19.4A14.2 14.2 0 0 1 33.2 13.1Z',
  },
  {
    color: GOOGLE_LOGO_COLORS.yellow,
    path: 'M2.6 13.2A24 24 0 0 0 2.6 34.8L10.5 28.6A14.2 14.2 0 0 1 10.5 19.4Z',
  },
  {
    color: GOOGLE_LOGO_COLORS.green,
    path: 'M2.6 34.8A24 24 0 0 0 39.9 42L32.2 36.1A14.2 14.2 0 0 1 10.5 28.6Z',
  },
  {
    color: GOOGLE_LOGO_COLORS.blue,
    path: 'M24 19.8H46.6A24 24 0 0 1 39.9 42L32.2 36.1A11.4 11.4 0 0 0 36.9 29H24Z',
  },
];

interface ProviderLogoProps {
  provider: ProviderName;
  /** The color of Apple's logo. Google's has its own. */
  color: string;
}

export function ProviderLogo({ provider, color }: ProviderLogoProps): ReactElement {
  const segments = provider === 'apple' ? [{ color, path: APPLE_PATH }] : GOOGLE_SEGMENTS;
  return (
    // The leaf puts Apple's optical center below its geometric one.
    <View aria-hidden className={provider === 'apple' ? 'pb-[3px]' : ''}>
      <Svg width={20} height={20} viewBox="0 0 48 48">
        {segments.map((segment) => (
          <Path key={segment.path} d={segment.path} fill={segment.color} />
        ))}
      </Svg>
    </View>
  );
}
