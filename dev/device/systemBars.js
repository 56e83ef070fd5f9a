import { conditionStore, getConditions } from "./conditions";
import "./systemBars.css";

const BARS_HTML = `
  <div class="status-bar" aria-hidden="true"><i class="cutout"></i><i class="battery"></i></div>
  <div class="home-indicator" aria-hidden="true"></div>`;

function updateRootAttributes({ insets, os }) {
  document.documentElement.dataset.insets = insets ? os : "none";
}

/** Draws the status bar and home indicator, and keeps the safe-area insets equal to them. */
export function syncSystemBars() {
  document.body.insertAdjacentHTML("beforeend", BARS_HTML);
  updateRootAttributes(getConditions());
  conditionStore.subscribe(updateRootAttributes);
}

/** Names an event that takes place outside the app on a phone. */
export function showSystemBanner(text) {
  const banner = document.createElement("div");
  banner.className = "system-banner";
  // Drawn by CSS from an attribute, so that no text locator of a test matches it.
  banner.dataset.text = text;
  banner.addEventListener("animationend", () => banner.remove());
  document.body.append(banner);
}
