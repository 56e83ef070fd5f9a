/**
 * Calls the synchronous `callback(track)`, then disposes every object that was passed to `track`.
 * The garbage collector frees Skia objects late, and shaders and paints retain their images.
 */
export function withDisposal(callback) {
  const objects = [];
  try {
    return callback((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach((object) => object?.dispose());
  }
}
