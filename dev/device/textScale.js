import { Dimensions } from "react-native";
import { getConditions } from "./conditions";

// react-native-web gives Text and TextInput a dir attribute. Icons are Text that does not scale.
const UNSCALED_TEXT_SELECTOR = '[dir="auto"]:not([style*="ionicons" i], [data-scaled])';

function scaleNewText(fontScale) {
  const measurements = [...document.querySelectorAll(UNSCALED_TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    element.dataset.scaled = "";
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}

/** Emulates the system text size, which react-native-web lacks. It is read once, at launch. */
export function applyTextScale() {
  const fontScale = getConditions().textScale / 100;
  if (fontScale === 1) return;

  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
