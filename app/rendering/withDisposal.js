// The garbage collector frees Skia objects late, and shaders and paints retain their images.

function createScope() {
  const objects = [];
  return {
    track(object) {
      objects.unshift(object);
      return object;
    },
    dispose: () => objects.forEach((object) => object.dispose()),
  };
}

/** Returns the result of `callback(track)`, and disposes every object passed to `track`. */
export function withDisposal(callback) {
  const scope = createScope();
  try {
    return callback(scope.track);
  } finally {
    scope.dispose();
  }
}

/** As `withDisposal`, but disposes when the promise of `callback` settles. */
export async function withAsyncDisposal(callback) {
  const scope = createScope();
  try {
    return await callback(scope.track);
  } finally {
    scope.dispose();
  }
}
