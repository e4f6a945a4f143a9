import { tones } from "@/constants/theme";
import { stylesOf } from "./stylesOf";

export const tints = stylesOf(tones, ({ tint }) => ({ backgroundColor: tint }));
export const inks = stylesOf(tones, ({ ink }) => ({ color: ink }));
