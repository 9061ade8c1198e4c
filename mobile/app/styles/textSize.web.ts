/** `rem` follows the browser's font size; react-native-web passes it on to CSS. */
export function textSize(points: number): number {
  return `${points / 16}rem` as unknown as number;
}
