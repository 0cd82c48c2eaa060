import { SPRIG, WREATH, type Ornament } from '@rsvp/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from './theme';

interface OrnamentViewProps extends PropsWithChildren {
  ornament: Ornament;
  width: number;
}

function OrnamentView({ ornament, width, children }: OrnamentViewProps): ReactElement {
  const colors = useColors();
  const paths = ornament.layers.map(({ path, color, opacity }) => (
    <Path key={path} d={path} fill={colors[color]} opacity={opacity} />
  ));
  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox={ornament.viewBox} width={width} height={width / ornament.aspectRatio}>
        <G>{paths}</G>
        <G transform="scale(-1 1)">{paths}</G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

export function Wreath({ width, children }: PropsWithChildren<{ width: number }>): ReactElement {
  return (
    <OrnamentView ornament={WREATH} width={width}>
      {children}
    </OrnamentView>
  );
}

export function Sprig(): ReactElement {
  return <OrnamentView ornament={SPRIG} width={140} />;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
