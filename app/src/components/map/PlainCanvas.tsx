import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Polyline} from 'react-native-svg';
import type {NativeMapProps} from '../../device/map.types';
import {useTranslation} from '../../locales/useTranslation';
import {Icon} from '../Icon';
import {Row} from '../layout';
import {Text} from '../Text';
import {colors, space} from '../theme';
import {canvasFrame} from './canvasFrame';

/** Its tip is at the origin. */
const PIN = 'M0 0C-3 -7 -10 -11 -10 -19a10 10 0 1 1 20 0C10 -11 3 -7 0 0Z';
const GRID_STEP = 40;

function gridOf(width: number, height: number) {
  const steps = (side: number) =>
    Array.from({length: Math.floor(side / GRID_STEP)}, (_, index) => (index + 1) * GRID_STEP);
  const columns = steps(width).map(x => `M${x} 0V${height}`);
  return columns.concat(steps(height).map(y => `M0 ${y}H${width}`)).join('');
}

/** The lines and pins to scale, for where there are no map tiles. */
export function PlainCanvas({lines, pins, accessibilityLabel, style}: NativeMapProps) {
  const {t} = useTranslation();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [first, ...rest] = [...lines.flat(), ...pins];
  const frame = first && width > 0 && canvasFrame([first, ...rest], width, height);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={style}>
      {frame && (
        <>
          <Svg width={width} height={height}>
            <Path d={gridOf(width, height)} stroke={colors.divider} />
            {lines.map((line, index) => (
              <Line key={index} places={line.map(frame.place)} />
            ))}
            {pins.map(pin => {
              const {x, y} = frame.place(pin);
              return (
                <G key={pin.id} transform={`translate(${x} ${y})`}>
                  <Path d={PIN} fill={colors.danger} stroke={colors.card} />
                  <Circle cy={-19} r={4} fill={colors.card} />
                </G>
              );
            })}
          </Svg>
          <View style={[styles.scale, {width: frame.scale.length}]}>
            <Text variant="caption" numberOfLines={1} style={styles.scaleText}>
              {frame.scale.meters < 1000
                ? t('map.meters', {length: frame.scale.meters})
                : t('map.kilometers', {length: frame.scale.meters / 1000})}
            </Text>
          </View>
          <Row gap="none" style={styles.north}>
            <Icon name="navigation" size={14} />
            <Text variant="caption">{t('map.north')}</Text>
          </Row>
        </>
      )}
    </View>
  );
}

type Place = {x: number; y: number};

function Line({places}: {places: Place[]}) {
  const [start, end] = [places[0], places.at(-1)];
  return (
    <>
      {places.length > 1 && (
        <Polyline
          points={places.map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      )}
      {start && <Dot {...start} fill={colors.success} />}
      {end && <Dot {...end} fill={colors.primary} />}
    </>
  );
}

const Dot = ({x, y, fill}: Place & {fill: string}) => (
  <Circle cx={x} cy={y} r={7} fill={fill} stroke={colors.card} strokeWidth={2} />
);

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: space.md,
    bottom: space.sm,
    borderBottomWidth: 2,
    borderColor: colors.secondaryText,
  },
  scaleText: {minWidth: 80},
  north: {position: 'absolute', right: space.md, top: space.sm},
});
