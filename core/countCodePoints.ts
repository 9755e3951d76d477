/** Unlike `length`, counts a surrogate pair, such as an emoji, once. */
export function countCodePoints(text = ""): number {
  return [...text].length;
}
