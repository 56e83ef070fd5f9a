import Button from "./Button";
import Sheet from "./Sheet";

/** Asks before a destructive action. Confirming closes the sheet and then calls `onConfirm`. */
export default function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }) {
  async function handleConfirm() {
    onClose();
    await onConfirm();
  }

  return (
    <Sheet
      title={title}
      subtitle={message}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" icon="trash" label={confirmLabel} onPress={handleConfirm} />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </>
      }
    />
  );
}
