import type { ListenToKeys } from "./hardwareKeys";

export const listenToKeys: ListenToKeys = (onKey) => {
  // Enter belongs to a control that was reached with Tab, but not to one that was merely clicked last.
  let tabbed = false;
  const listen = (event: KeyboardEvent) => {
    if (event.key === "Tab") tabbed = true;
    const forTheBrowser = event.ctrlKey || event.metaKey || event.altKey || (event.key === "Enter" && tabbed);
    if (forTheBrowser || document.querySelector("[aria-modal]") || !onKey(event.key)) return;
    tabbed = false;
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener("keydown", listen, true);
  return () => window.removeEventListener("keydown", listen, true);
};
