import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { Identity } from "@/services/ports";
import type { MediaPorts } from "@/services/uploads/ports";
import { openFileStore } from "./files";
import { imageSources } from "./imagePicker";
import { images } from "./images";
import { createTransfers } from "./transfers";

export function createMediaPorts(identity: Pick<Identity, "userId" | "companyId">): MediaPorts {
  const files = openFileStore(identity);
  return {
    files,
    images,
    sources: imageSources,
    transfers: createTransfers(files),
    async sha256(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
    },
  };
}
