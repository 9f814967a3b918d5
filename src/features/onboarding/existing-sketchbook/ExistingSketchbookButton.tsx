export function ExistingSketchbookButton(): null {
  return null; // PLACEHOLDER
}
