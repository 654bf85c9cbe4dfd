/** In a browser, Skia is the CanvasKit WebAssembly module. It is fetched when the first chart opens. */
export async function loadChartRuntime(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  // LoadSkiaWeb never retries a failed download and leaves its rejection unhandled, so the file is fetched here.
  const response = await fetch('/canvaskit.wasm');
  const wasmUrl = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  URL.revokeObjectURL(wasmUrl);
}
