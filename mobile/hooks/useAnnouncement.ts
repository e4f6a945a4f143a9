import { useEffect } from "react";
import { announce } from "@/platform/announce";

/** Speaks a message when it appears or changes. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
