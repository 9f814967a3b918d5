import type { Mat, Point, Scalar, Size } from '@techstark/opencv-js';

import type { Handle } from '@/lib/services/openCv';

interface StoredValues {
  mat: Mat;
  point2f: Point;
  point2f_vector: Mat;
  scalar: Scalar;
  size: Size;
}

export type HandleType = keyof StoredValues;

export interface HandleStore {
  add<Type extends HandleType>(type: Type, value: StoredValues[Type]): Handle<Type>;
  /** Throws unless `handle` refers to a live object of `type`. */
  get<Type extends HandleType>(type: Type, handle: unknown): StoredValues[Type];
  clear(): void;
}

/** Owns WebAssembly objects, which garbage collection does not free. */
export function createHandleStore(): HandleStore {
  const entries = new Map<unknown, { type: HandleType; value: StoredValues[HandleType] }>();

  return {
    add(type, value) {
      const handle = { id: String(entries.size), type };
      entries.set(handle, { type, value });
      return handle;
    },
    get(type, handle) {
      const entry = entries.get(handle);
      if (entry?.type !== type) {
        throw new TypeError(`expected a live ${type} handle, received ${JSON.stringify(handle)}`);
      }
      return entry.value as StoredValues[typeof type];
    },
    clear() {
      for (const { value } of entries.values()) {
        if ('delete' in value) value.delete();
      }
      entries.clear();
    },
  };
}
