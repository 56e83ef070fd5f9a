import { useBackButton } from "../../hooks/useBackButton";
import { useRuntime } from "../../hooks/useRuntime";
import { setLutInputSpace } from "../../operations/luts/lutCommands";
import { INPUT_SPACES } from "../../utils/color/inputSpaces";
import AppText from "../common/AppText";
import CheckMark from "../common/CheckMark";
import Row from "../common/Row";
import Section from "../common/Section";
import SheetPage from "../common/SheetPage";

const ORIGINS_BY_KEY = {
  srgb: "Photos",
  "display-p3": "Wide colour",
  "s-log3": "Sony",
  "v-log": "Panasonic",
  "f-log": "Fujifilm",
  "f-log2": "Fujifilm",
  logc3: "ARRI",
  "d-log": "DJI",
  "apple-log": "iPhone",
};

export default function InputSpacePage({ lut, onDone }) {
  const runtime = useRuntime();
  useBackButton(onDone);

  function selectSpace(key) {
    runtime.services.haptics.playSelection();
    if (key !== lut.intendedInputSpace) setLutInputSpace(runtime, lut.id, key);
    onDone();
  }

  return (
    <SheetPage
      title="Made for"
      subtitle="Choose the colour space that this LUT expects. Your photos are converted to it."
    >
      <Section>
        {INPUT_SPACES.map(({ key, label }) => (
          <Row
            key={key}
            role="radio"
            aria-label={label}
            aria-checked={key === lut.intendedInputSpace}
            leading={<CheckMark isChecked={key === lut.intendedInputSpace} />}
            label={label}
            onPress={() => selectSpace(key)}
          >
            <AppText variant="notice" color="textSecondary" numberOfLines={1}>
              {ORIGINS_BY_KEY[key]}
            </AppText>
          </Row>
        ))}
      </Section>
    </SheetPage>
  );
}
