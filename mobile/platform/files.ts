// Photos, logos and reports live in the documents folder, which the system never clears as it does the cache.
import { Directory, File, Paths } from "expo-file-system";
import type { Identity } from "@/services/ports";
import type { FileStore } from "@/services/uploads/ports";
import { writeWhole } from "./wholeFiles";

/** Copies of PDFs, under the names that the share sheet and the save dialog show. */
export const sharedReports = () => new Directory(Paths.cache, "shared-reports");

export function openFileStore({ userId, companyId }: Pick<Identity, "userId" | "companyId">): FileStore {
  const root = () => new Directory(Paths.document, "media", `${userId}-${companyId}`);
  const existing = (path: string) => {
    const file = new File(root(), path);
    return file.exists ? file : undefined;
  };

  return {
    async write(path, bytes) {
      // Beside its target, so that the move is a rename and a temp file left by a crash is tidied like any stray.
      const tempFile = new File(root(), `${path}.tmp`);
      writeWhole(tempFile, bytes);
      await tempFile.move(new File(root(), path), { overwrite: true });
    },
    read: async (path) => existing(path)?.bytes(),
    uriOf: async (path) => existing(path)?.uri,
    async list(name) {
      const folder = new Directory(root(), name);
      return folder.exists ? folder.list().map((entry) => `${name}/${entry.name}`) : [];
    },
    bytesUsed: async () => root().size ?? 0,
    remove: async (path) => existing(path)?.delete(),
    async eraseAll() {
      for (const folder of [root(), sharedReports()]) if (folder.exists) folder.delete();
    },
  };
}
