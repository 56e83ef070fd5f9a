import { INPUT_SPACES } from "../../utils/color/inputSpaces";
import { formatCount } from "../../utils/text/formatCount";
import { formatNameList } from "../../utils/text/formatNameList";
import AppText from "../common/AppText";
import Row from "../common/Row";
import Section from "../common/Section";

const MAX_LISTED_COUNT = 2;

/** Lists `luts` by the color space that they were made for, and explains adapting them. */
export default function AdaptableLutList({ luts }) {
  const groups = INPUT_SPACES.map((space) => ({
    space,
    names: luts.filter((lut) => lut.intendedInputSpace === space.key).map((lut) => lut.name),
  })).filter(({ names }) => names.length > 0);
  const areAllLog = groups.every(({ space }) => space.isLog);

  return (
    <Section
      label={areAllLog ? "Made for log footage" : "Made for other colour spaces"}
      footnote="These look harsh on ordinary photos until they’re adapted. You can change this for each LUT at any time."
    >
      {groups.map(({ space, names }) => (
        <Row
          key={space.key}
          accessible
          label={space.label}
          description={formatNameList(names, MAX_LISTED_COUNT)}
        >
          <AppText variant="value" color="textSecondary">
            {formatCount(names.length, "LUT")}
          </AppText>
        </Row>
      ))}
    </Section>
  );
}
