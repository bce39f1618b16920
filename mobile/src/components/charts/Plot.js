import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sentenceFor } from '../../utils/graphWords';
import { opacity, space } from '../../utils/theme';
import { AxisLabels, TIME_LABEL_ROOM } from './AxisLabels';
import { Backdrop } from './Backdrop';
import { Legend } from './Legend';
import { layOutPlot } from './plotLayout';
import { Scrubber } from './Scrubber';
import { Bars, Line } from './Series';

/** A screen reader finds each row of the table view where its slot is drawn. */
function SpokenSlots({ graph }) {
  return (
    <View style={styles.spoken}>
      {graph.slots.map((slot) => (
        <View
          key={slot.start}
          accessible
          role="img"
          aria-label={sentenceFor(graph, slot)}
          style={styles.column}
        />
      ))}
    </View>
  );
}

/** The chart in layers: grid and band, the line or the bars, and the scrubber on top. */
export const Plot = memo(function Plot({ graph, width, dimmed }) {
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => layOutPlot(graph, width, fontScale), [graph, width, fontScale]);
  const Series = graph.bars ? Bars : Line;

  return (
    <>
      <View style={[styles.plot, { marginLeft: layout.gutter, height: layout.height }]}>
        {layout.width > 0 ? (
          <View aria-hidden style={styles.drawing}>
            <View style={[styles.drawing, dimmed && styles.dimmed]}>
              <Backdrop graph={graph} layout={layout} />
              <Series graph={graph} layout={layout} />
            </View>
            <AxisLabels graph={graph} layout={layout} />
          </View>
        ) : null}
        <Scrubber graph={graph} layout={layout}>
          <SpokenSlots graph={graph} />
        </Scrubber>
      </View>
      <Legend graph={graph} />
    </>
  );
});

const fill = { position: 'absolute', inset: 0 };

const styles = StyleSheet.create({
  plot: { marginTop: space.md, marginBottom: TIME_LABEL_ROOM },
  drawing: { ...fill, pointerEvents: 'none' },
  dimmed: { opacity: opacity.disabled },
  spoken: { ...fill, flexDirection: 'row' },
  column: { flex: 1 },
});
