// A browser keeps the files in IndexedDB, one database for each user in each company.
import { clear, createStore, del, get, keys, set, values } from "idb-keyval";
import type * as phone from "./files";

export const openFileStore: typeof phone.openFileStore = ({ userId, companyId }) => {
  const store = createStore(`media-${userId}-${companyId}`, "files");
  const addresses = new Map<string, string>();
  const blobAt = (path: string) => get<Blob>(path, store);

  function forget(path: string) {
    URL.revokeObjectURL(addresses.get(path) ?? "");
    addresses.delete(path);
  }

  const types: Record<string, string> = { jpg: "image/jpeg", png: "image/png", pdf: "application/pdf" };

  return {
    write: (path, bytes) => set(path, new Blob([bytes], { type: types[path.slice(-3)] }), store),
    async read(path) {
      const blob = await blobAt(path);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    async uriOf(path) {
      const blob = addresses.has(path) ? undefined : await blobAt(path);
      if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
      return addresses.get(path);
    },
    list: async (folder) => (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`)),
    bytesUsed: async () => (await values<Blob>(store)).reduce((bytes, { size }) => bytes + size, 0),
    async remove(path) {
      await del(path, store);
      forget(path);
    },
    async eraseAll() {
      await clear(store);
      [...addresses.keys()].forEach(forget);
    },
  };
};
