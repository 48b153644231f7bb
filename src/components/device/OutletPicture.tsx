import { SOCKET_NUMBERS } from '@sconce/core/model';
import type { DeviceState } from '@sconce/core/model';
import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../contexts/ThemeContext';
import { convertToHex, listDisplayedLights } from '../../utils/lightColors';
import { formatOnOff } from '../../utils/text';

// The picture is always of a dim room, whatever the app's appearance.
const PLATE_FILL = '#273449';
const PLATE_EDGE = '#52627a';
const SOCKET_FILL = '#3a4a63';

const STRIP = { x: 127, y: 131, width: 66, height: 6 };

interface OutletPictureProps {
  state: DeviceState;
  hasLight: boolean;
  /** For a state that is only the last known one. */
  isDimmed?: boolean;
}

export function OutletPicture({ state, hasLight, isDimmed }: OutletPictureProps): ReactNode {
  const colors = useColors();
  const idPrefix = useId().replace(/\W/g, '');
  const lights = hasLight ? listDisplayedLights(state) : [];
  const lightWidth = STRIP.width / lights.length;
  const description = [
    `Top socket ${formatOnOff(state.socket1On)}`,
    `bottom socket ${formatOnOff(state.socket2On)}`,
    ...(hasLight ? [`light ${formatOnOff(state.nightOn)}`] : []),
  ].join(', ');

  return (
    <View accessible role="img" aria-label={description} className="bg-wall">
      <Svg width="100%" height={176} opacity={isDimmed ? 0.4 : 1} viewBox="0 0 320 200">
        <Defs>
          {lights.map(({ color }, index) => (
            <RadialGradient key={index} id={`${idPrefix}-${index}`}>
              <Stop offset={0} stopColor={convertToHex(color)} stopOpacity={0.95} />
              <Stop offset={0.45} stopColor={convertToHex(color)} stopOpacity={0.4} />
              <Stop offset={1} stopColor={convertToHex(color)} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {lights.map(({ level }, index) => {
          const offsetFromCenter = (index + 0.5) / lights.length - 0.5;
          // The square root makes a dim light visible, as it is to the eye.
          return (
            <Ellipse
              key={index}
              cx={160 + offsetFromCenter * 170}
              cy={134}
              rx={42 + 108 / lights.length}
              ry={66}
              fill={`url(#${idPrefix}-${index})`}
              opacity={Math.sqrt(level)}
            />
          );
        })}
        <Rect
          x={116}
          y={14}
          width={88}
          height={128}
          rx={12}
          fill={PLATE_FILL}
          stroke={PLATE_EDGE}
          strokeWidth={2}
        />
        {SOCKET_NUMBERS.map((socket) => {
          const isOn = state[`socket${socket}On`];
          return (
            <G key={socket} transform={`translate(160 ${socket * 51 - 2})`}>
              <Rect
                x={-24}
                y={-21}
                width={48}
                height={42}
                rx={15}
                fill={SOCKET_FILL}
                stroke={isOn ? colors.success : PLATE_EDGE}
                strokeWidth={2}
              />
              <Path
                d="M-8 -10v9M8 -10v9"
                stroke={colors.wall}
                strokeWidth={4}
                strokeLinecap="round"
              />
              <Circle cy={10} r={3.5} fill={colors.wall} />
              <Circle cx={34} r={3} fill={isOn ? colors.success : colors.wall} />
            </G>
          );
        })}
        {lights.map(({ color, level }, index) => (
          <Rect
            key={index}
            x={STRIP.x + index * lightWidth + 0.75}
            y={STRIP.y}
            width={Math.max(0.5, lightWidth - 1.5)}
            height={STRIP.height}
            rx={3}
            fill={level > 0 ? convertToHex(color) : colors.wall}
          />
        ))}
      </Svg>
    </View>
  );
}
