import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import { BRAND_MARK_PATHS } from '../../theme/brandMark';
import type { LayoutProps } from './layoutProps';

type GraphicProps = Pick<LayoutProps, 'colors'>;

interface VectorImageProps {
  width: number;
  height?: number;
  viewBox?: string;
  shapes: string;
}

/** Without `width` and `height` attributes, AndroidSVG renders into a square. */
function VectorImage({
  width,
  height = width,
  viewBox = '0 0 24 24',
  shapes,
}: VectorImageProps): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${shapes}</svg>`;
  return <SvgWidget svg={svg} style={{ width, height }} />;
}

function createStroke(path: string, color: string, strokeWidth: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function BrandGraphic({ colors, width }: GraphicProps & { width: number }): ReactElement {
  const shapes = `
    <circle cx="42" cy="40" r="38" fill="${colors.me}"/>
    <circle cx="78" cy="40" r="38" fill="${colors.partner}"/>
    <path d="${BRAND_MARK_PATHS.overlap}" fill="${colors.surface}"/>
    ${createStroke(BRAND_MARK_PATHS.check, colors.textPrimary, 5.5)}`;
  return (
    <VectorImage width={width} height={(width * 80) / 120} viewBox="0 0 120 80" shapes={shapes} />
  );
}

export function PlusGraphic({ colors }: GraphicProps): ReactElement {
  return (
    <VectorImage width={22} shapes={createStroke('M12 5.5v13M5.5 12h13', colors.accent, 2.2)} />
  );
}

export function AllDoneGraphic({ colors }: GraphicProps): ReactElement {
  const path = 'M20.8 10.1A9 9 0 1 1 15.8 3.85M7.5 11.5l3.5 3.5L21 5';
  return <VectorImage width={36} shapes={createStroke(path, colors.success, 2)} />;
}

export function EitherGraphic({ colors, width }: GraphicProps & { width: number }): ReactElement {
  const shapes = `
    <path d="M11 0.04a12 12 0 0 0 0 23.92z" fill="${colors.me}"/>
    <path d="M13 0.04a12 12 0 0 1 0 23.92z" fill="${colors.partner}"/>`;
  return <VectorImage width={width} shapes={shapes} />;
}
