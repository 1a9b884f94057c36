import {memo, type ReactElement} from 'react';
import Svg, {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';
import {EGG_BANDS, getEggBand} from '../../../../domain/ovitraps/eggBands';
import {clampValue} from '../../../../domain/ovitraps/map/mapCamera';
import {OVERSCAN} from '../../../../domain/ovitraps/map/mapLayers';
import type {MapCanvasProps} from '../../../../services/map/MapViewProps';
import {colors, eggBandColors} from '../../../../theme';
import {buildDotPaths, buildGridPath} from '../../utils/gridPaths';

const DOT_DIAMETER_M = 100;
const MIN_DOT_DIAMETER = 3.5;
const MAX_DOT_DIAMETER = 9;
const DOT_OUTLINE_RATIO = 1.35;

/** The grid lines, the heat overlay and one dot per ovitrap. */
export const GridDrawing = memo(
  ({camera, size, layers}: Pick<MapCanvasProps, 'camera' | 'size' | 'layers'>): ReactElement => {
    const width = size.width + 2 * OVERSCAN;
    const height = size.height + 2 * OVERSCAN;
    const dotPaths = buildDotPaths(layers.dots);
    const dotDiameter = clampValue(
      DOT_DIAMETER_M / camera.metresPerPixel,
      MIN_DOT_DIAMETER,
      MAX_DOT_DIAMETER,
    );
    return (
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Defs>
          {EGG_BANDS.map(({band}) => (
            <RadialGradient key={band} id={`halo-${band}`}>
              <Stop offset={0} stopColor={eggBandColors[band]} stopOpacity={0.38} />
              <Stop offset={0.55} stopColor={eggBandColors[band]} stopOpacity={0.14} />
              <Stop offset={1} stopColor={eggBandColors[band]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Path d={buildGridPath(camera, {width, height})} fill="none" stroke={colors.divider} />
        {layers.halos.map(({point, x, y}) => (
          <Circle
            key={point.id}
            cx={x}
            cy={y}
            r={layers.haloRadius}
            fill={`url(#halo-${getEggBand(point.eggCount)})`}
          />
        ))}
        <G fill="none" strokeLinecap="round">
          <Path
            d={dotPaths.map(({path}) => path).join('')}
            stroke={colors.surface}
            strokeWidth={dotDiameter * DOT_OUTLINE_RATIO}
          />
          {dotPaths.map(({band, path}) => (
            <Path key={band} d={path} stroke={eggBandColors[band]} strokeWidth={dotDiameter} />
          ))}
        </G>
      </Svg>
    );
  },
);
