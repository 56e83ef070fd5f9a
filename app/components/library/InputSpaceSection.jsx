import { useRuntime } from "../../hooks/useRuntime";
import { setLutsAdapted } from "../../operations/luts/lutCommands";
import { getInputSpace } from "../../utils/color/inputSpaces";
import { isAdaptable, isAdapted } from "../../utils/lut/adaptation";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";
import Section from "../common/Section";
import ToggleRow from "../common/ToggleRow";

export default function InputSpaceSection({ lut, onChoose }) {
  const runtime = useRuntime();
  const { label } = getInputSpace(lut.intendedInputSpace);
  return (
    <Section>
      <Row label="Made for" aria-label={`Made for ${label}`} onPress={onChoose}>
        <AppText color="textSecondary" numberOfLines={1}>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Row>
      {isAdaptable(lut) && (
        <ToggleRow
          label="Adapt for photos"
          description="Converts your photo to match."
          isOn={isAdapted(lut)}
          onChange={(isOn) => setLutsAdapted(runtime, [lut], isOn)}
        />
      )}
    </Section>
  );
}
