import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getRepliedPercentage, type Totals } from '../../domain/totals';
import { useAnimatedNumber } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

const RING_SIZE = 104;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
/** Two round caps and the space between them. */
const GAP_LENGTH = STROKE_WIDTH + 3;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface ArcProps {
  /** Both are fractions of the ring, clockwise from the top. */
  startFraction: number;
  lengthFraction: number;
  color: string;
}

function Arc({ startFraction, lengthFraction, color }: ArcProps): ReactElement | null {
  const start = useAnimatedNumber(startFraction) * CIRCUMFERENCE;
  const length = useAnimatedNumber(lengthFraction) * CIRCUMFERENCE;
  if (length === 0) return null;
  if (length === CIRCUMFERENCE) return <Circle {...CIRCLE_PROPS} stroke={color} />;

  const strokeLength = Math.max(0.01, length - GAP_LENGTH);
  const startAngle = ((start + (length - strokeLength) / 2) / CIRCUMFERENCE) * 360 - 90;
  return (
    <Circle
      {...CIRCLE_PROPS}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[strokeLength, CIRCUMFERENCE]}
      transform={`rotate(${startAngle} ${CENTER} ${CENTER})`}
    />
  );
}

export function ReplyRing({ totals }: { totals: Totals }): ReactElement {
  const colors = useColors();
  const { confirmed, declined, awaiting } = totals.householdCountByStatus;
  const householdCount = Math.max(1, confirmed + declined + awaiting);
  const percentage = getRepliedPercentage(totals);

  function renderArc(precedingCount: number, count: number, color: string): ReactElement {
    return (
      <Arc
        startFraction={precedingCount / householdCount}
        lengthFraction={count / householdCount}
        color={color}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={`${percentage}% of households have replied`}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        {totals.invitedCount === 0 && <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />}
        {renderArc(0, confirmed, colors.confirmedChart)}
        {renderArc(confirmed, declined, colors.declinedChart)}
        {renderArc(confirmed + declined, awaiting, colors.awaitingChart)}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="headline" allowFontScaling={false} style={styles.percentage}>
          {percentage}%
        </Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          replied
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  percentage: { fontSize: 28, lineHeight: 30 },
});
