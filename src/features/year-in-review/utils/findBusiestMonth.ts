interface BusiestMonth {
  monthIndex: number;
  drawingCount: number;
}

/** Returns the month with the highest count. A tie goes to the earlier month. */
export function findBusiestMonth(monthlyCounts: number[]): BusiestMonth {
  const drawingCount = Math.max(...monthlyCounts);
  return { monthIndex: monthlyCounts.indexOf(drawingCount), drawingCount };
}
