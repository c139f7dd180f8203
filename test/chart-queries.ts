import { screen } from '@testing-library/react-native';

function listChartElements(type: string) {
  const chart = screen.getByRole('img', { name: /^Chart of running totals/ });
  return chart.queryAll((element) => element.type === type);
}

/** Returns the corner coordinates of each drawn line of the cumulative chart. */
export function listChartLines(lineStyle: 'solid' | 'dashed') {
  return listChartElements('RNSVGPath')
    .filter((path) => Boolean(path.props.strokeDasharray) === (lineStyle === 'dashed'))
    .map((path) =>
      [...path.props.d.matchAll(/([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({
        x: Number(x),
        y: Number(y),
      })),
    );
}

/** Returns the axis labels with the given anchor: `end` is a left axis, `start` a right one. */
export function listChartLabels(anchor: 'start' | 'middle' | 'end') {
  return listChartElements('RNSVGText')
    .filter((label) => label.props.font.textAnchor === anchor)
    .map((label) => ({ text: label.children[0].props.content, x: label.props.x[0] }));
}
