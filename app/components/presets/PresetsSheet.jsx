import { useState } from "react";
import { useRecords } from "../../hooks/useRecords";
import { useRuntime } from "../../hooks/useRuntime";
import {
  applyPreset,
  deletePreset,
  renamePreset,
  savePreset,
} from "../../operations/presets/presetCommands";
import ConfirmSheet from "../common/ConfirmSheet";
import NameSheet from "../common/NameSheet";
import PresetDetailsSheet from "./PresetDetailsSheet";
import PresetListSheet from "./PresetListSheet";

/** Applies presets to `photo`, saves its `settings` as one, and renames and deletes them. */
export default function PresetsSheet({ photo, settings, onClose }) {
  const runtime = useRuntime();
  const presets = useRecords("presets");
  const [{ step, preset }, setView] = useState({ step: "list" });
  const showList = () => setView({ step: "list" });
  const nameProps = {
    existingNames: presets.filter(({ id }) => id !== preset?.id).map(({ name }) => name),
    onClose: showList,
  };

  function handleApply(chosenPreset) {
    onClose();
    applyPreset(runtime, settings.id, chosenPreset);
  }

  function handleSave(name) {
    onClose();
    return savePreset(runtime, name, settings);
  }

  if (step === "save") return <NameSheet title="New preset" onSubmit={handleSave} {...nameProps} />;
  if (step === "rename") {
    return (
      <NameSheet
        title="Rename preset"
        initialName={preset.name}
        onSubmit={(name) => renamePreset(runtime, preset.id, name)}
        {...nameProps}
      />
    );
  }
  if (step === "delete") {
    return (
      <ConfirmSheet
        title="Delete this preset?"
        message={`Photos that were edited with “${preset.name}” keep their settings.`}
        confirmLabel="Delete preset"
        onConfirm={() => deletePreset(runtime, preset.id)}
        onClose={showList}
      />
    );
  }
  if (step === "details") {
    return (
      <PresetDetailsSheet
        preset={preset}
        onRename={() => setView({ step: "rename", preset })}
        onDelete={() => setView({ step: "delete", preset })}
        onClose={showList}
      />
    );
  }
  return (
    <PresetListSheet
      presets={presets}
      photo={photo}
      settings={settings}
      onApply={handleApply}
      onOpen={(openedPreset) => setView({ step: "details", preset: openedPreset })}
      onSave={() => setView({ step: "save" })}
      onClose={onClose}
    />
  );
}
