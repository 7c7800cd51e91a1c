import {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { artworkColors, fonts } from '../../config';

const JERSEY_PATH =
  'M55 92c5 9 25 9 30 0l18 4 14 24-14 8-7-11v59H44v-59l-7 11-14-8 14-24z';
const SHINE_PATH = 'M15 150 125 72v30L15 180z';
const LABEL_LINES_PATH = 'M17 20h60M17 27h44M17 34h52';

interface GradedCardProps {
  color: 'blue' | 'red' | 'green';
  grade: number;
  jerseyNumber: number;
  transform: string;
}

/** A sports card in its grading case, 140 by 214 units, for use inside an `Svg`. */
export function GradedCard({
  color,
  grade,
  jerseyNumber,
  transform,
}: GradedCardProps) {
  const { light, dark } = artworkColors[color];
  const { ink, paper, slabCase, slabEdge } = artworkColors;
  const gradientId = `graded-card-${color}`;
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={light} />
          <Stop offset="1" stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Rect width={140} height={214} rx={9} fill={slabCase} stroke={slabEdge} />
      <Rect x={9} y={9} width={122} height={36} rx={3} fill={paper} />
      <Path
        d={LABEL_LINES_PATH}
        stroke={slabCase}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Text
        x={123}
        y={35}
        fill={ink}
        fontFamily={fonts.bold}
        fontSize={23}
        textAnchor="end"
      >
        {grade}
      </Text>
      <Rect
        x={14}
        y={55}
        width={112}
        height={148}
        rx={3}
        fill={`url(#${gradientId})`}
        stroke={paper}
        strokeWidth={3}
      />
      <Path d={SHINE_PATH} fill={paper} fillOpacity={0.14} />
      <Path d={JERSEY_PATH} fill={paper} />
      <Text
        x={70}
        y={150}
        fill={dark}
        fontFamily={fonts.bold}
        fontSize={28}
        textAnchor="middle"
      >
        {jerseyNumber}
      </Text>
    </G>
  );
}
