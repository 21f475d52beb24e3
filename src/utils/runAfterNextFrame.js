/** Calls `callback` once the next frame has been drawn. Returns a function that cancels the call. */
export function runAfterNextFrame(callback) {
  let timeoutId;
  const frameId = requestAnimationFrame(() => {
    timeoutId = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  };
}
