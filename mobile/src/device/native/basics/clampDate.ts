/** Both pickers enforce their range only once a wheel has moved. */
export function clampDate(date: Date, minimum?: Date, maximum?: Date): Date {
  if (minimum && date < minimum) {
    return minimum;
  }
  return maximum && date > maximum ? maximum : date;
}
