import { getRandomBytes } from "expo-crypto";
import { v7 } from "uuid";

/** Ids that sort by time keep both databases' indexes compact. */
export const newId = (): string => v7({ random: getRandomBytes(16) });
