/** Returns the upper of the two middle samples for an even count. */
export function calculateMedian(samples: number[]): number {
  const median = [...samples].sort((first, second) => first - second)[
    Math.floor(samples.length / 2)
  ];
  if (median === undefined) throw new Error('samples is empty');
  return median;
}
