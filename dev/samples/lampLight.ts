type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Multiplies the canvas of `context` by the light of a warm lamp and the shadow of a phone. */
export function applyLampLight(context: Context): void {
  context.save();
  // Coordinates are fractions of the canvas.
  context.setTransform(context.canvas.width, 0, 0, context.canvas.height, 0, 0);
  context.globalCompositeOperation = 'multiply';

  const lamp = context.createRadialGradient(0.3, 0.2, 0, 0.3, 0.2, 1.1);
  lamp.addColorStop(0, '#ecdcc4');
  lamp.addColorStop(1, '#c8b8a2');
  const shadow = context.createRadialGradient(0.8, 0.95, 0.24, 0.8, 0.95, 0.46);
  shadow.addColorStop(0, '#bdbdc0');
  shadow.addColorStop(1, '#ffffff');

  for (const gradient of [lamp, shadow]) {
    context.fillStyle = gradient;
    context.fillRect(0, 0, 1, 1);
  }
  context.restore();
}
