import { useRef } from 'react';
import { StyleSheet, type ViewInstance } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { useServices } from '@/src/context/services';

import { formatChartCsv } from './chartCsv';
import { formatAxisTitle, type ChartData, type LegendEntry } from './chartData';
import { ChartLegend } from './ChartLegend';
import { LineChart } from './LineChart';
import { ListRow } from './ListRow';
import { PicturePreview } from './PicturePreview';
import { shareWithRetry } from './shareWithRetry';
import { ControlText } from './Text';

interface ChartExportProps {
  chart: ChartData;
  /** Stands under the picture's title. */
  caption?: string;
  /** Defaults to the labels of the series. */
  legend?: readonly LegendEntry[];
  /** The file name without its extension. It must never hold user input. */
  baseName: string;
}

/** The content of a `BottomSheet` that previews a chart, and shares it as a PNG or CSV file. */
export function ChartExport({ chart, caption, legend = chart.series, baseName }: ChartExportProps) {
  const { files } = useServices();
  const pictureRef = useRef<ViewInstance>(null);
  const sharePicture = () => files.sharePicture(`${baseName}.png`, pictureRef);
  const shareTable = () => files.shareTextFile(`${baseName}.csv`, formatChartCsv(chart), 'csv');

  return (
    <>
      <PicturePreview ref={pictureRef} title={chart.title} caption={caption}>
        <ControlText variant="caption" style={styles.yTitle}>
          {formatAxisTitle(chart.yAxis)}
        </ControlText>
        <LineChart chart={chart} />
        <ControlText variant="caption" style={styles.xTitle}>
          {formatAxisTitle(chart.xAxis)}
        </ControlText>
        <ChartLegend entries={legend} />
      </PicturePreview>
      <ListRow
        icon="image"
        title="Picture"
        subtitle="For slides and worksheets"
        detail="PNG"
        accessibilityLabel="Share picture"
        onPress={() => shareWithRetry('picture', sharePicture)}
      />
      <ListRow
        icon="grid"
        title="Table"
        subtitle="The values, for a spreadsheet"
        detail="CSV"
        accessibilityLabel="Share table"
        onPress={() => shareWithRetry('table', shareTable)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  yTitle: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  xTitle: { marginBottom: SPACING.sm, textAlign: 'center' },
});
