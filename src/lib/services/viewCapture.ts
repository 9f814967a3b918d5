import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Draws `view`, which must be mounted with `collapsable={false}`, at the screen's pixel ratio.
   * Resolves to the URI of a new temporary JPEG.
   */
  captureView(view: View): Promise<string>;
}
