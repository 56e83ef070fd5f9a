import { useRecords } from "../../hooks/useRecords";
import { selectPackLuts } from "../../utils/lut/lutFilters";
import { formatCount } from "../../utils/text/formatCount";
import DeleteLutsSheet from "./DeleteLutsSheet";

export default function DeletePackSheet({ packName, onClose }) {
  const luts = selectPackLuts(useRecords("luts"), packName);
  const subject = `“${packName}”, with its ${formatCount(luts.length, "LUT")},`;
  return <DeleteLutsSheet noun="pack" subject={subject} luts={luts} onClose={onClose} />;
}
