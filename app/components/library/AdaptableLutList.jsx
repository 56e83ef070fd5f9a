import { INPUT_SPACES } from "../../utils/color/inputSpaces";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import Row from "../common/Row";
import Section from "../common/Section";

const MAX_LISTED_COUNT = 2;

function formatNames(luts) {
  const names = luts.slice(0, MAX_LISTED_COUNT).map((lut) => lut.name);
  const remainingCount = luts.length - names.length;
  return names.join(", ") + (remainingCount > 0 ? ` and ${remainingCount} more` : "");
}

/** Lists `luts` by the color space that they were made for, and explains adapting them. */
export default function AdaptableLutList({ luts }) {
  const groups = INPUT_SPACES.map((space) => ({
    space,
    members: luts.filter((lut) => lut.intendedInputSpace === space.key),
  })).filter(({ members }) => members.length > 0);
  const areAllLog = groups.every(({ space }) => space.isLog);

  return (
    <Section
      label={areAllLog ? "Made for log footage" : "Made for other colour spaces"}
      footnote="These look harsh on ordinary photos until they’re adapted. You can change this for each LUT at any time."
    >
      {groups.map(({ space, members }) => (
        <Row key={space.key} accessible label={space.label} description={formatNames(members)}>
          <AppText variant="value" color="textSecondary">
            {formatCount(members.length, "LUT")}
          </AppText>
        </Row>
      ))}
    </Section>
  );
}
