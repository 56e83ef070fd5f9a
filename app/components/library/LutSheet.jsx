import { useState } from "react";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import { renameLut } from "../../operations/luts/lutCommands";
import NameSheet from "../common/NameSheet";
import SheetFrame from "../common/SheetFrame";
import DeleteLutsSheet from "./DeleteLutsSheet";
import InputSpacePage from "./InputSpacePage";
import LutDetailsPage from "./LutDetailsPage";

/** One LUT's details, and the steps that they lead to. */
export default function LutSheet({ lutId, onClose, ...detailsProps }) {
  const runtime = useRuntime();
  const luts = useRecords("luts");
  const lut = luts.find(({ id }) => id === lutId);
  const [step, setStep] = useState("details");
  const showDetails = () => setStep("details");

  // Its row can still be tapped in the moment between confirming a deletion and the deletion.
  if (!lut) return null;
  if (step === "rename") {
    return (
      <NameSheet
        title="Rename LUT"
        initialName={lut.name}
        existingNames={luts.filter((other) => other !== lut).map(({ name }) => name)}
        onSubmit={(name) => renameLut(runtime, lutId, name)}
        onClose={onClose}
      />
    );
  }
  if (step === "delete") {
    return <DeleteLutsSheet noun="LUT" subject={`“${lut.name}”`} luts={[lut]} onClose={onClose} />;
  }
  return (
    <SheetFrame label={lut.name} onClose={onClose}>
      {step === "inputSpace" ? (
        <InputSpacePage lut={lut} onDone={showDetails} />
      ) : (
        <LutDetailsPage lut={lut} onOpenStep={setStep} {...detailsProps} />
      )}
    </SheetFrame>
  );
}
